import { idParams } from '@factory-ops/domain/common/schemas';
import { newTask, task, taskChanges, taskQuery, taskUpdate } from '@factory-ops/domain/tasks/schemas';

import { getTask, listTasks } from './queries';
import { changeTask, createTask, removeTask, updateMyAssignment } from './service';
import { resource } from '../../platform/http/resource';
import { write } from '../../platform/http/routes';

export const taskRoutes = [
  ...resource({
    path: '/tasks',
    noun: 'task',
    record: task,
    list: { needs: 'tasks.own', query: taskQuery, run: listTasks },
    get: { needs: 'tasks.own', run: getTask },
    create: { needs: 'tasks.manage', body: newTask, run: createTask },
    change: { needs: 'tasks.manage', body: taskChanges, run: changeTask },
    remove: { needs: 'tasks.manage', run: removeTask },
  }),
  write({
    method: 'PUT',
    path: '/tasks/:id/assignments/me',
    summary: 'Set the caller’s own status and feedback; answers with the task',
    needs: 'tasks.own',
    params: idParams,
    body: taskUpdate,
    apply: (context, { params, body }) => updateMyAssignment(context, params.id, body),
    answer: task,
    readBack: (context, { params }) => getTask(context, params.id),
  }),
];
