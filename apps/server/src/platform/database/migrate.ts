import { createHash } from 'node:crypto';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';

import { StartError } from '../start-error';
import type { Database } from './database';
import { APP_ROLE } from './policies';

const PREPARE = `
  begin;
  select pg_advisory_xact_lock(hashtext('factory-ops migrations'));
  create schema if not exists meta;
  create table if not exists meta.migrations (position integer primary key, hash text not null);
  create table if not exists meta.access (hash text not null);`;

const DROP_ACCESS = `
  do $$ declare old record; begin
    for old in select policyname, tablename from pg_policies where schemaname = 'public' loop
      execute format('drop policy %I on %I', old.policyname, old.tablename);
    end loop;
    -- A role belongs to the whole cluster, so another database's server may be making it too.
    if to_regrole('${APP_ROLE}') is null then
      begin create role ${APP_ROLE} nologin; exception when unique_violation or duplicate_object then null; end;
    end if;
    if not pg_has_role('${APP_ROLE}', 'usage') then grant ${APP_ROLE} to current_user; end if;
  end $$;
  drop schema if exists app cascade;
  revoke all on all tables in schema public from ${APP_ROLE};`;

async function upgrade(client: pg.PoolClient, migrationsFolder: string, access: string): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder });
  const { rows: applied } = await client.query<{ hash: string }>(
    'select hash from meta.migrations order by position',
  );
  if (applied.some(({ hash }, position) => hash !== known[position]?.hash)) {
    throw new StartError(
      'This data was written by a newer version of Factory Ops. Upgrade the server to open it.',
    );
  }
  const accessHash = createHash('sha256').update(access).digest('hex');
  const { rowCount: accessIsCurrent } = await client.query('select from meta.access where hash = $1', [
    accessHash,
  ]);
  if (accessIsCurrent && applied.length === known.length) return;

  await client.query(DROP_ACCESS);
  for (const [position, migration] of known.entries()) {
    if (position < applied.length) continue;
    await client.query(migration.sql.join('\n'));
    await client.query('insert into meta.migrations values ($1, $2)', [position, migration.hash]);
  }
  await client.query(`
    set local check_function_bodies = off;
    create schema app;
    grant usage on schema app, public to ${APP_ROLE};
    ${access};
    revoke all on all functions in schema app from public;
    delete from meta.access;`);
  await client.query('insert into meta.access values ($1)', [accessHash]);
}

/**
 * Tables move by migrations. Policies, grants, views and functions hold no data, so they are rebuilt
 * from `access` whenever either changes. All of it is one transaction.
 */
export async function migrate(database: Database, migrationsFolder: string, access: string): Promise<void> {
  const client = await database.pool.connect();
  try {
    await client.query(PREPARE);
    await upgrade(client, migrationsFolder, access);
    await client.query('commit');
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
