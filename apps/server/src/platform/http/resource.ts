import { idParams, type Page, pageOf } from '@factory-ops/domain/common/schemas';
import type { Permission } from '@factory-ops/domain/company/permissions';
import type { z } from 'zod';

import type { MemberContext } from '../context';
import { type AfterCommit, read, type Route, write } from './routes';

interface Resource<Item, Query, Draft extends { id: string }, Changes> {
  path: string;
  /** For the API's summaries: "partner". */
  noun: string;
  record: z.ZodType<Item>;
  get: { needs: Permission; run: (context: MemberContext, id: string) => Promise<NoInfer<Item>> };
  /** Leave it out and use `read` where the list has a shape of its own. */
  list?: {
    needs: Permission;
    query: z.ZodType<Query>;
    run: (context: MemberContext, query: Query) => Promise<Page<NoInfer<Item>>>;
  };
  create: {
    needs: Permission;
    body: z.ZodType<Draft>;
    run: (context: MemberContext, draft: Draft) => Promise<unknown>;
    afterCommit?: AfterCommit<NoInfer<Item>>;
  };
  change?: {
    needs: Permission;
    body: z.ZodType<Changes>;
    run: (context: MemberContext, id: string, changes: Changes) => Promise<unknown>;
  };
  remove?: { needs: Permission; run: (context: MemberContext, id: string) => Promise<unknown> };
}

/** The usual routes of a collection: list, get, create, change and remove. */
export function resource<Item, Query, Draft extends { id: string }, Changes>({
  path,
  noun,
  record,
  get,
  list,
  create,
  change,
  remove,
}: Resource<Item, Query, Draft, Changes>): Route[] {
  const one = { path: `${path}/:id`, params: idParams };
  return [
    list &&
      read({
        path,
        summary: `List each ${noun}`,
        needs: list.needs,
        query: list.query,
        answer: pageOf(record),
        handle: (context, { query }) => list.run(context, query),
      }),
    read({
      ...one,
      summary: `Read one ${noun}`,
      needs: get.needs,
      answer: record,
      handle: (context, { params }) => get.run(context, params.id),
    }),
    write({
      method: 'POST',
      path,
      summary: `Add one ${noun}`,
      needs: create.needs,
      body: create.body,
      apply: (context, { body }) => create.run(context, body),
      answer: record,
      readBack: (context, { body }) => get.run(context, body.id),
      afterCommit: create.afterCommit,
    }),
    change &&
      write({
        ...one,
        method: 'PATCH',
        summary: `Change one ${noun}`,
        needs: change.needs,
        body: change.body,
        apply: (context, { params, body }) => change.run(context, params.id, body),
        answer: record,
        readBack: (context, { params }) => get.run(context, params.id),
      }),
    remove &&
      write({
        ...one,
        method: 'DELETE',
        summary: `Remove one ${noun}`,
        needs: remove.needs,
        apply: (context, { params }) => remove.run(context, params.id),
      }),
  ].filter((route) => route !== undefined);
}
