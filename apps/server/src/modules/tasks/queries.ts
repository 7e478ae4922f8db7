import type { Page } from '@factory-ops/domain/common/schemas';
import type { Task, TaskQuery } from '@factory-ops/domain/tasks/schemas';
import { and, eq, getTableColumns, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import { assignments, tasks } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { memberNames } from '../members/views';

const { titleKey, ...columns } = getTableColumns(tasks);
const fields = { ...columns, createdByName: memberNames.name };
const itsCreator = eq(memberNames.id, tasks.createdBy);

/** A condition on `tasks`: assigned to the caller, who has not finished it. */
export function isMyOpenTask({ memberId }: MemberContext): SQL {
  return sql`${tasks.id} in (
    select task_id from assignments where member_id = ${memberId} and status <> 'done' and position is not null)`;
}

async function withAssignments(
  { tx }: MemberContext,
  rows: Omit<Task, 'assigneeIds' | 'assignments'>[],
): Promise<Task[]> {
  const { taskId, memberId, status, feedback, updatedAt, position } = assignments;
  const all = await tx
    .select({ taskId, assignment: { memberId, memberName: memberNames.name, status, feedback, updatedAt } })
    .from(assignments)
    .innerJoin(memberNames, eq(memberNames.id, memberId))
    .where(
      and(
        inArray(
          taskId,
          rows.map(({ id }) => id),
        ),
        isNotNull(position),
      ),
    )
    .orderBy(position);
  return rows.map((task) => {
    const own = all.filter((row) => row.taskId === task.id).map((row) => row.assignment);
    return { ...task, assigneeIds: own.map((assignment) => assignment.memberId), assignments: own };
  });
}

export async function listTasks(context: MemberContext, query: TaskQuery): Promise<Page<Task>> {
  const order = keyset(query.mine ? 'asc' : 'desc', tasks.dueDate, tasks.id);
  const selection = context.tx
    .select({ ...fields, cursor: order.cursor })
    .from(tasks)
    .innerJoin(memberNames, itsCreator);
  const page = await listPage(selection, order, query, [
    query.mine ? isMyOpenTask(context) : undefined,
    searching(query.q, titleKey),
  ]);
  return { ...page, items: await withAssignments(context, page.items) };
}

export async function getTask(context: MemberContext, id: string): Promise<Task> {
  const rows = await context.tx
    .select(fields)
    .from(tasks)
    .innerJoin(memberNames, itsCreator)
    .where(eq(tasks.id, id));
  return found(await withAssignments(context, rows));
}
