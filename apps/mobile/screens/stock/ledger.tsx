import { formatInstant } from '@factory-ops/domain/common/days';
import { formatNumber, formatQuantity } from '@factory-ops/domain/common/decimal';
import { changeOf } from '@factory-ops/domain/stock/movements';
import type { Movement } from '@factory-ops/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Stack } from '@/components/layout';
import { ItemRow } from '@/components/rows';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import type { ListReading } from '@/lib/readings';

function LedgerRow({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const change = changeOf(movement);
  const { at, byName, orderNumber, batchNo, reference } = movement;
  return (
    <ItemRow
      title={[t(`stock.types.${movement.type}`), movement.reason].filter(Boolean).join(' · ')}
      subtitle={[formatInstant(at), byName, orderNumber, batchNo, reference].filter(Boolean).join(' · ')}
      trailing={
        <Stack gap="none">
          <Text variant="strong" align="right" color={change > 0 ? 'good' : 'bad'}>
            {`${change > 0 ? '+' : ''}${formatQuantity(change, movement.unit)}`}
          </Text>
          <Text variant="meta" align="right">
            {t('stock.balance', { quantity: formatNumber(movement.balance) })}
          </Text>
        </Stack>
      }
    />
  );
}

export function Ledger({ list }: { list: ListReading<Movement> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('stock.ledger')} hint={list.data?.length === 0 ? t('stock.noMovements') : undefined}>
      <Loaded reading={list}>
        {(movements) => movements.map((movement) => <LedgerRow key={movement.id} movement={movement} />)}
      </Loaded>
      {list.hasMore && <Button kind="soft" label={t('common.showMore')} onPress={list.loadMore} />}
    </Section>
  );
}
