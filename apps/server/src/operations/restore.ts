import type { Readable } from 'node:stream';

import pg from 'pg';

import { accessSql } from '../modules';
import type { Services } from '../platform/context';
import { insertPage, TABLE_SHAPES, type TableShape } from '../platform/database/catalogue';
import { migrate, type Schema } from '../platform/database/migrate';
import { StartError } from '../platform/start-error';
import { MIGRATIONS_FOLDER } from '../server';
import { type Backup, FILES_FOLDER, SHORT_LIVED_TABLES, tableEntry } from './backup-format';

const PAGE_CHARACTERS = 1_000_000;

const FOREIGN_KEYS = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop",
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "add"
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;

const ADVANCE_SEQUENCES = `
  do $$ declare serial record; begin
    for serial in select table_name, column_name, pg_get_serial_sequence(quote_ident(table_name), column_name) as sequence
      from information_schema.columns where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval%')
    loop
      execute format('select setval(%L, max(%I)) from %I', serial.sequence, serial.column_name, serial.table_name);
    end loop;
  end $$`;

async function* pagesIn(lines: Readable): AsyncGenerator<string[]> {
  let text = '';
  for await (const chunk of lines.setEncoding('utf8')) {
    text += chunk;
    const end = text.length > PAGE_CHARACTERS ? text.lastIndexOf('\n') : -1;
    if (end < 0) continue;
    yield text.slice(0, end).split('\n');
    text = text.slice(end + 1);
  }
  if (text) yield text.trimEnd().split('\n');
}

/** A server that was started and never used leaves empty tables, and those may go. */
async function clearUnused(schema: Schema): Promise<void> {
  const { client } = schema;
  const { rows: tables } = await client.query<TableShape>(TABLE_SHAPES);
  for (const { name } of tables) {
    const table = pg.escapeIdentifier(name);
    await client.query(`lock table ${table}`);
    if (!SHORT_LIVED_TABLES.has(name) && (await client.query(`select from ${table} limit 1`)).rowCount) {
      throw new StartError(
        'This database already holds data. Restore into a new DATA_DIR or an empty database.',
      );
    }
  }
  await schema.dropAccess();
  for (const { name } of tables) await client.query(`drop table ${pg.escapeIdentifier(name)} cascade`);
  await client.query('delete from meta.migrations');
}

async function loadTables(client: pg.PoolClient, backup: Backup): Promise<void> {
  const { rows: shapes } = await client.query<TableShape>(TABLE_SHAPES);
  // Tables name each other in circles, so the keys are checked once, after the last row.
  const { rows: foreignKeys } = await client.query<{ drop: string; add: string }>(FOREIGN_KEYS);
  for (const key of foreignKeys) await client.query(key.drop);
  for (const shape of shapes.filter(({ name }) => !SHORT_LIVED_TABLES.has(name))) {
    const saved = backup.manifest.tables.find(({ name }) => name === shape.name);
    let rows = 0;
    for await (const page of pagesIn(await backup.read(tableEntry(shape.name)))) {
      await insertPage(client, shape, page);
      rows += page.length;
    }
    if (rows !== saved?.rows || String(saved.columns) !== String(shape.columns.map(({ name }) => name))) {
      throw new StartError(`The backup is damaged: ${shape.name} is not as its manifest says.`);
    }
  }
  for (const key of foreignKeys) await client.query(key.add);
  await client.query(ADVANCE_SEQUENCES);
}

/** Builds the tables as they were when the backup was taken, fills them and upgrades them, all or nothing. */
export async function restore({ database, files }: Services, backup: Backup): Promise<void> {
  const { migrations } = backup.manifest;
  await migrate(database, MIGRATIONS_FOLDER, accessSql, async (schema) => {
    schema.requireKnown(migrations);
    await clearUnused(schema);
    await schema.applyMigrations(0, migrations.length);
    await loadTables(schema.client, backup);
    for (const key of backup.fileKeys) await files.write(key, await backup.read(FILES_FOLDER + key));
  });
  await database.pool.query('analyze');
}
