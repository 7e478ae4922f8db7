import { randomUUID } from 'node:crypto';

import { dayOf } from '@factory-ops/domain/common/days';

import { formWith, sendPhoto } from './files';
import { addOrder } from './orders';
import type { Factory, Person } from './people';

// Who may use each route, stated apart from the permission table so that a change to that table shows here.
const ADMIN = ['admin'];
const STAFF = ['admin', 'subordinate'];
const ALL = ['admin', 'subordinate', 'viewer'];
const REPORT_READERS = ['admin', 'viewer'];

/** In every name that the table gives a record, so that a leak to another company can be seen. */
export const MARK = 'Private';

export interface Attempt {
  /** For the path's parameters, in order. */
  ids?: string[];
  body?: object;
}
type Row = [roles: string[], attempt?: (uploader: Person) => Attempt | Promise<Attempt>];

export const PUBLIC_ROUTES = [
  'GET /healthz',
  'GET /readyz',
  'GET /openapi.json',
  'GET /auth/options',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/refresh',
];

/** These concern the user and no company: the body that each takes. */
export const USER_ROUTES = {
  'GET /me': undefined,
  'PATCH /me': { name: 'Storekeeper' },
  'POST /companies': { name: 'Another', site: { id: randomUUID(), name: 'Plant' } },
  'POST /auth/signout': {},
  'DELETE /me': undefined,
};

