import type { Page } from '@factory-ops/domain/common/schemas';
import { type ReceivableStatus, receivableStatus } from '@factory-ops/domain/receivables/rules';
import type { Receivable, ReceivableQuery } from '@factory-ops/domain/receivables/schemas';
import { eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import { payments, receivables } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { memberNames } from '../members/views';

const partyName = (side: 'from' | 'to'): SQL<string> =>
  sql<string>`${sql.raw(`coalesce(
    (select name from app.member_names m where m.id = receivables.${side}_person_id),
    (select name from app.site_names s where s.id = receivables.${side}_site_id))`)}`;

const fields = { ...getTableColumns(receivables), fromName: partyName('from'), toName: partyName('to') };
const latestFirst = keyset('desc', receivables.dueDate, receivables.id);

/** The unpaid ones repeat the condition of their index. */
const HAS_STATUS: Record<ReceivableStatus, SQL> = {
  pending: sql`received_paise < amount_paise and received_paise = 0`,
  partial: sql`received_paise < amount_paise and received_paise > 0`,
  received: sql`received_paise >= amount_paise`,
};

async function withPayments(
  { tx }: MemberContext,
  rows: Omit<Receivable, 'status' | 'payments'>[],
): Promise<Receivable[]> {
  const { receivableId, id, amountPaise, at } = payments;
  const all = await tx
    .select({ receivableId, payment: { id, amountPaise, at, byName: memberNames.name } })
    .from(payments)
    .innerJoin(memberNames, eq(memberNames.id, payments.byId))
    .where(
      inArray(
        receivableId,
        rows.map((row) => row.id),
      ),
    )
    .orderBy(at, id);
  return rows.map((row) => ({
    ...row,
    status: receivableStatus(row),
    payments: all.filter((paid) => paid.receivableId === row.id).map((paid) => paid.payment),
  }));
}

export async function listReceivables(
  context: MemberContext,
  query: ReceivableQuery,
): Promise<Page<Receivable>> {
  const selection = context.tx.select({ ...fields, cursor: latestFirst.cursor }).from(receivables);
  const page = await listPage(selection, latestFirst, query, [
    query.status && HAS_STATUS[query.status],
    searching(query.q, sql`lower(${fields.fromName})`, sql`lower(${fields.toName})`),
  ]);
  return { ...page, items: await withPayments(context, page.items) };
}

export async function getReceivable(context: MemberContext, id: string): Promise<Receivable> {
  const rows = await context.tx.select(fields).from(receivables).where(eq(receivables.id, id));
  return found(await withPayments(context, rows));
}
