import type { MovementType } from './levels';
import { addDays, dayOf } from '../common/days';
import { Refusal } from '../common/refusal';

/** Why an Out may take a batch that is on hold. */
export const DISPOSALS = ['return', 'scrap', 'rework'] as const;
export type Disposal = (typeof DISPOSALS)[number];

/** The records whose movements are posted and reversed together. */
export const SOURCE_KINDS = ['dispatch', 'production', 'transfer'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const MAX_DAYS_BACK = 7;

/** What a movement does to its level. An Adjust's quantity carries its own sign. */
export function changeOf({ type, quantity }: { type: MovementType; quantity: number }): number {
  return type === 'out' ? -quantity : quantity;
}

/**
 * When an entry happened. The days back count from when it was queued, however long it then waited.
 * A device whose clock runs ahead is not refused: its entry takes the time of arrival.
 */
export function entryTime(
  { at, queuedAt }: { at?: string | null; queuedAt?: string | null },
  now: Date,
  field: string = 'at',
): string {
  const arrival = now.toISOString();
  const written = queuedAt ?? arrival;
  const stated = at ?? written;
  if (dayOf(stated) > addDays(dayOf(written), 1)) throw new Refusal('dated_in_future', { field });
  if (dayOf(stated) < addDays(dayOf(written), -MAX_DAYS_BACK)) {
    throw new Refusal('dated_too_early', { field, params: { days: MAX_DAYS_BACK } });
  }
  return stated < arrival ? stated : arrival;
}

export function isCustomerReturn({
  type,
  disposal,
}: {
  type: MovementType;
  disposal?: Disposal | null;
}): boolean {
  return type === 'in' && disposal === 'return';
}

/** A short name for a record that has no serial number, made from its day and id. */
export function shortNumber(prefix: string, { id, at }: { id: string; at: string }): string {
  return `${prefix}-${dayOf(at).slice(2).replaceAll('-', '')}-${id.slice(0, 6).toUpperCase()}`;
}
