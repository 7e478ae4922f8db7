import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { postgresUrl } from './support/databases';
import { sendPhoto } from './support/files';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();
const denied = { cause: { code: '42501' } };
const outcome = ({ status, body }) => `${status} ${body.code ?? ''}`.trim();
const listed = async (person, url, field) => (await person.get(url)).items.map((item) => item[field]);

describe('expenses', () => {
  const expense = (siteId, fields = {}) => ({
    siteId,
    amountPaise: 12_500_050,
    category: 'Fuel',
    date: '2026-04-01',
    ...fields,
  });

  test('a subordinate has only their own, and totals cover the whole filter', async () => {
    const { admin, subordinate, viewer, join, siteId } = await createFactory(server);
    const depot = await admin.post('/sites', { name: 'Depot' });
    const driver = await join('subordinate', { name: 'Driver', siteIds: [depot.id] });
    const fuel = await subordinate.post('/expenses', expense(siteId, { personId: driver.memberId }));
    await driver.post('/expenses', expense(depot.id, { amountPaise: 10, date: '2026-04-02' }));
    await driver.post('/expenses', expense(depot.id, { amountPaise: 20, date: '2026-04-03' }));

    expect(fuel).toMatchObject({
      personId: subordinate.memberId,
      personName: 'Subordinate',
      siteName: 'Plant',
    });
    expect(await listed(admin, '/expenses?limit=2', 'amountPaise')).toEqual([20, 10]);
    expect(await admin.get('/expenses/totals')).toMatchObject({
      totalPaise: 12_500_080,
      byPerson: [
        { personName: 'Subordinate', totalPaise: 12_500_050 },
        { personName: 'Driver', totalPaise: 30 },
      ],
    });
    const total = async (person, query) => (await person.get(`/expenses/totals?${query}`)).totalPaise;
    expect(await total(admin, `siteId=${depot.id}`)).toBe(30);
    expect(await total(admin, `personId=${driver.memberId}&from=2026-04-01&to=2026-04-02`)).toBe(10);
    expect(await total(driver, `personId=${subordinate.memberId}`)).toBe(0);
    expect(await driver.query('select amount_paise::int from expenses order by 1')).toEqual([
      { amount_paise: 10 },
      { amount_paise: 20 },
    ]);
    expect(await viewer.query('select id from expenses')).toEqual([]);
    expect(outcome(await driver.send('DELETE', `/expenses/${fuel.id}`))).toBe('404 not_found');
    expect(outcome(await driver.send('POST', '/expenses', expense(siteId)))).toBe('403 site_not_yours');
    await expect(
      driver.query(`update expenses set person_id = '${subordinate.memberId}'`),
    ).rejects.toMatchObject(denied);
    for (const amountPaise of [0, -1, 10.5, 1e15])
      expect(
        (await admin.send('POST', '/expenses', expense(siteId, { amountPaise }))).body.fields,
      ).toHaveProperty('amountPaise');
  });

  test('a receipt is read by those who read the expense, for as long as it holds it', async () => {
    const { admin, subordinate, join, siteId } = await createFactory(server);
    const receiptPath = await sendPhoto(subordinate);
    const { id } = await subordinate.post('/expenses', expense(siteId, { receiptPath }));
    const reading = async (person) => (await person.send('GET', `/files/${receiptPath}`)).status;
    await admin.patch(`/expenses/${id}`, { version: 1, category: 'Diesel', receiptPath });
    expect([await reading(admin), await reading(await join('subordinate'))]).toEqual([200, 404]);
    await subordinate.delete(`/expenses/${id}`);
    expect(await reading(admin)).toBe(404);
  });
});

