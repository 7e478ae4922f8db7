import { sum } from '@factory-ops/domain/common/decimal';
import type { Page } from '@factory-ops/domain/common/schemas';
import { can } from '@factory-ops/domain/company/permissions';
import type {
  Expense,
  ExpenseFilter,
  ExpenseQuery,
  ExpenseTotals,
} from '@factory-ops/domain/expenses/schemas';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { expenses } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching, within } from '../../platform/database/lists';
import { found } from '../../platform/database/records';

// As subqueries the names are looked up for the page's rows alone, whatever plan finds those.
const personName = sql<string>`(select name from app.member_names m where m.id = expenses.person_id)`;
const siteName = sql<string>`(select name from app.site_names s where s.id = expenses.site_id)`;
const fields = { ...getTableColumns(expenses), siteName, personName };
const latestFirst = keyset('desc', expenses.date, expenses.createdAt, expenses.id);

function conditions({ role, memberId }: MemberContext, filter: ExpenseFilter): (SQL | undefined)[] {
  return [
    // The policy says this too, but only a plain condition can use the index.
    can(role, 'expenses.manage') ? undefined : eq(expenses.personId, memberId),
    matching(expenses.siteId, filter.siteId),
    matching(expenses.personId, filter.personId),
    within(expenses.date, filter.from, filter.to),
    searching(filter.q, sql`lower(${expenses.category})`, sql`lower(${expenses.note})`),
  ];
}

export function listExpenses(context: MemberContext, query: ExpenseQuery): Promise<Page<Expense>> {
  const selection = context.tx.select({ ...fields, cursor: latestFirst.cursor }).from(expenses);
  return listPage(selection, latestFirst, query, conditions(context, query));
}

export async function totalExpenses(context: MemberContext, filter: ExpenseFilter): Promise<ExpenseTotals> {
  const totalPaise = sql`sum(${expenses.amountPaise})`.mapWith(Number);
  const byPerson = await context.tx
    .select({ personId: expenses.personId, personName, totalPaise })
    .from(expenses)
    .where(and(...conditions(context, filter)))
    .groupBy(expenses.personId)
    .orderBy(desc(totalPaise), expenses.personId);
  return { totalPaise: sum(byPerson.map((person) => person.totalPaise)), byPerson };
}

export async function getExpense({ tx }: MemberContext, id: string): Promise<Expense> {
  return found(await tx.select(fields).from(expenses).where(eq(expenses.id, id)));
}
