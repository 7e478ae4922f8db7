import { TEST_KINDS, type TestKind } from '../tests/kinds';

export const HOLD_REASONS = [...TEST_KINDS, 'customer_return'] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

export type LatestTests = Partial<Record<TestKind, { id: string; passed: boolean }>>;

export interface HoldFacts {
  latestTests: LatestTests;
  /** The batch is a customer's return. */
  returned: boolean;
  releasedAt: string | null;
  /** The failures that an admin's release has overruled. */
  releasedTestIds: string[];
}

/** Why a batch is on hold; empty when it is free to use. */
export function holdReasons({ latestTests, returned, releasedAt, releasedTestIds }: HoldFacts): HoldReason[] {
  const failed = TEST_KINDS.filter((kind) => {
    const test = latestTests[kind];
    return test && !test.passed && !releasedTestIds.includes(test.id);
  });
  const unchecked = returned && releasedAt === null && TEST_KINDS.every((kind) => !latestTests[kind]);
  return unchecked ? ['customer_return'] : failed;
}
