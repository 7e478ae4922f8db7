import type { TestKind } from '@factory-ops/domain/tests/kinds';
import type { NewTest, TestResult, TestVoiding } from '@factory-ops/domain/tests/schemas';

import type { ListReading, Reading } from '@/lib/readings';

import { useList, useRecord } from './reads';
import { post } from './writes';

const TESTS = '/tests';

export type TestSubject = {
  kind?: TestKind;
  productId?: string;
  batchNo?: string;
  orderId?: string;
  partnerId?: string;
};
export type TestFilters = TestSubject & { q?: string; overallPass?: 'true' | 'false' };

export const useTests = (filters: TestFilters): ListReading<TestResult> => useList(TESTS, filters);

export const useTest = (id: string): Reading<TestResult> => useRecord(`${TESTS}/${id}`);

export const recordTest = (test: NewTest): Promise<TestResult> => post(TESTS, test);

export const voidTest = (id: string, voiding: TestVoiding): Promise<TestResult> =>
  post(`${TESTS}/${id}/void`, voiding);
