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
import { type PartnerFilters, usePartners } from '@/services/partners';

import { PartnerTypePill } from './partner-type-pill';

export function PartnerList({ selectedId, onSelect }: ListPaneProps): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters<PartnerFilters>();
  const list = usePartners(filters);
  const mayAdd = useCan('partners.manage');
  const add = (): void => go('PartnerForm');
  const view = filters.archived ? 'archived' : filters.type;

  const header = (
    <>
      <SearchBar placeholder={t('partners.search')} value={filters.q} onSearch={(q) => setFilters({ q })} />
      <Chips<typeof view>
        label={t('partners.type')}
        value={view}
        onChange={(chosen) =>
          setFilters(
            chosen === 'archived'
              ? { type: undefined, archived: 'true' }
              : { type: chosen, archived: undefined },
          )
        }
        options={[
          { value: undefined, label: t('common.all') },
          { value: 'customer', label: t('partners.customers') },
          { value: 'supplier', label: t('partners.suppliers') },
          { value: 'archived', label: t('common.archived') },
        ]}
      />
    </>
  );

  return (
    <Screen title={t('places.Partners')} action={mayAdd && { label: t('common.new'), onPress: add }}>
      <RecordList
        list={list}
        header={header}
        filtered={!!(filters.q || view)}
        empty={{
          icon: 'handshake',
          title: t('partners.empty'),
          hint: t('partners.emptyHint'),
          action: mayAdd && { label: t('common.create'), onPress: add },
        }}
        renderItem={(partner) => (
          <RecordCard
            title={partner.name}
            subtitle={[partner.contact, partner.phone].filter(Boolean).join(' · ')}
            badge={<PartnerTypePill type={partner.type} />}
            selected={partner.id === selectedId}
            onPress={() => onSelect(partner.id)}
          >
            {partner.materials.length > 0 && (
              <Text variant="meta" numberOfLines={1}>
                {partner.materials.join(', ')}
              </Text>
            )}
          </RecordCard>
        )}
      />
    </Screen>
  );
}
