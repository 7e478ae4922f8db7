import { useRef } from 'react';

import { toFailure } from '@/lib/failure';
import { newId } from '@/lib/new-id';
import { dataChanged } from '@/store/freshness';
import { store } from '@/store/store';

import type { Call } from './request';
import { sessionRequest } from './session-request';

/** Reads once, past the cache. Screens use `useRecord` and `useList`. */
export function get<Answer>(path: string, query?: Call['query']): Promise<Answer> {
  return store.dispatch(sessionRequest<Answer>({ path, query }));
}

async function send<Answer>(call: Call): Promise<Answer> {
  try {
    return await store.dispatch(sessionRequest<Answer>(call));
  } finally {
    // After a refusal too: it often means that the screen was out of date.
    store.dispatch(dataChanged());
  }
}

export function post<Answer>(path: string, body: { id: string } & Record<string, unknown>): Promise<Answer> {
  return send({ method: 'POST', path, body });
}

export function patch<Answer>(path: string, body: object, key: string = newId()): Promise<Answer> {
  return send({ method: 'PATCH', path, body, key });
}

export function put<Answer>(path: string, body: object, key: string = newId()): Promise<Answer> {
  return send({ method: 'PUT', path, body, key });
}

export function remove(path: string, key: string = newId()): Promise<null> {
  return send({ method: 'DELETE', path, key });
}

/**
 * A form's `send` for a collection: adds a record or, given one, changes it. Only the fields that differ from
 * when the form opened are sent, so saving again after a conflict keeps the other person's changes to the rest.
 */
export function useSaveRecord<Item extends { id: string; version: number }>(
  path: string,
  record?: Item,
): (body: object, writeId: string) => Promise<Item> {
  const opened = useRef(record);
  return async (body, writeId) => {
    const before = opened.current;
    if (!before) return post(path, { ...body, id: writeId });
    const changed = Object.entries(body).filter(
      ([field, value]) =>
        field !== 'id' && JSON.stringify(value) !== JSON.stringify(before[field as keyof Item]),
    );
    try {
      return await patch<Item>(
        `${path}/${before.id}`,
        { ...Object.fromEntries(changed), version: before.version },
        writeId,
      );
    } catch (error) {
      if (toFailure(error).code === 'stale')
        opened.current = { ...before, version: (await get<Item>(`${path}/${before.id}`)).version };
      throw error;
    }
  };
}
