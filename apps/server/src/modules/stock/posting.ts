import { randomUUID } from 'node:crypto';

import { add, subtract, sum } from '@factory-ops/domain/common/decimal';
import { nameKey } from '@factory-ops/domain/common/names';
import { allocate } from '@factory-ops/domain/stock/allocation';
import { levelId, type MovementType } from '@factory-ops/domain/stock/levels';
import { changeOf, type Disposal } from '@factory-ops/domain/stock/movements';
import type { StockShortage } from '@factory-ops/domain/stock/shortages';

/** One movement to post. */
export interface Entry {
  /** Made up when left out. */
  id?: string;
  productId: string;
  siteId: string;
  type: MovementType;
  /** Above zero, except that an Adjust carries a sign. */
  quantity: number;
  /** May be empty where the source says it all. */
  reason: string;
  batchNo?: string | null;
  reference?: string | null;
  orderId?: string | null;
  partnerId?: string | null;
  disposal?: Disposal | null;
  /** The request's field at which a shortage is reported, such as `lines.0.quantity`. */
  field?: string;
  /** Makes an Out a transfer: the same batches arrive at this site. */
  toSiteId?: string;
  /** The new batch that this In names is a customer's return, and starts on hold. */
  returned?: boolean;
  /** The movement that this undoes, batch for batch. */
  reverses?: { id: string; batches: BatchShare[] };
}

export interface BatchShare {
  batchId: string;
  batchNo: string;
  quantity: number;
}

export interface PostedMovement {
  id: string;
  entry: Entry;
  position: number;
  change: number;
  balance: number;
  batches: BatchShare[];
}

interface Batch {
  id: string;
  batchNo: string;
  batchKey: string;
  onHold: boolean;
  received: boolean;
}

type LevelBatch = Batch & { quantity: number };

/** A level as `app.open_stock` locked and read it. */
export interface OpenLevel {
  productId: string;
  siteId: string;
  product: { name: string; unit: string };
  onHand: number;
  onHold: number;
  entries: number;
  /** Oldest first. */
  batches: LevelBatch[];
}

export type LocalShortage = Omit<StockShortage, 'elsewhere'> & { field?: string };

/** The batches that an entry names, with the quantity of each. */
export function namedBatches(entry: Entry): { batchNo: string; quantity: number }[] {
  if (entry.reverses) return entry.reverses.batches;
  return entry.batchNo ? [{ batchNo: entry.batchNo, quantity: Math.abs(entry.quantity) }] : [];
}

function mayTakeHeld(entry: Entry): boolean {
  return entry.type === 'adjust' || Boolean(entry.disposal ?? entry.toSiteId ?? entry.reverses);
}

/** Works a group of entries through locked levels in memory, and collects the rows to write. */
export class Posting {
  readonly movements: PostedMovement[] = [];
  readonly shortages: LocalShortage[] = [];
  /** Batches that come into stock for the first time, by product and number. */
  readonly arrivals = new Map<string, Batch & { productId: string; returned: boolean }>();
  readonly changedBatches = new Map<LevelBatch, OpenLevel>();
  private readonly levelsById: Map<string, OpenLevel>;

  constructor(readonly levels: OpenLevel[]) {
    this.levelsById = new Map(levels.map((level) => [levelId(level), level]));
  }

  post(entry: Entry): void {
    const level = this.level(entry);
    const shares = changeOf(entry) > 0 ? this.incoming(level, entry) : this.outgoing(level, entry);
    if (!shares) return;
    this.record(level, entry, shares);
    if (entry.toSiteId === undefined) return;
    const arrival: Entry = { ...entry, id: undefined, type: 'in', siteId: entry.toSiteId };
    const destination = this.level(arrival);
    const arriving = shares.map(({ batch, quantity }) => ({ batch: batchAt(destination, batch), quantity }));
    this.record(destination, arrival, arriving);
  }

  private level(entry: Entry): OpenLevel {
    const level = this.levelsById.get(levelId(entry));
    if (!level) throw new Error('A movement was posted to a level that was not locked');
    return level;
  }

