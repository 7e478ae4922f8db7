import type { ListReading } from '@/lib/readings';

import { useList, useRecord } from './reads';
import type { Query } from './request';

/** What a picker lists. */
export function useChoices<Item>(path: string, query?: Query): ListReading<Item> {
  return useList(path, query);
}

/** The record behind an id that a form holds: a product's unit, a site's name. */
export function useChoice<Item>(path: string, id: string | null | undefined): Item | undefined {
  return useRecord<Item>(id ? `${path}/${id}` : undefined).data;
}
