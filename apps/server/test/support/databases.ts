import { randomUUID } from 'node:crypto';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { accessSql } from '../../src/modules';
import { Database, openPostgres } from '../../src/platform/database/database';
import { connectEmbedded } from '../../src/platform/database/embedded';
import { migrate } from '../../src/platform/database/migrate';
import { MIGRATIONS_FOLDER } from '../../src/server';

/** Set by `npm run test:services`. PGlite runs one transaction at a time, so races need this. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function onCluster(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the test cluster. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`create database ${name}`);
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => onCluster(`drop database ${name} with (force)`) };
}

async function openEmpty() {
  if (!postgresUrl) return connectEmbedded(await PGlite.create());
  const { url, drop } = await createPostgresDatabase();
  return new Database(openPostgres(url).pool, drop);
}

export async function openTestDatabase() {
  const database = await openEmpty();
  await migrate(database, MIGRATIONS_FOLDER, accessSql);
  return database;
}
