import { formatQuantity } from '@factory-ops/domain/common/decimal';
import { levelId, MOVEMENT_TYPES } from '@factory-ops/domain/stock/levels';
import { newMovement } from '@factory-ops/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/card';
import { ChoiceField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { NumberField } from '@/components/form/number-field';
import { Columns } from '@/components/layout';
import { Text } from '@/components/text';
import { showMessage } from '@/components/toast';
import { useRecordForm } from '@/hooks/use-record-form';
import { goBack, useParams } from '@/navigation/go';
import { PartnerField } from '@/screens/pickers/partner-field';
import { PickerField } from '@/screens/pickers/picker-field';
import { ProductField } from '@/screens/pickers/product-field';
import { SiteField } from '@/screens/pickers/site-field';
import { orderSource } from '@/screens/pickers/sources';
import { postMovement, useLevel } from '@/services/stock';

export default function MovementFormScreen(): ReactElement {
  const { t } = useTranslation();
  const given = useParams<'MovementForm'>();
  const form = useRecordForm({
    schema: newMovement,
    defaultValues: {
      type: given.type ?? 'in',
      productId: given.productId ?? null,
      siteId: given.siteId ?? null,
      quantity: Number(given.quantity) || null,
      reason: '',
      reference: '',
      batchNo: given.batchNo ?? '',
      orderId: given.orderId ?? null,
      partnerId: given.partnerId ?? null,
    },
    // The supplier is hidden on the other types, so one chosen before a change of type is dropped.
    prepare: (values) => ({
      ...values,
      partnerId: values.type === 'in' ? values.partnerId : given.partnerId,
    }),
    send: postMovement,
    onSaved: () => {
      showMessage(t('common.saved'));
      goBack();
    },
  });
  const [type, productId, siteId] = useWatch({
    control: form.fields.control,
    name: ['type', 'productId', 'siteId'],
  });
  const level = useLevel(productId && siteId ? levelId({ productId, siteId }) : undefined).data;
  const summary = level && (
    <Text variant="strong">
      {t('stock.availableHere', { quantity: formatQuantity(level.available, level.unit) })}
    </Text>
  );

  return (
    <FormScreen form={form} title={t('stock.movement')} summary={summary}>
      <Columns>
        <Section title={t('stock.what')}>
          <ChoiceField
            name="type"
            label={t('stock.type')}
            options={MOVEMENT_TYPES.map((value) => ({ value, label: t(`stock.types.${value}`) }))}
          />
          <ProductField name="productId" />
          <SiteField />
          <NumberField
            name="quantity"
            label={t('common.quantity')}
            unit={level?.unit}
            signed={type === 'adjust'}
            hint={type === 'adjust' ? t('stock.adjustHint') : undefined}
          />
          <TextField name="reason" label={t('common.reason')} />
        </Section>
        <Section title={t('stock.details')}>
          <TextField name="reference" label={t('stock.reference')} optional />
          <TextField
            name="batchNo"
            label={t('stock.batchNo')}
            optional
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <PickerField name="orderId" label={t('pickers.order')} source={orderSource} optional />
          {type === 'in' && <PartnerField name="partnerId" type="supplier" optional />}
        </Section>
      </Columns>
    </FormScreen>
  );
}
