import Big from 'big.js';

import { QUANTITY_PLACES, subtract, sum } from '../common/decimal';

/** Trucks weigh a little over or under. */
export const ALLOWANCE_PERCENT = 10;

interface LineProgress {
  quantity: number;
  dispatched: number;
}

function allowanceOf({ quantity }: LineProgress): Big {
  return Big(quantity).times(ALLOWANCE_PERCENT).div(100).round(QUANTITY_PLACES, Big.roundDown);
}

export function pendingOf({ quantity, dispatched }: LineProgress): number {
  return Math.max(0, subtract(quantity, dispatched));
}

/** The most that can still leave on a line. */
export function roomOn(line: LineProgress): number {
  return allowanceOf(line).plus(line.quantity).minus(line.dispatched).toNumber();
}

/** How an order would end now. Ending `far_short` takes an admin and a reason. */
export function endingOf(lines: readonly LineProgress[]): 'complete' | 'short' | 'far_short' {
  if (lines.some((line) => allowanceOf(line).lt(pendingOf(line)))) return 'far_short';
  return lines.some((line) => pendingOf(line) > 0) ? 'short' : 'complete';
}

/** A dispatch may name a line several times, once for each batch. */
export function totalFor(lineId: string, parts: readonly { lineId: string; quantity: number }[]): number {
  return sum(parts.filter((part) => part.lineId === lineId).map((part) => part.quantity));
}

/** From 0 to 1. Lines have units of their own, so each counts equally. */
export function shareDone<Field extends string>(
  lines: readonly Record<Field | 'quantity', number>[],
  field: Field,
): number {
  return lines.reduce((total, line) => total + Math.min(1, line[field] / line.quantity), 0) / lines.length;
}
