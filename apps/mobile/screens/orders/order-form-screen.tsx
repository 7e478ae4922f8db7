import { MAX_ORDER_LINES, type Order, type OrderLine, orderFields } from '@factory-ops/domain/orders/schemas';
import { isOpen } from '@factory-ops/domain/orders/status';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { DateField, TextField } from '@/components/form/fields';
import { ForRecord } from '@/components/form/for-record';
import { FormScreen } from '@/components/form/form-screen';
import { Columns } from '@/components/layout';
import { Text } from '@/components/text';
import { showMessage } from '@/components/toast';
import { useRecordForm } from '@/hooks/use-record-form';
import { goBack, goInstead, useParams } from '@/navigation/go';
import { PartnerField } from '@/screens/pickers/partner-field';
import { ORDERS, useNextOrderNumber, useOrder } from '@/services/orders';
import { useSaveRecord } from '@/services/writes';

import { LineFields } from './line-fields';

interface LineValues {
  id?: string;
  productId: string | null;
  quantity: number | null;
  specs: OrderLine['specs'];
}

const BLANK_LINE: LineValues = { productId: null, quantity: null, specs: [] };

const editablePartOf = ({ id, productId, quantity, specs }: OrderLine): LineValues => ({
  id,
  productId,
  quantity,
  specs,
});

function OrderForm({ title, order }: { title: string; order?: Order }): ReactElement {
  const { t } = useTranslation();
  const number = useNextOrderNumber();
  // With its lines in the form's shape, so that untouched lines are not sent as a change.
  const opened = order && { ...order, lines: order.lines.map(editablePartOf) };
  const form = useRecordForm({
    schema: orderFields,
    defaultValues: {
      number: order?.number ?? '',
      customerId: order?.customerId ?? null,
      dueDate: order?.dueDate ?? null,
      note: order?.note ?? '',
      lines: opened?.lines ?? [BLANK_LINE],
    },
    send: useSaveRecord(ORDERS, opened),
    onSaved: ({ id }: { id: string }) => {
      showMessage(t('common.saved'));
      if (order) goBack();
      else goInstead('Order', { id });
    },
  });
  const lines = useFieldArray({ control: form.fields.control, name: 'lines', keyName: 'rowKey' });
  const count = lines.fields.length;
  const fixed = form.locked || (!!order && !isOpen(order.status));
  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('orders.form.save')}
      summary={<Text variant="strong">{t('orders.form.lineCount', { count })}</Text>}
    >
      <Section title={t('orders.form.details')}>
        <Columns>
          <PartnerField name="customerId" type="customer" />
          <DateField name="dueDate" label={t('orders.fields.dueDate')} />
        </Columns>
        <Columns>
          <TextField
            name="number"
            label={t('orders.fields.number')}
            optional={!order}
            hint={!order && number ? t('orders.form.numberHint', { number }) : undefined}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            name="note"
            label={t('common.note')}
            hint={t('orders.form.noteHint')}
            optional
            multiline
          />
        </Columns>
      </Section>
      {lines.fields.map((line, index) => (
        <LineFields
          key={line.rowKey}
          index={index}
          disabled={fixed}
          onRemove={count > 1 ? () => lines.remove(index) : undefined}
        />
      ))}
      <Button
        kind="soft"
        icon="add"
        label={t('orders.form.addLine')}
        disabled={fixed || count >= MAX_ORDER_LINES}
        onPress={() => lines.append(BLANK_LINE, { shouldFocus: false })}
      />
    </FormScreen>
  );
}

export default function OrderFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'OrderForm'>();
  const title = t(id ? 'orders.form.edit' : 'orders.form.new');
  return (
    <ForRecord title={title} id={id} reading={useOrder(id)}>
      {(order) => <OrderForm title={title} order={order} />}
    </ForRecord>
  );
}
