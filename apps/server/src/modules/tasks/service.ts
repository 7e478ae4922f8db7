import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { NewTask, TaskChanges, TaskUpdate } from '@factory-ops/domain/tasks/schemas';
import { and, eq, sql } from 'drizzle-orm';

import { getTask } from './queries';
import { assignments, tasks } from './tables';
import type { MemberContext } from '../../platform/context';
import { lockRecord } from '../../platform/database/records';
import { requireStaff } from '../members/service';

/** Only newcomers are checked, so a task can still be edited after one of its assignees has left. */
async function assign(
  context: MemberContext,
  id: string,
  wanted: string[],
  current: string[],
): Promise<void> {
  await requireStaff(
    context,
    wanted.filter((memberId) => !current.includes(memberId)),
    'assigneeIds',
  );
  await context.tx.execute(sql`select app.assign(${id}, ${sql.param(wanted)})`);
}

export async function createTask(context: MemberContext, { assigneeIds, ...task }: NewTask): Promise<void> {
  await context.tx
    .insert(tasks)
    .values({ ...task, titleKey: nameKey(task.title), createdBy: context.memberId });
  await assign(context, task.id, assigneeIds, []);
}

export async function changeTask(
  context: MemberContext,
  id: string,
  { assigneeIds, ...changes }: TaskChanges,
): Promise<void> {
  const stored = await lockRecord(context.tx, tasks, id, changes.version);
  await context.tx
    .update(tasks)
    .set({ ...changes, titleKey: nameKey(changes.title ?? stored.title), version: stored.version + 1 })
    .where(eq(tasks.id, id));
  if (assigneeIds) await assign(context, id, assigneeIds, (await getTask(context, id)).assigneeIds);
}

export async function removeTask({ tx }: MemberContext, id: string): Promise<void> {
  await lockRecord(tx, tasks, id);
  await tx.delete(tasks).where(eq(tasks.id, id));
}

export async function updateMyAssignment(
  context: MemberContext,
  id: string,
  update: TaskUpdate,
): Promise<void> {
  const { tx, memberId, now } = context;
  const { assigneeIds } = await getTask(context, id);
  if (!assigneeIds.includes(memberId)) throw new Refusal('forbidden');
  await tx
    .update(assignments)
    .set({ ...update, updatedAt: now.toISOString() })
    .where(and(eq(assignments.taskId, id), eq(assignments.memberId, memberId)));
}
