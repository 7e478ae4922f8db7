import { TASK_STATUSES } from '@factory-ops/domain/tasks/rules';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { companyId, createdAt, editableRecord, keyOf, reference } from '../../platform/database/columns';
import { members } from '../members/tables';

export const tasks = pgTable(
  'tasks',
  {
    ...editableRecord(),
    title: text().notNull(),
    titleKey: text().notNull(),
    description: text(),
    dueDate: date().notNull(),
    createdBy: uuid().notNull(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.createdBy, members),
    index('tasks_by_due').on(table.companyId, table.dueDate, table.id),
  ],
);

export const assignments = pgTable(
  'assignments',
  {
    companyId: companyId(),
    taskId: uuid().notNull(),
    memberId: uuid().notNull(),
    /** Null once the member is taken off the task. The row stays, so that their feedback returns with them. */
    position: integer(),
    status: text({ enum: TASK_STATUSES }).notNull().default('open'),
    feedback: text(),
    updatedAt: createdAt(),
  },
  (table) => [
    primaryKey({ name: 'assignments_pkey', columns: [table.companyId, table.taskId, table.memberId] }),
    reference(table, table.taskId, tasks).onDelete('cascade'),
    reference(table, table.memberId, members),
    index('assignments_open')
      .on(table.companyId, table.memberId)
      .where(sql`status <> 'done'`),
  ],
);