describe('receivables', () => {
  async function owedToSubordinate() {
    const factory = await createFactory(server);
    const debtor = await factory.join('subordinate', { name: 'Driver' });
    const terms = {
      fromPersonId: debtor.memberId,
      toPersonId: factory.subordinate.memberId,
      amountPaise: 100_000,
      dueDate: '2026-05-01',
    };
    const url = `/receivables/${(await factory.admin.post('/receivables', terms)).id}`;
    const pay = (person, amountPaise, id = randomUUID()) =>
      person.send('POST', `${url}/payments`, { id, amountPaise });
    return { ...factory, debtor, terms, url, pay };
  }

  test('payments move the status, once each, and never past the amount', async () => {
    const { admin, subordinate, url, pay } = await owedToSubordinate();
    const shownUnder = async () => {
      const statuses = ['pending', 'partial', 'received'];
      const lists = await Promise.all(
        statuses.map((status) => listed(admin, `/receivables?status=${status}`, 'status')),
      );
      return lists.map((list) => list.join());
    };
    expect(await shownUnder()).toEqual(['pending', '', '']);
    const id = randomUUID();
    await pay(subordinate, 40_000, id);
    expect((await pay(subordinate, 40_000, id)).body.receivedPaise).toBe(40_000);
    expect(await shownUnder()).toEqual(['', 'partial', '']);
    expect((await pay(admin, 60_001)).body.message).toBe('This is more than the ₹600.00 still owed');
    expect(outcome(await admin.send('PATCH', url, { version: 2, amountPaise: 39_999 }))).toBe(
      '422 below_received',
    );
    expect((await pay(admin, 60_000)).body.payments).toMatchObject([
      { byName: 'Subordinate' },
      { byName: 'Admin' },
    ]);
    expect(await shownUnder()).toEqual(['', '', 'received']);
    expect(outcome(await pay(admin, 100))).toBe('422 already_received');
  });

  test('a subordinate reads what names them or their sites, and records only what is paid to them', async () => {
    const { admin, subordinate, viewer, debtor, join, siteId, terms, url, pay } = await owedToSubordinate();
    const depot = await admin.post('/sites', { name: 'Depot' });
    await admin.post('/receivables', {
      ...terms,
      fromPersonId: null,
      fromSiteId: siteId,
      dueDate: '2026-06-01',
    });
    expect(await listed(subordinate, '/receivables', 'fromName')).toEqual(['Plant', 'Driver']);
    expect(await listed(admin, '/receivables?q=plant', 'fromName')).toEqual(['Plant']);
    expect(
      await listed(await join('subordinate', { siteIds: [siteId] }), '/receivables', 'fromName'),
    ).toEqual(['Plant']);
    expect(
      await listed(await join('subordinate', { siteIds: [depot.id] }), '/receivables', 'fromName'),
    ).toEqual([]);
    expect(await viewer.query('select id from receivables')).toEqual([]);
    expect(outcome(await pay(debtor, 100))).toBe('403 forbidden');
    await expect(
      debtor.query(`insert into payments (id, receivable_id, amount_paise, by_id)
        values (gen_random_uuid(), '${url.split('/')[2]}', 1, '${debtor.memberId}')`),
    ).rejects.toMatchObject(denied);
    expect(await subordinate.query('update receivables set amount_paise = 1 returning id')).toEqual([]);

    const refusal = async (fields) =>
      (await admin.send('POST', '/receivables', { ...terms, ...fields })).body.code;
    expect(await refusal({ fromSiteId: siteId })).toBe('person_or_site');
    expect(await refusal({ toPersonId: debtor.memberId })).toBe('same_party');
    expect(await refusal({ toPersonId: (await createFactory(server)).admin.memberId })).toBe(
      'unknown_reference',
    );
  });

  test.runIf(postgresUrl)('of two payments of ₹600 on ₹1,000 at once, one is refused', async () => {
    for (let round = 0; round < 5; round++) {
      const { admin, subordinate, url, pay } = await owedToSubordinate();
      const replies = await Promise.all([pay(admin, 60_000), pay(subordinate, 60_000)]);
      expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
      expect(await admin.get(url)).toMatchObject({
        receivedPaise: 60_000,
        payments: [{ amountPaise: 60_000 }],
      });
    }
  });
});