/** Each row makes a request that would succeed, on records of its own, so only the caller's rights can refuse it. */
export async function companyRoutes(factory: Factory): Promise<Record<string, Row>> {
  const { admin, subordinate, siteId, companyId } = factory;
  const name = () => `${MARK} ${randomUUID()}`;
  const [today, reason] = [dayOf(Date.now()), MARK];
  const testParams = [{ name: 'pH', unit: '', min: 5, max: 7 }];
  const productId = (await factory.addProduct({ name: name(), testParams })).id;
  const customerId = (await factory.addPartner({ name: name() })).id;
  const toSiteId = (await admin.post('/sites', { name: name() })).id;
  const level = { ids: [`${productId}_${siteId}`] };
  const movement = (fields = {}) => ({ productId, siteId, type: 'in', quantity: 1000, reason, ...fields });
  await admin.post('/stock/movements', movement());
  const order = (status) => addOrder(factory, [{ productId, quantity: 10 }], status, { customerId });
  const openOrder = await order('in_production');
  const both = [admin.memberId, subordinate.memberId];

  const drafts = {
    '/sites': () => ({ name: name() }),
    '/members': () => ({
      name: name(),
      email: `${randomUUID()}@example.com`,
      role: 'viewer',
      siteIds: [siteId],
    }),
    '/partners': () => ({ name: name(), type: 'supplier' }),
    '/products': () => ({ name: name(), type: 'raw', unit: 'kg' }),
    '/instruments': () => ({ name: name(), serial: '1', siteId, lastCalibrated: today, intervalDays: 1 }),
    '/tasks': () => ({ title: name(), dueDate: today, assigneeIds: both }),
    '/expenses': () => ({ siteId, amountPaise: 100, category: name(), date: today }),
    '/receivables': () => ({
      fromSiteId: siteId,
      toPersonId: subordinate.memberId,
      amountPaise: 100,
      dueDate: today,
    }),
    '/orders': () => ({ customerId, dueDate: today, lines: [{ productId, quantity: 1 }] }),
    '/uploads': async (by) => ({ siteId, comment: name(), photoPaths: [await sendPhoto(by)] }),
    '/documents': async (by) => ({ folder: MARK, title: name(), filePath: await sendPhoto(by) }),
    '/tests': () => ({
      kind: 'dispatch',
      productId,
      orderId: openOrder.id,
      readings: [{ param: 'pH', value: 6 }],
    }),
    '/stock/movements': () => movement(),
    '/stock/transfers': () => ({ productId, fromSiteId: siteId, toSiteId, quantity: 1 }),
  };
  const ownedBySubordinate = ['/expenses', '/uploads', '/documents', '/stock/movements'];

  /** A request about a new record of that collection. */
  const on = (path, body?) => async () => {
    const author = ownedBySubordinate.includes(path) ? subordinate : admin;
    return { ids: [(await author.post(path, await drafts[path](author))).id], body };
  };

  /** `who` has the roles of each usual route that the collection has. */
  function collection(path, who) {
    const rows = {
      list: [`GET ${path}`],
      get: [`GET ${path}/:id`, on(path)],
      add: [`POST ${path}`, async (uploader) => ({ body: await drafts[path](uploader) })],
      change: [`PATCH ${path}/:id`, on(path, { version: 1 })],
      remove: [`DELETE ${path}/:id`, on(path)],
    };
    return Object.fromEntries(
      Object.entries(who).map(([verb, roles]) => [rows[verb][0], [roles, rows[verb][1]]]),
    );
  }
  const managed = (readers) => ({ list: readers, get: readers, add: ADMIN, change: ADMIN, remove: ADMIN });

  const [line] = openOrder.lines;
  const produced = { siteId, lineId: line.id, quantity: 1 };
  const sent = { siteId, lines: [{ lineId: line.id, quantity: 0.1 }] };
  const onEntry = (kind, entry, body?) => async () => {
    const id = randomUUID();
    await admin.post(`/orders/${openOrder.id}/${kind}`, { id, ...entry });
    return { ids: [id], body };
  };
  const onHeldBatch = (body?) => async () => {
    const batchNo = randomUUID();
    await admin.post('/stock/movements', movement({ batchNo }));
    await admin.post('/tests', { kind: 'sample', productId, batchNo, readings: [{ param: 'pH', value: 9 }] });
    const { items } = await admin.get(`/stock/batches?productId=${productId}&batchNo=${batchNo}`);
    return { ids: [items[0].id], body };
  };
  const sheet = (text) => () => ({ body: formWith(text(), 'list.csv') });

  return {
    'GET /companies/:id': [ALL, () => ({ ids: [companyId] })],
    ...collection('/sites', managed(ALL)),
    ...collection('/members', { ...managed(ADMIN), list: ALL }),
    'POST /members/:id/invitation': [ADMIN, on('/members')],
    'GET /company/export': [ADMIN],
    'GET /dashboard': [STAFF],
    ...collection('/partners', managed(STAFF)),
    ...collection('/products', managed(STAFF)),

    ...collection('/instruments', managed(STAFF)),
    'GET /instruments/:id/calibrations': [STAFF, on('/instruments')],
    'POST /instruments/:id/calibrations': [STAFF, on('/instruments', { date: today })],
    ...collection('/tasks', managed(STAFF)),
    'PUT /tasks/:id/assignments/me': [STAFF, on('/tasks', { status: 'done' })],
    ...collection('/expenses', { list: STAFF, get: STAFF, add: STAFF, change: STAFF, remove: STAFF }),
    'GET /expenses/totals': [STAFF],
    ...collection('/receivables', managed(STAFF)),
    'POST /receivables/:id/payments': [STAFF, on('/receivables', { amountPaise: 1 })],

    'GET /stock': [STAFF],
    'GET /stock/summary': [STAFF],
    'GET /stock/recent': [STAFF],
    'GET /stock/to-buy': [STAFF],
    'GET /stock/:id': [STAFF, () => level],
    'GET /stock/:id/history': [STAFF, () => level],
    'PUT /stock/:id': [ADMIN, () => ({ ...level, body: { min: 1, max: 2 } })],
    ...collection('/stock/movements', { list: STAFF, get: STAFF, add: STAFF }),
    'POST /stock/movements/:id/reverse': [STAFF, on('/stock/movements', { reason })],
    ...collection('/stock/transfers', { get: STAFF, add: STAFF }),
    'POST /stock/counts': [
      STAFF,
      async () => {
        const { onHand } = await admin.get(`/stock/${level.ids[0]}`);
        return { body: { productId, siteId, counted: onHand + 1, seenOnHand: onHand, reason } };
      },
    ],
    'POST /stock/production': [STAFF, () => ({ body: { siteId, productId, quantity: 1 } })],
    'GET /stock/batches': [STAFF],
    'GET /stock/batches/:id': [STAFF, onHeldBatch()],
    'GET /stock/batches/:id/trace': [STAFF, onHeldBatch()],
    'POST /stock/batches/:id/release': [ADMIN, onHeldBatch({ reason })],

    ...collection('/orders', managed(ALL)),
    'GET /orders/counts': [ALL],
    'GET /orders/next-number': [ADMIN],
    'POST /orders/:id/status': [
      STAFF,
      async () => ({
        ids: [(await order('confirmed')).id],
        body: { from: 'confirmed', to: 'in_production' },
      }),
    ],
    'POST /orders/:id/production': [STAFF, () => ({ ids: [openOrder.id], body: produced })],
    'GET /production/:id': [ALL, onEntry('production', produced)],
    'POST /production/:id/void': [ADMIN, onEntry('production', produced, { reason })],
    'POST /orders/:id/dispatches': [STAFF, () => ({ ids: [openOrder.id], body: sent })],
    'GET /dispatches/:id': [ALL, onEntry('dispatches', sent)],
    'GET /dispatches/:id/certificate': [ALL, onEntry('dispatches', sent)],
    'POST /dispatches/:id/void': [ADMIN, onEntry('dispatches', sent, { reason })],
    ...collection('/tests', { list: ALL, get: ALL, add: STAFF }),
    'POST /tests/:id/void': [ADMIN, on('/tests', { reason })],

    ...collection('/uploads', { list: ALL, get: ALL, add: STAFF, remove: STAFF }),
    // Only its author rewords an upload.
    'PATCH /uploads/:id': [['subordinate'], on('/uploads', { version: 1, comment: MARK })],
    'GET /uploads/:id/comments': [ALL, on('/uploads')],
    'POST /uploads/:id/comments': [STAFF, on('/uploads', { text: MARK })],
    'DELETE /uploads/:id/comments/:commentId': [
      STAFF,
      async () => {
        const [id] = (await on('/uploads')()).ids;
        return { ids: [id, (await subordinate.post(`/uploads/${id}/comments`, { text: MARK })).id] };
      },
    ],
    ...collection('/documents', { ...managed(STAFF), add: STAFF, remove: STAFF }),
    'GET /documents/folders': [STAFF],
    'POST /files': [STAFF, sheet(name)],
    'GET /files/:path': [
      ALL,
      async () => ({ ids: (await admin.post('/uploads', await drafts['/uploads'](admin))).photoPaths }),
    ],

    'GET /reports/dispatched': [REPORT_READERS],
    'GET /reports/raw-materials': [REPORT_READERS],
    'GET /reports/stock-register': [REPORT_READERS],
    'GET /reports/pending-orders': [REPORT_READERS],
    'POST /imports/products': [ADMIN, sheet(() => `Name,Type,Unit\n${name()},raw,kg`)],
    'GET /imports/products/template': [ADMIN],
    'POST /imports/partners': [ADMIN, sheet(() => `Name,Type\n${name()},supplier`)],
    'GET /imports/partners/template': [ADMIN],
  };
}
