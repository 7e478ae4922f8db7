import { addDays, instantOn } from '@factory-ops/domain/common/days';
import { nameKey } from '@factory-ops/domain/common/names';
import type { Page } from '@factory-ops/domain/common/schemas';
import type { TestQuery, TestResult } from '@factory-ops/domain/tests/schemas';
import { and, desc, eq, getTableColumns, gte, isNotNull, isNull, lt, not, type SQL, sql } from 'drizzle-orm';

import { testResults } from './tables';
import type { MemberContext } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { keyset, listPage, matching, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { orders } from '../orders/tables';
import { partnerNames } from '../partners/views';
import { productNames } from '../products/views';

const LATEST_FIRST = [desc(testResults.testedAt), desc(testResults.arrivedAt), desc(testResults.id)];

const laterResult = (sameLot: SQL): SQL => sql`(
  select json_build_object('id', later.id, 'overallPass', later.overall_pass) from test_results later
  where ${sameLot} and later.voided_at is null and later.tested_at > test_results.tested_at
  order by later.tested_at desc limit 1)`;

const { batchKey, voidedBy: _voidedBy, ...columns } = getTableColumns(testResults);
const fields = {
  ...columns,
  productName: productNames.name,
  orderNumber: orders.number,
  partnerName: sql<string | null>`${partnerNames.name}`,
  testedByName: sql<string>`(select name from app.member_names where id = test_results.tested_by)`,
  voidedByName: sql<string | null>`(select name from app.member_names where id = test_results.voided_by)`,
  batch: sql<TestResult['batch']>`(
    select json_build_object('id', id, 'onHold', on_hold, 'released', released, 'releaseReason', case when released then release_reason end)
    from batches, lateral (select released_test_ids @> to_jsonb(test_results.id) as released) overruled
    where product_id = test_results.product_id and batch_key = test_results.batch_key)`,
  retest: sql<TestResult['retest']>`case
    when test_results.overall_pass or test_results.voided_at is not null then null
    when test_results.batch_key = '' then ${laterResult(sql`later.retest_of = test_results.id`)}
    else ${laterResult(sql`later.product_id = test_results.product_id and later.batch_key = test_results.batch_key and later.kind = test_results.kind`)}
    end`,
};
const newestFirst = keyset('desc', testResults.testedAt, testResults.id);

function selectTests(tx: Transaction) {
  return tx
    .select({ ...fields, cursor: newestFirst.cursor })
    .from(testResults)
    .innerJoin(productNames, eq(productNames.id, testResults.productId))
    .leftJoin(orders, eq(orders.id, testResults.orderId))
    .leftJoin(partnerNames, eq(partnerNames.id, testResults.partnerId));
}

export function listTests({ tx }: MemberContext, query: TestQuery): Promise<Page<TestResult>> {
  const { from, to, batchNo, overallPass, voided } = query;
  return listPage(selectTests(tx), newestFirst, query, [
    matching(testResults.kind, query.kind),
    matching(testResults.productId, query.productId),
    matching(testResults.orderId, query.orderId),
    matching(testResults.partnerId, query.partnerId),
    matching(batchKey, batchNo && nameKey(batchNo)),
    // Not a parameter, so that the index of failures applies.
    overallPass === undefined
      ? undefined
      : overallPass
        ? sql`${testResults.overallPass}`
        : not(testResults.overallPass),
    voided === undefined ? undefined : (voided ? isNotNull : isNull)(testResults.voidedAt),
    from ? gte(testResults.testedAt, instantOn(from).toISOString()) : undefined,
    to ? lt(testResults.testedAt, instantOn(addDays(to, 1)).toISOString()) : undefined,
    searching(query.q, productNames.nameKey, batchKey, orders.numberKey, partnerNames.nameKey),
  ]);
}

/** The results that meet a condition, latest first. */
export async function findTests(tx: Transaction, condition: SQL | undefined): Promise<TestResult[]> {
  const rows = await selectTests(tx)
    .where(condition)
    .orderBy(...LATEST_FIRST);
  return rows.map(({ cursor: _position, ...test }) => test);
}

export async function getTest({ tx }: MemberContext, id: string): Promise<TestResult> {
  return found(await findTests(tx, eq(testResults.id, id)));
}

export async function latestTest(
  tx: Transaction,
  ...conditions: (SQL | undefined)[]
): Promise<typeof testResults.$inferSelect | undefined> {
  const [latest] = await tx
    .select()
    .from(testResults)
    .where(and(isNull(testResults.voidedAt), ...conditions))
    .orderBy(...LATEST_FIRST)
    .limit(1);
  return latest;
}
