import { formatQuantity } from '@factory-ops/domain/common/decimal';
import { type Order, orderStep } from '@factory-ops/domain/orders/schemas';
import type { OrderStatus } from '@factory-ops/domain/orders/status';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchField, TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/form-dialog';
import { Fact } from '@/components/rows';
import { Text } from '@/components/text';
import { showMessage } from '@/components/toast';
import { useCan } from '@/hooks/use-membership';
import { useRecordForm } from '@/hooks/use-record-form';
import { SiteField } from '@/screens/pickers/site-field';
import { stepOrder } from '@/services/orders';

export interface Step {
  from: OrderStatus;
  to: Exclude<OrderStatus, 'draft'>;
}

function DispatchFields({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const short: boolean = useWatch({ name: 'short' });
  const mayOverride = useCan('orders.manage');
  const pending = order.lines.filter((line) => line.pending > 0);
  if (pending.length === 0) return null;
  const failed = pending.some((line) => order.failedProductIds.includes(line.productId));
  return (
    <>
      <Text variant="label">{t(short ? 'orders.dispatch.staysBehind' : 'orders.dispatch.leavesNow')}</Text>
      {pending.map((line) => (
        <Fact key={line.id} label={line.productName} value={formatQuantity(line.pending, line.unit)} />
      ))}
      <SwitchField name="short" label={t('orders.dispatch.endShort')} />
      {short ? <TextField name="reason" label={t('orders.dispatch.shortReason')} multiline /> : <SiteField />}
      {!short && failed && mayOverride && (
        <TextField name="overrideReason" label={t('orders.dispatch.overrideReason')} multiline />
      )}
    </>
  );
}

/** `step` is fixed when the dialog opens, so that a poll cannot turn it into the step after. */
export function StepDialog({
  order,
  step,
  onClose,
}: {
  order: Order;
  step: Step;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { to } = step;
  const names = { number: order.number, status: t(`orders.status.${to}`) };
  const form = useRecordForm({
    schema: orderStep,
    defaultValues: { siteId: null, short: false, reason: '', overrideReason: '' },
    prepare: (values) => ({
      ...values,
      ...step,
      reason: values.short || to === 'cancelled' ? values.reason : '',
      overrideReason: values.short ? '' : values.overrideReason,
    }),
    send: (body) => stepOrder(order.id, body),
    onSaved: () => {
      showMessage(t('orders.stepped', names));
      onClose();
    },
  });
  const hint = to === 'cancelled' ? 'cancelHint' : to === 'closed' ? 'closeHint' : 'stepHint';
  return (
    <FormDialog
      form={form}
      title={t('orders.stepQuestion', names)}
      submitLabel={t(`orders.stepTo.${to}`)}
      danger={to === 'cancelled'}
      onClose={onClose}
    >
      <Text color="secondary">{t(`orders.${hint}`)}</Text>
      {to === 'dispatched' && <DispatchFields order={order} />}
      {to === 'cancelled' && <TextField name="reason" label={t('common.reason')} optional multiline />}
    </FormDialog>
  );
}
