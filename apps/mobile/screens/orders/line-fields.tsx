import type { Product } from '@factory-ops/domain/products/schemas';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { Inset, Section } from '@/components/card';
import { TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-field';
import { Columns, Row, Stack } from '@/components/layout';
import { ProductField } from '@/screens/pickers/product-field';
import { productSource } from '@/screens/pickers/sources';
import { useChoice } from '@/services/choices';

interface LineFieldsProps {
  index: number;
  disabled: boolean;
  onRemove?: () => void;
}

export function LineFields({ index, disabled, onRemove }: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const path = `lines.${index}`;
  const position = index + 1;
  const specs = useFieldArray({ name: `${path}.specs` });
  const productId: string | null = useWatch({ name: `${path}.productId` });
  const product = useChoice<Product>(productSource.path, productId);

  function takeSpecsOf(picked: Product | null): void {
    if (picked && picked.id !== productId)
      specs.replace(picked.specParams.map(({ name, value }) => ({ key: name, value })));
  }

  return (
    <Section
      title={t('orders.form.line', { position })}
      action={
        onRemove && (
          <IconButton
            icon="delete-outline"
            label={t('orders.form.removeLine', { position })}
            disabled={disabled}
            onPress={onRemove}
          />
        )
      }
    >
      <Columns>
        <ProductField
          name={`${path}.productId`}
          likelyType="finished"
          disabled={disabled}
          onPicked={takeSpecsOf}
        />
        <NumberField
          name={`${path}.quantity`}
          label={t('common.quantity')}
          unit={product?.unit}
          disabled={disabled}
        />
      </Columns>
      {specs.fields.map((spec, row) => (
        <Inset key={spec.id}>
          <Row align="flex-end">
            <Stack grow>
              <TextField
                name={`${path}.specs.${row}.key`}
                label={t('orders.form.specKey')}
                disabled={disabled}
              />
            </Stack>
            <Stack grow>
              <TextField
                name={`${path}.specs.${row}.value`}
                label={t('orders.form.specValue')}
                disabled={disabled}
              />
            </Stack>
            <IconButton
              icon="close"
              label={t('orders.form.removeSpec', { position: row + 1 })}
              disabled={disabled}
              onPress={() => specs.remove(row)}
            />
          </Row>
        </Inset>
      ))}
      <Row>
        <Button
          small
          kind="soft"
          icon="add"
          label={t('orders.form.addSpec')}
          disabled={disabled}
          onPress={() => specs.append({ key: '', value: '' })}
        />
      </Row>
    </Section>
  );
}