describe('instruments', () => {
  const scale = (siteId, fields = {}) => ({
    siteId,
    name: 'Scale',
    serial: 'S-1',
    lastCalibrated: '2026-01-10',
    intervalDays: 180,
    ...fields,
  });

  test('an early calibration moves the due date and joins the history, with its certificate', async () => {
    const { admin, subordinate, siteId } = await createFactory(server);
    const [first, second] = [await sendPhoto(admin), await sendPhoto(subordinate)];
    const { id, nextDue } = await admin.post('/instruments', scale(siteId, { certPath: first }));
    const url = `/instruments/${id}/calibrations`;
    expect(nextDue).toBe('2026-07-09');

    server.setClock('2026-07-06T18:29:00Z');
    expect(await listed(subordinate, '/instruments?due=true', 'name')).toEqual([]);
    server.setClock('2026-07-06T18:30:00Z');
    expect(await listed(subordinate, '/instruments?due=true', 'name')).toEqual(['Scale']);

    expect(outcome(await subordinate.send('POST', url, { date: '2026-07-08' }))).toBe(
      '422 calibrated_in_future',
    );
    expect(outcome(await subordinate.send('POST', url, { date: '2026-01-09' }))).toBe(
      '422 before_last_calibration',
    );
    const calibrated = await subordinate.post(url, { date: '2026-07-05', certPath: second });
    expect(calibrated).toMatchObject({ nextDue: '2027-01-01', certPath: second, version: 2 });
    await admin.patch(`/instruments/${id}`, { version: 2, lastCalibrated: '2026-07-04' });
    expect((await admin.get(url)).items).toMatchObject([
      { date: '2026-07-04', byName: 'Subordinate', certPath: second },
      { date: '2026-01-10', byName: 'Admin', certPath: first },
    ]);
    expect((await subordinate.send('GET', `/files/${first}`)).status).toBe(200);
    expect((await admin.send('GET', `/files/${second}`)).status).toBe(200);
    expect(await subordinate.query('update instruments set interval_days = 999 returning id')).toEqual([]);
    await admin.delete(`/instruments/${id}`);
    expect((await admin.send('GET', `/files/${second}`)).status).toBe(404);
  });

  test('one that a test names is archived, keeps its certificate and is no longer due', async () => {
    const { admin, subordinate, siteId, addProduct } = await createFactory(server);
    const certPath = await sendPhoto(admin);
    const { id } = await admin.post('/instruments', scale(siteId, { certPath, intervalDays: 1 }));
    const product = await addProduct({ testParams: [{ name: 'pH', unit: '', min: 5, max: 7 }] });
    await admin.post('/tests', {
      kind: 'sample',
      productId: product.id,
      instrumentId: id,
      readings: [{ param: 'pH', value: 6 }],
    });
    await admin.delete(`/instruments/${id}`);
    expect(await listed(admin, '/instruments?due=true', 'name')).toEqual([]);
    expect(await listed(admin, '/instruments?archived=true', 'name')).toEqual(['Scale']);
    expect((await subordinate.send('GET', `/files/${certPath}`)).status).toBe(200);
  });
});

