import { z } from 'zod';

import { clearable, day, id, listQuery, optionalText, paise, storedRecord, text, version } from '../common/schemas';
import { filePath } from '../files/schemas';

export const expenseFields = z.object({
  siteId: id,
  amountPaise: paise,
  category: text(100),
  date: day,
  note: optionalText(1000),
  receiptPath: clearable(filePath),
});

export const newExpense = expenseFields.extend({ id });
export type NewExpense = z.output<typeof newExpense>;

export const expenseChanges = expenseFields.partial().extend({ version });
export type ExpenseChanges = z.output<typeof expenseChanges>;

export const expense = storedRecord.extend({
  siteId: z.guid(),
  siteName: z.string(),
  personId: z.guid(),
  personName: z.string(),
  amountPaise: z.int(),
  category: z.string(),
  date: z.string(),
  note: z.string().nullable(),
  receiptPath: z.string().nullable(),
  createdAt: z.string(),
});
export type Expense = z.output<typeof expense>;

export const expenseQuery = listQuery.extend({
  siteId: id.optional(),
  personId: id.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type ExpenseQuery = z.output<typeof expenseQuery>;

export const expenseFilter = expenseQuery.omit({ cursor: true, limit: true });
export type ExpenseFilter = z.output<typeof expenseFilter>;

export const expenseTotals = z.object({
  totalPaise: z.int(),
  /** Largest first. */
  byPerson: z.array(z.object({ personId: z.guid(), personName: z.string(), totalPaise: z.int() })),
});
export type ExpenseTotals = z.output<typeof expenseTotals>;
