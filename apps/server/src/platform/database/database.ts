import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { Outage } from '../outage';

/** Drizzle on the one connection of an open transaction. */
export type Transaction = NodePgDatabase;

// Each connection keeps every named statement, and lists of varying length make endless variants.
const MAX_PREPARED_STATEMENTS = 1500;
const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

export class Database {
  private readonly builders = new WeakMap<pg.PoolClient, Transaction>();
  /** Sees every statement that goes through Drizzle, so that tests can cap their number. */
  onStatement?: (text: string) => void;

  constructor(
    readonly pool: pg.Pool,
    private readonly afterClose?: () => Promise<void>,
  ) {
    // A lost connection fails its own query and leaves the pool; unheard, the event would end the process.
    pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  }

  /**
   * Runs `work` in one transaction. `opening` is SQL that travels with BEGIN, saving a round trip, and the
   * rows of its last statement go to `work`. Unless it sets a role, the work runs as the owner.
   */
  async transaction<Result>(
    work: (tx: Transaction, opened: pg.QueryResultRow[]) => Promise<Result>,
    opening: string = '',
  ): Promise<Result> {
    const client = await this.connect();
    let broken = false;
    try {
      const opened = [await client.query(`begin; ${opening}`)].flat().at(-1);
      const result = await work(this.builderFor(client), opened?.rows ?? []);
      const { command } = await client.query('commit');
      // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
      if (command !== 'COMMIT') throw new Error('A statement failed, and its error was ignored');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw broken ? new Outage('database_unavailable', error) : error;
    } finally {
      client.release(broken);
    }
  }

  connect(): Promise<pg.PoolClient> {
    return this.pool.connect().catch((error: unknown) => {
      throw new Outage('database_unavailable', error);
    });
  }

  async close(): Promise<void> {
    await this.pool.end();
    await this.afterClose?.();
  }

  private builderFor(client: pg.PoolClient): Transaction {
    const known = this.builders.get(client);
    if (known) return known;
    const query = (config: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> => {
      this.onStatement?.(config.text);
      return client.query({ ...config, name: statementName(config.text) }, values);
    };
    const builder = drizzle({ client: { query } as pg.PoolClient, casing: 'snake_case' });
    this.builders.set(client, builder);
    return builder;
  }
}

export function openPostgres(url: string, connections?: number): Database {
  return new Database(
    new pg.Pool({
      connectionString: url,
      max: connections,
      keepAlive: true,
      connectionTimeoutMillis: 10_000,
    }),
  );
}