describe('tasks', () => {
  test('status and feedback belong to each assignee, and outlive edits of the assignees', async () => {
    const { admin, subordinate, viewer, join } = await createFactory(server);
    const fitter = await join('subordinate', { name: 'Fitter' });
    const draft = {
      title: 'Clean the mixer',
      dueDate: '2026-05-01',
      assigneeIds: [subordinate.memberId, fitter.memberId],
    };
    expect(outcome(await admin.send('POST', '/tasks', { ...draft, assigneeIds: [viewer.memberId] }))).toBe(
      '422 not_staff',
    );
    const url = `/tasks/${(await admin.post('/tasks', draft)).id}`;
    const mine = `${url}/assignments/me`;

    await subordinate.put(mine, { status: 'in_progress', feedback: 'Blades are worn' });
    expect(await listed(subordinate, '/tasks?mine=true', 'title')).toEqual(['Clean the mixer']);
    await subordinate.put(mine, { status: 'done' });
    expect(await listed(subordinate, '/tasks?mine=true', 'title')).toEqual([]);
    expect(await listed(admin, '/tasks?mine=true', 'title')).toEqual([]);
    expect((await fitter.get(url)).assignments).toMatchObject([{ memberName: 'Fitter', status: 'open' }]);
    expect(outcome(await admin.send('PUT', mine, { status: 'done' }))).toBe('403 forbidden');
    expect(await admin.query(`update assignments set feedback = 'Fine' returning task_id`)).toEqual([]);
    await expect(fitter.query('update assignments set position = null')).rejects.toMatchObject(denied);
    await fitter.query(`select app.assign('${url.split('/')[2]}', '{}')`);
    expect((await admin.get(url)).assigneeIds).toEqual(draft.assigneeIds);

    await admin.patch(url, { version: 1, assigneeIds: [fitter.memberId] });
    expect(outcome(await subordinate.send('GET', url))).toBe('404 not_found');
    await admin.delete(`/members/${fitter.memberId}`);
    const { assignments } = await admin.patch(url, {
      version: 2,
      assigneeIds: [fitter.memberId, subordinate.memberId, subordinate.memberId],
    });
    expect(assignments).toMatchObject([
      { status: 'open', feedback: null },
      { status: 'done', feedback: 'Blades are worn' },
    ]);
  });
});

describe('members and sites', () => {
  test('a change of role and a removal take effect at once, and a company keeps an active admin', async () => {
    const { admin, subordinate, viewer, siteId, addPartner } = await createFactory(server);
    const change = async (by, { memberId }, changes) =>
      by.send('PATCH', `/members/${memberId}`, {
        version: (await by.get(`/members/${memberId}`)).version,
        ...changes,
      });
    await admin.post('/members', { name: 'Invited', phone: '98765 43210', role: 'admin' });
    expect(outcome(await change(admin, admin, { role: 'viewer' }))).toBe('422 last_admin');
    expect(outcome(await admin.send('DELETE', `/members/${admin.memberId}`))).toBe('422 last_admin');

    const [customer, supplier] = [
      await addPartner(),
      await addPartner({ name: 'Sample Minerals', type: 'supplier' }),
    ];
    expect(outcome(await change(admin, viewer, { customerId: supplier.id }))).toBe('422 not_a_customer');
    expect((await change(admin, viewer, { customerId: customer.id })).body.customerName).toBe(
      'Sample Builders',
    );
    expect((await change(admin, viewer, { name: 'Buyer' })).body.customerId).toBe(customer.id);
    expect((await change(admin, viewer, { role: 'subordinate', siteIds: [siteId] })).body).toMatchObject({
      customerId: null,
      sites: [{ name: 'Plant' }],
    });
    expect(outcome(await change(admin, viewer, { siteIds: [randomUUID()] }))).toBe('422 unknown_reference');

    await change(admin, subordinate, { role: 'admin' });
    await subordinate.delete(`/members/${admin.memberId}`);
    expect(outcome(await admin.send('GET', '/sites'))).toBe('403 not_a_member');
    await subordinate.post('/members', { name: 'Back again', email: admin.contact, role: 'viewer' });
    expect((await admin.get('/me')).memberships).toMatchObject([{ role: 'viewer' }]);
  });

  test.runIf(postgresUrl).each([
    ['step down', (self) => self.send('DELETE', `/members/${self.memberId}`)],
    ['delete their accounts', (self) => self.send('DELETE', '/me')],
  ])('of two admins who %s at once, one is refused', async (_how, leave) => {
    for (let round = 0; round < 5; round++) {
      const { admin, join } = await createFactory(server);
      const replies = await Promise.all([admin, await join('admin')].map(leave));
      expect(replies.map(({ status }) => status).sort()).toEqual([204, 422]);
    }
  });

  test('a site with records or members is archived, and gives nobody more rights', async () => {
    const { admin, join, siteId } = await createFactory(server);
    const [unused, staffed] = [
      await admin.post('/sites', { name: 'Yard' }),
      await admin.post('/sites', { name: 'Depot' }),
    ];
    const driver = await join('subordinate', { siteIds: [staffed.id] });
    const expense = { siteId, amountPaise: 100, category: 'Tea', date: '2026-04-01' };
    await admin.post('/expenses', expense);
    expect(outcome(await admin.send('PATCH', `/sites/${unused.id}`, { version: 1, name: 'DEPOT' }))).toBe(
      '422 site_name_taken',
    );
    for (const id of [unused.id, staffed.id, siteId]) await admin.delete(`/sites/${id}`);

    expect(await listed(admin, '/sites?archived=true', 'name')).toEqual(['Depot', 'Plant']);
    expect(outcome(await admin.send('POST', '/expenses', expense))).toBe('422 site_archived');
    await admin.patch(`/sites/${siteId}`, { version: 2, archived: false });
    expect(outcome(await driver.send('POST', '/expenses', expense))).toBe('403 site_not_yours');
  });
});

