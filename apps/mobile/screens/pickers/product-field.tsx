import { PRODUCT_TYPES, type ProductType } from '@factory-ops/domain/products/rules';
import { newProduct, type Product } from '@factory-ops/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/form-dialog';
import { useCan } from '@/hooks/use-membership';
import { useRecordForm } from '@/hooks/use-record-form';
import { useSaveRecord } from '@/services/writes';

import { PickerField, type PickerFieldProps } from './picker-field';
import type { QuickAddProps } from './record-picker';
import { productSource } from './sources';

function QuickAddProduct({
  name,
  type,
  onAdded,
  onClose,
}: QuickAddProps<Product> & { type: ProductType }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: newProduct,
    defaultValues: { name, type, unit: type === 'finished' ? 'nos' : 'kg' },
    send: useSaveRecord<Product>(productSource.path),
    onSaved: onAdded,
  });
  return (
    <FormDialog form={form} title={t('pickers.newProduct')} submitLabel={t('common.add')} onClose={onClose}>
      <TextField name="name" label={t('common.name')} autoFocus />
      <ChoiceField
        name="type"
        label={t('pickers.productType')}
        options={PRODUCT_TYPES.map((value) => ({ value, label: t(`pickers.productTypes.${value}`) }))}
      />
      <TextField name="unit" label={t('pickers.unit')} autoCapitalize="none" />
    </FormDialog>
  );
}

type ProductFieldProps = Omit<PickerFieldProps<Product>, 'source' | 'label'> & {
  likelyType?: ProductType;
  label?: string;
};

/** An admin can add the product in place, starting as `likelyType`. */
export function ProductField({ likelyType = 'raw', label, ...field }: ProductFieldProps): ReactElement {
  const { t } = useTranslation();
  const renderQuickAdd = (props: QuickAddProps<Product>): ReactElement => (
    <QuickAddProduct {...props} type={likelyType} />
  );
  const source = { ...productSource, ...(useCan('products.manage') && { renderQuickAdd }) };
  return <PickerField {...field} label={label ?? t('pickers.product')} source={source} />;
}
