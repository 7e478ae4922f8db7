import { formatNumber, formatQuantity } from '@factory-ops/domain/common/decimal';
import { ALERT_STATES } from '@factory-ops/domain/stock/levels';
import type { StockLevel } from '@factory-ops/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCard } from '@/components/card';
import { Chips } from '@/components/choices';
import { Row } from '@/components/layout';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { SearchBar } from '@/components/search-bar';
import { Text } from '@/components/text';
import { useFilters } from '@/hooks/use-filters';
import { useCan } from '@/hooks/use-membership';
import { go } from '@/navigation/go';
import type { ListPaneProps } from '@/navigation/list-and-detail';
import { type StockFilters, useLevels } from '@/services/stock';

import { AlertPill } from './alert-pill';

function LevelFigures({ level }: { level: StockLevel }): ReactElement {
  const { t } = useTranslation();
  const figures = [
    `${t('stock.min')} ${formatNumber(level.min)}`,
    level.max !== null && `${t('stock.max')} ${formatNumber(level.max)}`,
    level.onHold > 0 && `${t('stock.onHold')} ${formatNumber(level.onHold)}`,
  ];
  return (
    <Row wrap justify="space-between">
      <Text variant="section">{formatQuantity(level.onHand, level.unit)}</Text>
      <Text variant="meta">{figures.filter(Boolean).join(' · ')}</Text>
    </Row>
  );
}

export function LevelList({ selectedId, onSelect }: ListPaneProps): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters<StockFilters>();
  const list = useLevels(filters);
  const mayPost = useCan('stock.post');
  const add = (): void => go('MovementForm', { productId: filters.productId });

  const header = (
    <>
      <SearchBar placeholder={t('stock.search')} value={filters.q} onSearch={(q) => setFilters({ q })} />
      <Chips<StockFilters['alertState']>
        label={t('common.status')}
        value={filters.alertState}
        onChange={(alertState) => setFilters({ alertState, productId: undefined })}
        options={[
          { value: undefined, label: t('common.all') },
          ...ALERT_STATES.map((value) => ({ value, label: t(`stock.states.${value}`) })),
        ]}
      />
    </>
  );

  return (
    <Screen title={t('places.Stock')} action={mayPost && { label: t('common.new'), onPress: add }}>
      <RecordList
        list={list}
        header={header}
        filtered={!!(filters.q || filters.alertState)}
        empty={{
          icon: 'inventory',
          title: t('stock.empty'),
          hint: t('stock.emptyHint'),
          action: mayPost && { label: t('common.create'), onPress: add },
        }}
        renderItem={(level) => (
          <RecordCard
            title={level.productName}
            subtitle={[level.productCode, level.siteName].filter(Boolean).join(' · ')}
            badge={<AlertPill state={level.alertState} />}
            selected={level.id === selectedId}
            onPress={() => onSelect(level.id)}
          >
            <LevelFigures level={level} />
          </RecordCard>
        )}
      />
    </Screen>
  );
}
