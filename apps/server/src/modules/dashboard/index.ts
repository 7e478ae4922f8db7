import { type Dashboard, dashboard } from '@factory-ops/domain/dashboard/schemas';

import type { MemberContext } from '../../platform/context';
import { read } from '../../platform/http/routes';
import type { Module } from '../../platform/module';
import { instrumentIsDue } from '../instruments/queries';
import { instruments } from '../instruments/tables';
import { isOpenOrder } from '../orders/open';
import { orders } from '../orders/tables';
import { summarizeStock } from '../stock/levels';
import { isMyOpenTask } from '../tasks/queries';
import { tasks } from '../tasks/tables';

/** Each count uses its list's own condition, so that a tile and its list agree. */
async function getDashboard(context: MemberContext): Promise<Dashboard> {
  const { tx } = context;
  return {
    openOrders: await tx.$count(orders, isOpenOrder()),
    lowStock: (await summarizeStock(context)).low,
    instrumentsDue: await tx.$count(instruments, instrumentIsDue(context)),
    myOpenTasks: await tx.$count(tasks, isMyOpenTask(context)),
  };
}

export const dashboardModule: Module = {
  routes: [
    read({
      path: '/dashboard',
      summary: 'The counts on Home',
      needs: 'dashboard.read',
      answer: dashboard,
      handle: getDashboard,
    }),
  ],
  access: [],
};
