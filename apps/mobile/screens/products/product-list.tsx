import { PRODUCT_TYPES } from '@factory-ops/domain/products/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCard } from '@/components/card';
import { Chips } from '@/components/choices';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { SearchBar } from '@/components/search-bar';
import { useFilters } from '@/hooks/use-filters';
import { useCan } from '@/hooks/use-membership';
import { go } from '@/navigation/go';
import type { ListPaneProps } from '@/navigation/list-and-detail';
import { type ProductFilters, useProducts } from '@/services/products';

import { ProductTypePill } from './product-type-pill';

export function ProductList({ selectedId, onSelect }: ListPaneProps): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters<ProductFilters>();
  const list = useProducts(filters);
  const mayAdd = useCan('products.manage');
  const add = (): void => go('ProductForm');
  const view = filters.archived ? 'archived' : filters.type;

  const header = (
    <>
      <SearchBar placeholder={t('products.search')} value={filters.q} onSearch={(q) => setFilters({ q })} />
      <Chips<typeof view>
        label={t('pickers.productType')}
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
          ...PRODUCT_TYPES.map((value) => ({ value, label: t(`pickers.productTypes.${value}`) })),
          { value: 'archived', label: t('common.archived') },
        ]}
      />
    </>
  );

  return (
    <Screen title={t('places.Products')} action={mayAdd && { label: t('common.new'), onPress: add }}>
      <RecordList
        list={list}
        header={header}
        filtered={!!(filters.q || view)}
        empty={{
          icon: 'category',
          title: t('products.empty'),
          hint: t('products.emptyHint'),
          action: mayAdd && { label: t('common.create'), onPress: add },
        }}
        renderItem={(product) => (
          <RecordCard
            title={product.name}
            subtitle={[product.code, product.category, product.unit].filter(Boolean).join(' · ')}
            badge={<ProductTypePill type={product.type} />}
            selected={product.id === selectedId}
            onPress={() => onSelect(product.id)}
          />
        )}
      />
    </Screen>
  );
}
