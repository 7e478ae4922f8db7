import { formatQuantity } from '@factory-ops/domain/common/decimal';
import { mayWriteAt } from '@factory-ops/domain/company/permissions';
import { levelKeyOf, MOVEMENT_TYPES } from '@factory-ops/domain/stock/levels';
import type { StockLevel } from '@factory-ops/domain/stock/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Row } from '@/components/layout';
import { Fact } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/screen';
import { Loaded } from '@/components/states';
import { FigureTile } from '@/components/tiles';
import { useCan, useMembership } from '@/hooks/use-membership';
import { go } from '@/navigation/go';
import type { DetailPaneProps } from '@/navigation/list-and-detail';
import { useLedger, useLevel } from '@/services/stock';

import { AlertPill } from './alert-pill';
import { Ledger } from './ledger';
import { LimitsDialog } from './limits-dialog';

function LevelSummary({ level }: { level: StockLevel }): ReactElement {
  const { t } = useTranslation();
  const mayManage = useCan('stock.manage');
  const [editing, setEditing] = useState(false);
  const inUnits = (quantity: number): string => formatQuantity(quantity, level.unit);
  return (
    <Section title={level.productName} hint={level.siteName} action={<AlertPill state={level.alertState} />}>
      <Row>
        <FigureTile label={t('stock.onHand')} value={inUnits(level.onHand)} />
      </Row>
      {level.onHold > 0 && (
        <>
          <Fact label={t('stock.onHold')} value={inUnits(level.onHold)} />
          <Fact label={t('stock.available')} value={inUnits(level.available)} />
        </>
      )}
      <Fact label={t('stock.min')} value={inUnits(level.min)} />
      <Fact label={t('stock.max')} value={level.max === null ? t('stock.noMax') : inUnits(level.max)} />
      {mayManage && <Button kind="soft" label={t('stock.editLimits')} onPress={() => setEditing(true)} />}
      {editing && <LimitsDialog level={level} onClose={() => setEditing(false)} />}
    </Section>
  );
}

export function LevelDetail({ id }: DetailPaneProps): ReactElement {
  const { t } = useTranslation();
  const key = levelKeyOf(id);
  const reading = useLevel(id);
  const ledger = useLedger(key);
  const member = useMembership();
  const mayPost = useCan('stock.post') && mayWriteAt(member, key.siteId);

  const footer = mayPost && reading.data && (
    <Row>
      {MOVEMENT_TYPES.map((type) => (
        <Button
          key={type}
          grow
          kind={type === 'adjust' ? 'soft' : 'primary'}
          label={t(`stock.types.${type}`)}
          onPress={() => go('MovementForm', { type, ...key })}
        />
      ))}
    </Row>
  );

  return (
    <Screen title={t('stock.level')} footer={footer}>
      <Loaded reading={reading}>
        {(level) => (
          <ScrollBody onRefresh={() => Promise.all([reading.refresh(), ledger.refresh()])}>
            <LevelSummary level={level} />
            <Ledger list={ledger} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
