import { createHash } from 'node:crypto';

import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';

import { badSetting } from '../settings';
import { StartError } from '../start-error';
import type { Database } from './database';
import { APP_ROLE } from './policies';
import { databaseErrorOf, INSUFFICIENT_PRIVILEGE } from './sql-errors';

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
  revoke all on all tables in schema public from ${APP_ROLE};
  delete from meta.access;`;

export const APPLIED_MIGRATIONS = 'select hash from meta.migrations order by position';

/**
 * Tables move by migrations. Policies, grants, views, functions and triggers hold no data, so they are
 * rebuilt from the access SQL whenever either changes.
 */
export class Schema {
  constructor(
    readonly client: pg.PoolClient,
    private readonly known: MigrationMeta[],
  ) {}

  requireKnown(hashes: string[]): void {
    if (hashes.every((hash, position) => hash === this.known[position]?.hash)) return;
    throw new StartError(
      'This data was written by a newer version of Factory Ops. Upgrade the server to open it.',
    );
  }

  async dropAccess(): Promise<void> {
    await this.client.query(DROP_ACCESS);
  }

  async applyMigrations(from: number, to: number): Promise<void> {
    for (const [offset, migration] of this.known.slice(from, to).entries()) {
      await this.client.query(migration.sql.join('\n'));
      await this.client.query('insert into meta.migrations values ($1, $2)', [from + offset, migration.hash]);
    }
  }

  async upgrade(access: string): Promise<void> {
    const { client, known } = this;
    const { rows: applied } = await client.query<{ hash: string }>(APPLIED_MIGRATIONS);
    this.requireKnown(applied.map(({ hash }) => hash));
    const accessHash = createHash('sha256').update(access).digest('hex');
    const current = await client.query('select from meta.access where hash = $1', [accessHash]);
    if (current.rowCount && applied.length === known.length) return;

    await this.dropAccess();
    await this.applyMigrations(applied.length, known.length);
    await client.query(`
      set local check_function_bodies = off;
      create schema app;
      grant usage on schema app, public to ${APP_ROLE};
      ${access};
      revoke all on all functions in schema app from public;`);
    await client.query('insert into meta.access values ($1)', [accessHash]);
  }
}

async function requireUnicode(client: pg.PoolClient): Promise<void> {
  const { rowCount } = await client.query(`select where current_setting('server_encoding') = 'UTF8'`);
  if (!rowCount) throw badSetting('DATABASE_URL', 'the database must have the UTF8 encoding');
}

/** Brings the schema up to date in one transaction, which other servers wait for. `first` runs inside it. */
export async function migrate(
  database: Database,
  migrationsFolder: string,
  access: string,
  first?: (schema: Schema) => Promise<void>,
): Promise<void> {
  const client = await database.connect();
  try {
    await requireUnicode(client);
    await client.query(PREPARE);
    const schema = new Schema(client, readMigrationFiles({ migrationsFolder }));
    await first?.(schema);
    await schema.upgrade(access);
    await client.query('commit');
  } catch (error) {
    await client.query('rollback');
    if (databaseErrorOf(error)?.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw badSetting(
      'DATABASE_URL',
      `its user must own the database, and have CREATEROLE or be a member of the role ${APP_ROLE}`,
    );
  } finally {
    client.release();
  }
}
