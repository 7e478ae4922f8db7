import { type Permission, rolesWith } from '@factory-ops/domain/company/permissions';
import { getTableName, type Table } from 'drizzle-orm';
import { pgSchema } from 'drizzle-orm/pg-core';

/** The role that every signed-in request runs as. It owns nothing, so the policies bind it. */
export const APP_ROLE = 'factory_app';

/** Holds the views and functions, which are declared beside each module and rebuilt when they change. */
export const appSchema = pgSchema('app');

// As a subquery a setting is read once for the statement, and the planner can use it in an index.
const setting = (name: string, type: string): string =>
  `(select nullif(current_setting('app.${name}', true), '')::${type})`;

/** SQL for who is asking. */
export const CALLER = {
  user: setting('user', 'uuid'),
  company: setting('company', 'uuid'),
  member: setting('member', 'uuid'),
  role: setting('role', 'text'),
  /** The sites that a subordinate is held to; null means all. */
  sites: setting('sites', 'uuid[]'),
  /** The customer that a viewer is tied to; null means all. */
  customer: setting('customer', 'uuid'),
};

export const IN_COMPANY = `company_id = ${CALLER.company}`;

export function may(permission: Permission): string {
  const roles = rolesWith(permission).map((role) => `'${role}'`);
  return `(select current_setting('app.role', true) in (${roles.join(', ')}))`;
}

export function atOwnSite(column: string): string {
  return `coalesce(${column} = any(${CALLER.sites}::uuid[]), true)`;
}

export interface TableRules {
  select?: string;
  insert?: string;
  /** `SELECT … FOR UPDATE` needs this too. */
  update?: string;
  delete?: string;
}

/** Grants the listed commands, each under its SQL condition, on the rows in `scope`. The rest stay denied. */
export function tableAccess(table: Table, rules: TableRules, scope: string = IN_COMPANY): string {
  const name = getTableName(table);
  const commands = Object.entries(rules).map(
    ([command, condition]) => `
      grant ${command} on ${name} to ${APP_ROLE};
      create policy may_${command} on ${name} as restrictive for ${command}
        ${command === 'insert' ? 'with check' : 'using'} (${condition});`,
  );
  return `
    alter table ${name} enable row level security;
    create policy in_scope on ${name} using (${scope});
    ${commands.join('')}`;
}

/** For a table that no signed-in request may touch. */
export function closedTable(table: Table): string {
  return tableAccess(table, {}, 'false');
}

/** Read under one permission, changed under another. */
export function readAndManage(read: Permission, manage: Permission): TableRules {
  return { select: may(read), insert: may(manage), update: may(manage), delete: may(manage) };
}

/**
 * Shows part of a table to roles that may not read it whole. The view reads as its owner, past the
 * table's policies, so it checks the company itself.
 */
export function narrowView(name: string, columns: string, table: Table, condition: string): string {
  return `
    create view app.${name} as
      select ${columns} from ${getTableName(table)} where ${IN_COMPANY} and (${condition});
    grant select on app.${name} to ${APP_ROLE};`;
}

/** A function that runs as the owner, past the policies. Its body must check company and role itself. */
export function ownerFunction(signature: string, definition: string): string {
  return `
    create function app.${signature} ${definition} security definer set search_path = public, pg_temp;
    grant execute on function app.${signature} to ${APP_ROLE};`;
}
