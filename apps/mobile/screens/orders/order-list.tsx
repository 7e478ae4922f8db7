import { formatQuantity } from '@factory-ops/domain/common/decimal';
import { shareDone } from '@factory-ops/domain/orders/quantities';
import { ORDER_STATUSES, takesProduction } from '@factory-ops/domain/orders/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCard } from '@/components/card';
import { Chips } from '@/components/choices';
import { FilterButton } from '@/components/filter-button';
import { Labelled } from '@/components/input';
import { ProgressBar } from '@/components/progress-bar';
import { RecordList } from '@/components/record-list';
import { Fact } from '@/components/rows';
import { Screen } from '@/components/screen';
import { SearchBar } from '@/components/search-bar';
import { Text } from '@/components/text';
import { FigureTile, SummaryCard } from '@/components/tiles';
import { useFilters } from '@/hooks/use-filters';
import { useCan } from '@/hooks/use-membership';
import { go } from '@/navigation/go';
import type { ListPaneProps } from '@/navigation/list-and-detail';
import { RecordPicker } from '@/screens/pickers/record-picker';
import { partnerSource } from '@/screens/pickers/sources';
import { type OrderFilters, useOrderCounts, useOrders } from '@/services/orders';

import { DueText, OrderStatusPill } from './order-labels';

const LINES_SHOWN = 2;
const ANY_STAGE = { status: undefined, open: undefined, overdue: undefined };
const TILES = [
  { count: 'open', label: 'orders.open', tone: 'info', filter: 'open', value: 'true' },
  { count: 'overdue', label: 'orders.overdue', tone: 'bad', filter: 'overdue', value: 'true' },
  {
    count: 'inProduction',
    label: 'orders.status.in_production',
    tone: 'warning',
    filter: 'status',
    value: 'in_production',
  },
  {
    count: 'qualityCheck',
    label: 'orders.status.quality_check',
    tone: 'good',
    filter: 'status',
    value: 'quality_check',
  },
] as const;

function OrderListHeader(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters<OrderFilters>();
  const counts = useOrderCounts(filters.customerId).data;
  const seesPartners = useCan('partners.read');
  return (
    <>
      <SummaryCard>
        {TILES.map(({ count, label, tone, filter, value }) => {
          const selected = filters[filter] === value;
          return (
            <FigureTile
              key={count}
              label={t(label)}
              value={counts?.[count]}
              tone={tone}
              selected={selected}
              onPress={() => setFilters({ ...ANY_STAGE, [filter]: selected ? undefined : value })}
            />
          );
        })}
      </SummaryCard>
      <SearchBar placeholder={t('orders.search')} value={filters.q} onSearch={(q) => setFilters({ q })}>
        <FilterButton
          inUse={[filters.status, filters.customerId].filter(Boolean).length}
          onClear={() => setFilters({ ...ANY_STAGE, customerId: undefined })}
        >
          <Labelled label={t('common.status')}>
            <Chips<OrderFilters['status']>
              wrap
              label={t('common.status')}
              value={filters.status}
              onChange={(status) => setFilters({ ...ANY_STAGE, status })}
              options={[
                { value: undefined, label: t('common.all') },
                ...ORDER_STATUSES.map((value) => ({ value, label: t(`orders.status.${value}`) })),
              ]}
            />
          </Labelled>
          {seesPartners && (
            <RecordPicker
              label={t('orders.fields.customer')}
              source={partnerSource('customer')}
              blankLabel={t('common.all')}
              value={filters.customerId}
              onChange={(customer) => setFilters({ customerId: customer?.id })}
            />
          )}
        </FilterButton>
      </SearchBar>
    </>
  );
}

export function OrderList({ selectedId, onSelect }: ListPaneProps): ReactElement {
  const { t } = useTranslation();
  const [filters] = useFilters<OrderFilters>();
  const list = useOrders(filters);
  const mayAdd = useCan('orders.manage');
  const add = (): void => go('OrderForm');
  return (
    <Screen title={t('places.Orders')} action={mayAdd && { label: t('common.new'), onPress: add }}>
      <RecordList
        list={list}
        header={<OrderListHeader />}
        filtered={Object.values(filters).some(Boolean)}
        empty={{
          icon: 'assignment',
          title: t('orders.empty'),
          hint: t('orders.emptyHint'),
          action: mayAdd && { label: t('common.create'), onPress: add },
        }}
        renderItem={(order) => (
          <RecordCard
            title={order.number}
            subtitle={order.customerName}
            badge={<OrderStatusPill status={order.status} />}
            selected={order.id === selectedId}
            onPress={() => onSelect(order.id)}
          >
            {order.lines.slice(0, LINES_SHOWN).map((line) => (
              <Fact key={line.id} label={line.productName} value={formatQuantity(line.quantity, line.unit)} />
            ))}
            {order.lines.length > LINES_SHOWN && (
              <Text variant="meta">{t('orders.moreLines', { count: order.lines.length - LINES_SHOWN })}</Text>
            )}
            {takesProduction(order.status) && (
              <ProgressBar label={t('orders.figures.made')} share={shareDone(order.lines, 'made')} />
            )}
            <DueText order={order} />
          </RecordCard>
        )}
      />
    </Screen>
  );
}
