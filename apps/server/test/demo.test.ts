import { expect, test } from 'vitest';

import { signIn } from './support/people';
import { useServer } from './support/use-server';
import { PEOPLE } from '../src/demo/catalogue';
import { seedDemo } from '../src/demo/seed';

const server = await useServer();

test('the demo fills every area, even just after midnight', { timeout: 180_000 }, async () => {
  server.setClock('2027-04-01T00:05:00+05:30');
  await seedDemo(server.services);
  const owner = await signIn(server, PEOPLE.owner.email);
  const lists = [
    ...['draft', 'confirmed', 'in_production', 'quality_check', 'dispatched', 'closed', 'cancelled'].map(
      (status) => `/orders?status=${status}`,
    ),
    ...[
      '/orders?overdue=true',
      '/stock?alertState=low',
      '/stock?alertState=over',
      '/stock/batches?onHold=true',
    ],
    ...['/stock/to-buy', '/tests?overallPass=false', '/uploads', '/expenses', '/receivables'],
    ...['/instruments?due=true', '/documents', '/tasks?mine=true'],
  ];
  for (const list of lists) expect((await owner.get(list)).items, list).not.toEqual([]);

  const buyer = await signIn(server, PEOPLE.buyer.email);
  const { items } = await buyer.get('/reports/dispatched');
  expect(new Set(items.map((row) => row.customerName))).toEqual(new Set(['Deccan Builders']));
});
