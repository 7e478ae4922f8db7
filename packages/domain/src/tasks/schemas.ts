import { z } from 'zod';

import { TASK_STATUSES } from './rules';
import { day, flag, id, listQuery, optionalText, storedRecord, text, version } from '../common/schemas';

export const taskFields = z.object({
  title: text(200),
  description: optionalText(2000),
  dueDate: day,
  assigneeIds: z.array(id).min(1).max(200),
});

export const newTask = taskFields.extend({ id });
export type NewTask = z.output<typeof newTask>;

export const taskChanges = taskFields.partial().extend({ version });
export type TaskChanges = z.output<typeof taskChanges>;

export const taskUpdate = z.object({ status: z.enum(TASK_STATUSES), feedback: optionalText(2000) });
export type TaskUpdate = z.output<typeof taskUpdate>;

export const assignment = z.object({
  memberId: z.guid(),
  memberName: z.string(),
  status: z.enum(TASK_STATUSES),
  feedback: z.string().nullable(),
  updatedAt: z.string(),
});
export type Assignment = z.output<typeof assignment>;

export const task = storedRecord.extend({
  title: z.string(),
  description: z.string().nullable(),
  dueDate: z.string(),
  createdBy: z.guid(),
  createdByName: z.string(),
  /** A subordinate gets only their own id and assignment. */
  assigneeIds: z.array(z.guid()),
  assignments: z.array(assignment),
});
export type Task = z.output<typeof task>;

export const taskQuery = listQuery.extend({
  /** Only the caller's unfinished tasks, soonest first. */
  mine: flag.optional(),
});
export type TaskQuery = z.output<typeof taskQuery>;
