import { formatInstant } from '@factory-ops/domain/common/days';
import { failedParams } from '@factory-ops/domain/tests/judging';
import { TEST_KINDS } from '@factory-ops/domain/tests/kinds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCard } from '@/components/card';
import { Chips } from '@/components/choices';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { SearchBar } from '@/components/search-bar';
import { Text } from '@/components/text';
import { useFilters } from '@/hooks/use-filters';
import { useCan } from '@/hooks/use-membership';
import { go } from '@/navigation/go';
import type { ListPaneProps } from '@/navigation/list-and-detail';
import { type TestFilters, useTests } from '@/services/tests';

import { ResultPill } from './result-pill';

export function TestList({ selectedId, onSelect }: ListPaneProps): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters<TestFilters>();
  const list = useTests(filters);
  const mayAdd = useCan('tests.record');
  const { q, overallPass, ...subject } = filters;
  const add = (): void => go('TestForm', subject);

  const header = (
    <>
      <SearchBar placeholder={t('tests.search')} value={q} onSearch={(words) => setFilters({ q: words })} />
      <Chips<TestFilters['kind']>
        label={t('tests.kind')}
        value={filters.kind}
        onChange={(kind) => setFilters({ kind })}
        options={[
          { value: undefined, label: t('common.all') },
          ...TEST_KINDS.map((value) => ({ value, label: t(`tests.kinds.${value}`) })),
        ]}
      />
    </>
  );

  return (
    <Screen title={t('places.Tests')} action={mayAdd && { label: t('common.new'), onPress: add }}>
      <RecordList
        list={list}
        header={header}
        filtered={!!(q || overallPass || filters.kind)}
        empty={{
          icon: 'science',
          title: t('tests.empty'),
          hint: t('tests.emptyHint'),
          action: mayAdd && { label: t('tests.record'), onPress: add },
        }}
        renderItem={(test) => (
          <RecordCard
            title={test.productName}
            subtitle={[t(`tests.kinds.${test.kind}`), test.batchNo, test.orderNumber]
              .filter(Boolean)
              .join(' · ')}
            badge={<ResultPill pass={test.overallPass} voided={!!test.voidedAt} />}
            selected={test.id === selectedId}
            onPress={() => onSelect(test.id)}
          >
            {!test.overallPass && (
              <Text variant="meta" color="bad">
                {failedParams(test).join(', ')}
              </Text>
            )}
            <Text variant="meta">{[formatInstant(test.testedAt), test.testedByName].join(' · ')}</Text>
          </RecordCard>
        )}
      />
    </Screen>
  );
}
