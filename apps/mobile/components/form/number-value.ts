import type { Problem } from '@factory-ops/domain/common/problems';
import { parseTypedNumber } from '@factory-ops/domain/common/typed-number';

/** Text that is no number yet. It is kept, so that nothing typed is lost and the reason can be given. */
export interface UnreadNumber {
  typed: string;
  problem: Problem;
}

/** What a number field holds. Blank is null, never zero. */
export type NumberValue = number | null | UnreadNumber;

export function isUnreadNumber(value: unknown): value is UnreadNumber {
  return typeof value === 'object' && value !== null && 'typed' in value && 'problem' in value;
}

export function readNumber(typed: string, places: number): NumberValue {
  if (typed.trim() === '') return null;
  const { value, problem } = parseTypedNumber(typed, places);
  return problem ? { typed, problem } : value;
}

export function numberIn(value: NumberValue | undefined): number | undefined {
  return typeof value === 'number' ? value : undefined;
}
