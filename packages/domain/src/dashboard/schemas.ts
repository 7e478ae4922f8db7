import { z } from 'zod';

export const dashboard = z.object({
  openOrders: z.int(),
  lowStock: z.int(),
  instrumentsDue: z.int(),
  myOpenTasks: z.int(),
});
export type Dashboard = z.output<typeof dashboard>;
