import { subtract, sum } from '../common/decimal';

export interface BatchBalance {
  onHold: boolean;
  quantity: number;
}

export interface Allocation<Batch> {
  /** What comes from each batch. The rest of the quantity is unbatched stock. */
  taken: { batch: Batch; quantity: number }[];
  /** Above zero when the level cannot give it all. */
  missing: number;
}

/** A decrease that names no batch takes unbatched stock, then the oldest batches that are not on hold. */
export function allocate<Batch extends BatchBalance>(
  quantity: number,
  onHand: number,
  oldestFirst: readonly Batch[],
): Allocation<Batch> {
  const unbatched = subtract(onHand, sum(oldestFirst.map((batch) => batch.quantity)));
  const taken: Allocation<Batch>['taken'] = [];
  let missing = subtract(quantity, Math.min(quantity, unbatched));
  for (const batch of oldestFirst) {
    const part = batch.onHold ? 0 : Math.min(missing, batch.quantity);
    if (part === 0) continue;
    taken.push({ batch, quantity: part });
    missing = subtract(missing, part);
  }
  return { taken, missing };
}