describe('the account', () => {
  const asOwner = async (statement, values = []) =>
    (await server.services.database.pool.query(statement, values)).rows;

  test('its name shows on records until it is deleted, and a last admin appoints another first', async () => {
    const { admin, subordinate, siteId } = await createFactory(server);
    await subordinate.post('/expenses', { siteId, amountPaise: 100, category: 'Tea', date: '2026-04-01' });
    expect((await subordinate.patch('/me', { name: 'Storekeeper' })).name).toBe('Storekeeper');
    expect(await listed(admin, '/expenses', 'personName')).toEqual(['Storekeeper']);

    expect(outcome(await admin.send('DELETE', '/me', { confirmation: 'Sample Paints' }))).toBe(
      '422 last_admin_of',
    );
    expect(
      outcome(await subordinate.send('DELETE', '/me', undefined, { 'idempotency-key': randomUUID() })),
    ).toBe('204');
    expect(outcome(await subordinate.send('GET', '/me'))).toBe('401 signed_out');
    expect(await listed(admin, '/expenses', 'personName')).toEqual(['Former member']);
    expect(
      await asOwner('select from users where contact = $1 union all select from members where contact = $1', [
        subordinate.contact,
      ]),
    ).toEqual([]);
  });

  test('a sole member’s company goes with them, after a typed confirmation, and no other does', async () => {
    const [ours, theirs] = [await createFactory(server), await createFactory(server)];
    for (const { admin, siteId, addProduct } of [ours, theirs]) {
      await admin.post('/expenses', {
        siteId,
        amountPaise: 100,
        category: 'Tea',
        date: '2026-04-01',
        receiptPath: await sendPhoto(admin),
      });
      await admin.post('/stock/movements', {
        productId: (await addProduct()).id,
        siteId,
        type: 'in',
        quantity: 5,
        reason: 'Purchase',
        batchNo: 'T1',
      });
    }
    const tables = await asOwner(
      `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'`,
    );
    const rowsOf = async ({ companyId }) =>
      (
        await asOwner(
          tables
            .map(
              ({ table_name }) => `select '${table_name}' as name from ${table_name} where company_id = $1`,
            )
            .join(' union all '),
          [companyId],
        )
      ).map(({ name }) => name);
    for (const { memberId } of [ours.subordinate, ours.viewer])
      await ours.admin.delete(`/members/${memberId}`);
    const untouched = await rowsOf(theirs);

    expect(outcome(await ours.admin.send('DELETE', '/me', { confirmation: 'Sample' }))).toBe(
      '422 confirm_company_deletion',
    );
    await ours.admin.delete('/me', { confirmation: 'sample paints' });
    expect(await rowsOf(ours)).toEqual([]);
    expect(await asOwner('select from companies where id = $1', [ours.companyId])).toEqual([]);
    expect(await rowsOf(theirs)).toEqual(untouched);
  });
});