  private incoming(level: OpenLevel, entry: Entry): Share[] {
    return namedBatches(entry).map(({ batchNo, quantity }) => {
      const [batchKey, returned] = [nameKey(batchNo), entry.returned ?? false];
      const arrivalKey = `${level.productId} ${batchKey}`;
      const batch = findBatch(level, batchNo) ??
        this.arrivals.get(arrivalKey) ?? {
          id: randomUUID(),
          batchNo,
          batchKey,
          onHold: returned,
          received: false,
        };
      if (!batch.received) this.arrivals.set(arrivalKey, { ...batch, productId: level.productId, returned });
      return { batch: batchAt(level, batch), quantity };
    });
  }

  private outgoing(level: OpenLevel, entry: Entry): Share[] | undefined {
    const shares: Share[] = [];
    for (const { batchNo, quantity } of namedBatches(entry)) {
      const batch = findBatch(level, batchNo);
      const barred = batch?.onHold && !mayTakeHeld(entry) ? batch.quantity : 0;
      const available = subtract(batch?.quantity ?? 0, barred);
      if (!batch || available < quantity) {
        const heldBatchNos = barred > 0 ? [batchNo] : [];
        return this.refuse(level, entry, {
          batchNo,
          wanted: quantity,
          available,
          onHold: barred,
          heldBatchNos,
        });
      }
      shares.push({ batch, quantity });
    }
    const wanted = Math.abs(entry.quantity);
    const unnamed = subtract(wanted, sum(shares.map((share) => share.quantity)));
    if (unnamed === 0) return shares;
    // Reversing a movement that was partly unbatched: its own batches are spoken for.
    const others = level.batches.map((batch) =>
      shares.some((share) => share.batch === batch) ? { ...batch, onHold: true } : batch,
    );
    const { taken, missing } = allocate(unnamed, level.onHand, others);
    if (missing === 0) return [...shares, ...taken];
    return this.refuse(level, entry, {
      batchNo: null,
      wanted,
      available: subtract(wanted, missing),
      onHold: level.onHold,
      heldBatchNos: level.batches
        .filter((batch) => batch.onHold && batch.quantity > 0)
        .map((batch) => batch.batchNo),
    });
  }

  private refuse(
    { productId, siteId, product }: OpenLevel,
    { field }: Entry,
    figures: Pick<StockShortage, 'batchNo' | 'wanted' | 'available' | 'onHold' | 'heldBatchNos'>,
  ): undefined {
    this.shortages.push({
      productId,
      productName: product.name,
      unit: product.unit,
      siteId,
      field,
      ...figures,
    });
  }

  private record(level: OpenLevel, entry: Entry, shares: Share[]): void {
    const change = changeOf(entry);
    const move = change > 0 ? add : subtract;
    for (const { batch, quantity } of shares) {
      batch.quantity = move(batch.quantity, quantity);
      if (batch.onHold) level.onHold = move(level.onHold, quantity);
      this.changedBatches.set(batch, level);
    }
    level.onHand = add(level.onHand, change);
    level.entries += 1;
    this.movements.push({
      id: entry.id ?? randomUUID(),
      entry,
      position: level.entries,
      change,
      balance: level.onHand,
      batches: shares.map(({ batch, quantity }) => ({ batchId: batch.id, batchNo: batch.batchNo, quantity })),
    });
  }
}

interface Share {
  batch: LevelBatch;
  quantity: number;
}

function findBatch(level: OpenLevel, batchNo: string): LevelBatch | undefined {
  const key = nameKey(batchNo);
  return level.batches.find((batch) => batch.batchKey === key);
}

/** The batch's balance at a level, which starts at zero where it is new. */
function batchAt(level: OpenLevel, batch: Batch): LevelBatch {
  const known = level.batches.find(({ id }) => id === batch.id);
  if (known) return known;
  const added = { ...batch, quantity: 0 };
  level.batches.push(added);
  return added;
}
