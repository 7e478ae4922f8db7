import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * A list's filters, kept in the route, so that a link can set them and a reload keeps them. They are text,
 * as they are in a URL. Setting one to undefined clears it.
 */
export function useFilters<Filters extends object>(): [Filters, (changes: Partial<Filters>) => void] {
  const navigation = useNavigation();
  const { id: _selected, ...filters } = (useRoute().params ?? {}) as { id?: string };
  return [filters as Filters, (changes) => navigation.setParams(changes as never)];
}
