import type { Order } from '@factory-ops/domain/orders/schemas';
import { hasEnded, isOpen, mayStepTo, nextStep } from '@factory-ops/domain/orders/status';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ask } from '@/components/ask';
import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Columns, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen, ScrollBody } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useCan, useMembership } from '@/hooks/use-membership';
import { go } from '@/navigation/go';
import type { DetailPaneProps } from '@/navigation/list-and-detail';
import { deleteOrder, useOrder } from '@/services/orders';

import { DueText, OrderStatusPill } from './order-labels';
import { OrderDispatches, OrderLines, OrderMaterials, OrderStepper } from './order-sections';
import { type Step, StepDialog } from './step-dialog';

function DeleteDraftButton({ order, onDeleted }: { order: Order; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const deleting = useAction((writeId) => deleteOrder(order.id, writeId).then(onDeleted));
  const question = {
    title: t('orders.deleteQuestion', { number: order.number }),
    confirm: t('common.delete'),
    danger: true,
  };
  return (
    <Button
      grow
      kind="danger"
      label={t('orders.deleteDraft')}
      busy={deleting.busy}
      onPress={async () => (await ask(question)) && deleting.run()}
    />
  );
}

function OrderHeading({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const failed = isOpen(order.status)
    ? order.lines.filter((line) => order.failedProductIds.includes(line.productId))
    : [];
  return (
    <Section
      title={order.number}
      hint={order.customerName}
      action={<OrderStatusPill status={order.status} />}
    >
      <DueText order={order} />
      {order.note ? <Text>{order.note}</Text> : null}
      {failed.map((line) => (
        <Notice
          key={line.id}
          tone="bad"
          message={t('orders.detail.testFailed', { product: line.productName })}
        />
      ))}
    </Section>
  );
}

export function OrderDetail({ id, onClose }: DetailPaneProps): ReactElement {
  const { t } = useTranslation();
  const reading = useOrder(id, { poll: true });
  const { role } = useMembership();
  const [step, setStep] = useState<Step>();
  const from = reading.data?.status;
  const to = from && nextStep(from);
  const mayChange = useCan('orders.manage') && !!from && !hasEnded(from);
  return (
    <Screen
      title={t('orders.order')}
      action={mayChange && { label: t('common.edit'), onPress: () => go('OrderForm', { id }) }}
      footer={
        from &&
        to &&
        to !== 'draft' &&
        mayStepTo(role, to) && (
          <Button label={t(`orders.stepTo.${to}`)} onPress={() => setStep({ from, to })} />
        )
      }
    >
      <Loaded reading={reading}>
        {(order) => (
          <ScrollBody onRefresh={reading.refresh}>
            <OrderHeading order={order} />
            <Columns>
              <OrderLines order={order} />
              <OrderStepper order={order} />
            </Columns>
            <OrderMaterials order={order} />
            <OrderDispatches order={order} />
            {mayChange && (
              <Row wrap>
                <Button
                  grow
                  kind="danger"
                  label={t('orders.stepTo.cancelled')}
                  onPress={() => setStep({ from: order.status, to: 'cancelled' })}
                />
                {order.status === 'draft' && <DeleteDraftButton order={order} onDeleted={onClose} />}
              </Row>
            )}
            {step && <StepDialog order={order} step={step} onClose={() => setStep(undefined)} />}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
