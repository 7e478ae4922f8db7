import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/sizes';
import type { ListReading } from '@/lib/readings';

import { Stack } from './layout';
import { usePullToRefresh } from './screen';
import { EmptyState, type EmptyStateProps, FailureState, LoadingState } from './states';

interface RecordListProps<Item> {
  list: ListReading<Item>;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item, index: number, items: readonly Item[]) => ReactElement;
  /** Rows that the server may not have yet. They come first, until it lists their ids. */
  pending?: readonly Item[];
  /** Tiles, search and chips, which scroll away with the list. */
  header?: ReactNode;
  empty: EmptyStateProps;
  /** With a search or a filter on, an empty list says that nothing was found. */
  filtered?: boolean;
}

const keyOf = (item: { id: string }): string => item.id;
const NEW_ROWS_SHOW_AT_TOP = { disabled: true };

/** Every long list: virtualised, paged, and with its loading, empty and failed states. */
export function RecordList<Item extends { id: string }>({
  list,
  renderItem,
  pending,
  header,
  empty,
  filtered,
}: RecordListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { data, failure } = list;
  const items = useMemo(() => {
    if (!pending?.length) return data;
    const listed = new Set(data?.map(keyOf));
    return [...pending.filter((item) => !listed.has(item.id)), ...(data ?? [])];
  }, [data, pending]);

  const waiting = failure ? (
    <FailureState failure={failure} onRetry={list.hasMore ? list.loadMore : list.refresh} />
  ) : (
    <LoadingState />
  );
  const nothing = filtered ? (
    <EmptyState icon="search-off" title={t('common.nothingFound')} hint={t('common.nothingFoundHint')} />
  ) : (
    <EmptyState {...empty} />
  );

  return (
    <View style={styles.column}>
      <FlashList
        {...usePullToRefresh(list.refresh)}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={styles.row}>{renderItem(item, index, items ?? [])}</View>
        )}
        ListHeaderComponent={
          <Stack gap="sm" style={header ? styles.header : styles.row}>
            {header}
          </Stack>
        }
        ListEmptyComponent={data ? nothing : waiting}
        ListFooterComponent={list.hasMore ? waiting : null}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={NEW_ROWS_SHOW_AT_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.form, alignSelf: 'center' },
  content: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.xl },
  header: { paddingVertical: SPACE.md },
  row: { paddingBottom: SPACE.md - 2 },
});
