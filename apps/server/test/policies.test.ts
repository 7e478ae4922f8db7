import { expect, test } from 'vitest';

import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();
const asOwner = async (statement) => (await server.services.database.pool.query(statement)).rows;

test('every table has row-level security, and one with a company is scoped to it', async () => {
  const tables = await asOwner(`
    select relname as name, relrowsecurity as secured,
      exists (select from pg_attribute where attrelid = c.oid and attname = 'company_id') as "hasCompany",
      array(select qual from pg_policies where tablename = relname and permissive = 'PERMISSIVE') as scopes
    from pg_class c where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace`);
  expect(tables.length).toBeGreaterThan(10);
  for (const { name, secured, hasCompany, scopes } of tables) {
    expect({ name, secured, scopes: scopes.length }).toEqual({ name, secured: true, scopes: 1 });
    if (hasCompany) expect(scopes[0], name).toMatch(/^(false$|\(company_id = .*'app\.company')/);
  }
});

test('every view checks the company or runs as its caller', async () => {
  const unchecked = await asOwner(`
    select relname from pg_class where relkind = 'v' and relnamespace in ('app'::regnamespace, 'public'::regnamespace)
      and pg_get_viewdef(oid) not like '%app.company%' and coalesce(reloptions::text, '') not like '%security_invoker%'`);
  expect(unchecked).toEqual([]);
});

test('with no route in between, each role reads and writes only what is its own', async () => {
  const [ours, theirs] = [await createFactory(server), await createFactory(server)];
  await ours.addProduct({ name: 'Ours' });
  await theirs.addProduct({ name: 'Theirs' });
  const denied = { cause: { code: '42501' } };

  expect(await ours.admin.query('select name from products')).toEqual([{ name: 'Ours' }]);
  expect(await ours.subordinate.query('select name from products')).toEqual([{ name: 'Ours' }]);
  expect(await ours.viewer.query('select name from products')).toEqual([]);
  expect(await ours.subordinate.query(`update products set name = 'x' returning id`)).toEqual([]);
  expect(await ours.subordinate.query(`update members set role = 'admin' returning id`)).toEqual([]);
  expect(await ours.viewer.query('select contact from members')).toEqual([]);
  expect(await ours.viewer.query('select id from app.member_names')).toHaveLength(3);
  expect(await ours.admin.query('select contact from users')).toEqual([{ contact: ours.admin.contact }]);
  await expect(ours.admin.query('select * from sessions')).rejects.toMatchObject(denied);
  await expect(
    ours.admin.query(`update products set company_id = '${theirs.companyId}'`),
  ).rejects.toMatchObject(denied);
});
