import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { runCoreJob } from '../support/core-job';
import { createFactory } from '../support/people';
import { useServer } from '../support/use-server';
import { brokenMultipart, inUrl, jsonOf, plausible, type Shape, spoiled } from './support/malformed';
import { DRILL_TIMEOUT, isFull, report } from './support/processes';

const REQUESTS = isFull ? 20_000 : 1500;
const REQUESTS_PER_COMPANY = 500;
const server = await useServer({ environment: { SIGN_INS_PER_HOUR: '100000' } });
const asOwner = async (text) => (await server.services.database.pool.query(text)).rows;

const parametersIn = (operation, place: string): Shape => {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
};

const operations = Object.entries((await server.app.inject('/openapi.json')).json().paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method: method.toUpperCase(), operation })),
  )
  .map(({ path, method, operation }) => {
    const parts = {
      params: parametersIn(operation, 'path'),
      query: parametersIn(operation, 'query'),
      body: operation.requestBody?.content['application/json'].schema,
    };
    const properties = Object.fromEntries(
      Object.entries(parts).filter(
        ([name, shape]) => shape && (name === 'body' || Object.keys(shape.properties).length > 0),
      ),
    );
    return {
      path,
      method,
      shape: { type: 'object', properties, required: Object.keys(properties) },
      isMultipart: /multipart/i.test(operation.summary ?? ''),
    };
  })
  .filter(({ shape, isMultipart }) => isMultipart || shape.required.length > 0);

/** A company with a record of most kinds, and their ids by the names that fields and paths use. */
async function stockedCompany() {
  const factory = await createFactory(server);
  const { admin, subordinate, siteId } = factory;
  const job = await runCoreJob(admin, siteId);
  const [productId, customerId, dueDate] = [job.product.id, job.customer.id, '2099-01-01'];
  const order = await admin.post('/orders', { customerId, dueDate, lines: [{ productId, quantity: 100 }] });
  await admin.post(`/orders/${order.id}/status`, { from: 'draft', to: 'confirmed' });
  await admin.post(`/orders/${order.id}/status`, { from: 'confirmed', to: 'in_production' });
  const idOf = async (path, body) => (await admin.post(path, body)).id;
  const ids = {
    site: siteId,
    product: productId,
    'partner|customer': customerId,
    line: order.lines[0].id,
    dispatch: await idOf(`/orders/${order.id}/dispatches`, {
      siteId,
      lines: [{ lineId: order.lines[0].id, quantity: 1 }],
    }),
    production: await idOf('/stock/production', { siteId, productId, quantity: 1 }),
    order: order.id,
    'member|person|assignee': subordinate.memberId,
    'file|path': job.photo,
    upload: job.upload.id,
    test: job.result.id,
    document: job.document.id,
    movement: job.movement.id,
    batch: (await admin.get('/stock/batches')).items[0].id,
    stock: `${productId}_${siteId}`,
    compan: factory.companyId,
    task: await idOf('/tasks', { title: 'Clean', dueDate, assigneeIds: [subordinate.memberId] }),
    instrument: await idOf('/instruments', {
      siteId,
      name: 'Scale',
      serial: '1',
      lastCalibrated: '2026-01-10',
      intervalDays: 180,
    }),
    expense: await idOf('/expenses', { siteId, amountPaise: 100, category: 'Fuel', date: '2026-01-10' }),
    receivable: await idOf('/receivables', {
      fromPersonId: subordinate.memberId,
      toPersonId: admin.memberId,
      amountPaise: 1000,
      dueDate,
    }),
  };
  const known = (name: string) =>
    Object.entries(ids).find(([pattern]) => new RegExp(pattern, 'i').test(name))?.[1];
  return { people: [admin, admin, admin, admin, subordinate, factory.viewer], known };
}

function requestsFor({ people, known }) {
  const idFor = (name) => fc.constant(null).map(() => known(name) ?? randomUUID());
  return fc.constantFrom(...operations).chain(({ path, method, shape, isMultipart }) => {
    const owner = /(\w+)\/\{/.exec(path)?.[1] ?? '';
    const input = plausible(shape, '', idFor)
      .map((value) => ({
        ...value,
        params: value.params && {
          ...value.params,
          ...(known(owner) && { id: known(owner), path: known(owner) }),
        },
      }))
      .chain((value) => spoiled(value, shape));
    return fc.tuple(fc.constantFrom(...people), input, brokenMultipart).map(([person, value, multipart]) => {
      const query = Object.entries(value?.query ?? {})
        .filter(([, field]) => field !== undefined)
        .map(([key, field]) => `${inUrl(key)}=${inUrl(field)}`);
      const payload = isMultipart ? multipart : jsonOf(value?.body);
      const type = isMultipart ? 'multipart/form-data; boundary=x' : 'application/json';
      const url = `${path.replace(/\{(\w+)\}/g, (_, name) => inUrl(value?.params?.[name]))}?${query.join('&')}`;
      return {
        method,
        url,
        payload,
        headers: { ...person.headers(), ...(payload && { 'content-type': type }) },
      };
    });
  });
}

/** Deleting and signing out come last, or little would be left for the others to reach. */
const turnOf = ({ method, url }) => Number(method === 'DELETE') + 2 * Number(/^\/(me\?|auth\/signout)/.test(url));

test(
  'malformed requests give no 5xx, and change nothing when refused',
  { timeout: DRILL_TIMEOUT },
  async () => {
    // A refusal is itself recorded, as a receipt or a count of attempts.
    const tables = await asOwner(`select tablename from pg_tables where schemaname = 'public'
    and tablename not in ('receipts', 'rate_counters', 'sign_in_codes')`);
    const sums = tables.map(
      ({ tablename }) => `(select count(*) || ':' || coalesce(sum(xmin::text::bigint), 0) from ${tablename})`,
    );
    const stateOfData = async () =>
      (await asOwner({ name: 'state', text: `select concat_ws(' ', ${sums}) as state` }))[0].state;
    const faults = [];
    const statuses: Record<number, number> = {};

    for (let sent = 0; sent < REQUESTS; sent += REQUESTS_PER_COMPANY) {
      const seed = fc.readConfigureGlobal().seed! + sent;
      const requests = fc.sample(fc.noBias(requestsFor(await stockedCompany())), {
        seed,
        numRuns: REQUESTS_PER_COMPANY,
      });
      requests.sort((one, other) => turnOf(one) - turnOf(other));
      let before = await stateOfData();
      for (const request of requests) {
        const { statusCode, body } = await server.app.inject(request);
        const after = await stateOfData();
        statuses[statusCode] = (statuses[statusCode] ?? 0) + 1;
        if (statusCode >= 500 || (statusCode >= 400 && (after !== before || !JSON.parse(body).code))) {
          faults.push(
            `${statusCode} ${request.method} ${request.url.slice(0, 300)} ${request.payload?.slice(0, 500)}`,
          );
        }
        before = after;
      }
    }
    expect(faults).toEqual([]);
    // Some hostile values are allowed where they land, which shows that the requests reach the rules.
    expect(Math.min(statuses[200], statuses[201], statuses[422])).toBeGreaterThan(0);
    report(
      `${REQUESTS} malformed requests to ${operations.length} routes: no 5xx, no change when refused; ${JSON.stringify(statuses)}`,
    );
  },
);
