import { assignments, tasks } from './tables';
import {
  APP_ROLE,
  CALLER,
  IN_COMPANY,
  may,
  ownerFunction,
  readAndManage,
  tableAccess,
} from '../../platform/database/policies';

const MINE = `${may('tasks.own')} and member_id = ${CALLER.member} and position is not null`;

/** An admin chooses the assignees through this alone, so no role can write another's status or feedback. */
const assign = ownerFunction(
  'assign(task uuid, assignees uuid[])',
  `returns void language sql as $$
    insert into assignments (task_id, member_id) select task, unnest(assignees) where ${may('tasks.manage')}
      on conflict do nothing;
    update assignments set position = array_position(assignees, member_id)
      where ${IN_COMPANY} and task_id = task and ${may('tasks.manage')};
  $$`,
);

export const taskAccess = [
  tableAccess(assignments, { select: `${may('tasks.manage')} or (${MINE})`, update: MINE }),
  `revoke update on assignments from ${APP_ROLE};
   grant update (status, feedback, updated_at) on assignments to ${APP_ROLE}`,
  tableAccess(tasks, {
    ...readAndManage('tasks.manage', 'tasks.manage'),
    select: `${may('tasks.manage')} or exists (select from assignments where task_id = tasks.id)`,
  }),
  assign,
];
