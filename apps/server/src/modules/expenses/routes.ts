import {
  expense,
  expenseChanges,
  expenseFilter,
  expenseQuery,
  expenseTotals,
  newExpense,
} from '@factory-ops/domain/expenses/schemas';

import { getExpense, listExpenses, totalExpenses } from './queries';
import { changeExpense, createExpense, removeExpense } from './service';
import { resource } from '../../platform/http/resource';
import { read } from '../../platform/http/routes';

export const expenseRoutes = [
  ...resource({
    path: '/expenses',
    noun: 'expense',
    record: expense,
    list: { needs: 'expenses.own', query: expenseQuery, run: listExpenses },
    get: { needs: 'expenses.own', run: getExpense },
    create: { needs: 'expenses.own', body: newExpense, run: createExpense },
    change: { needs: 'expenses.own', body: expenseChanges, run: changeExpense },
    remove: { needs: 'expenses.own', run: removeExpense },
  }),
  read({
    path: '/expenses/totals',
    summary: 'The total of every expense that the list’s filters match, and each person’s share',
    needs: 'expenses.own',
    query: expenseFilter,
    answer: expenseTotals,
    handle: (context, { query }) => totalExpenses(context, query),
  }),
];
