import { nameKey } from '../common/names';
import type { Problem } from '../common/problems';

/** `key` is a product's code or a partner's GSTIN. */
export interface Identity {
  name: string;
  key?: string | null;
}

export interface Match<Stored> {
  /** Left out for a record that is new. */
  stored?: Stored;
  conflict?: { at: 'name' | 'key'; problem: Problem };
}

function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Pairs each row with the record that it stands for: by key, then by name. No two rows get the same one. */
export function matchRows<Stored extends Identity>(
  rows: readonly (Identity & { row: number })[],
  records: readonly Stored[],
): Match<Stored>[] {
  const keyOf = ({ key }: Identity): string => nameKey(key ?? '');
  const nameOf = ({ name }: Identity): string => nameKey(name);
  const rowsByKey = groupBy(rows, keyOf);
  const rowsByName = groupBy(rows, nameOf);
  const byKey = groupBy(records, keyOf);
  const unclaimed = records.filter((record) => !record.key || !rowsByKey.has(keyOf(record)));
  const byName = groupBy(unclaimed, nameOf);
  const conflict = (at: 'name' | 'key', problem: Problem): Match<Stored> => ({ conflict: { at, problem } });

  return rows.map((row) => {
    const [firstWithKey = row] = (row.key && rowsByKey.get(keyOf(row))) || [];
    if (firstWithKey !== row)
      return conflict('key', { code: 'import_repeated', params: { row: firstWithKey.row } });
    // Rows may share a name only if each has a key of its own.
    const [firstWithName = row] = rowsByName.get(nameOf(row)) ?? [];
    if (firstWithName !== row && !(row.key && firstWithName.key))
      return conflict('name', { code: 'import_repeated', params: { row: firstWithName.row } });

    const keyed = (row.key && byKey.get(keyOf(row))) || [];
    if (keyed.length > 0) return { stored: keyed.find((one) => nameOf(one) === nameOf(row)) ?? keyed[0] };
    const [stored, another] = (firstWithName === row && byName.get(nameOf(row))) || [];
    if (another) return conflict('name', { code: 'import_many_matches' });
    if (row.key && stored?.key)
      return conflict('key', { code: 'import_key_differs', params: { stored: stored.key } });
    return { stored };
  });
}
