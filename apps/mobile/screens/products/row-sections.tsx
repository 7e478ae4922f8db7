import { READING_PLACES } from '@factory-ops/domain/common/decimal';
import { PARAM_KINDS } from '@factory-ops/domain/products/rules';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Inset, Section } from '@/components/card';
import { ChoiceField, SwitchField, TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-field';
import { Columns } from '@/components/layout';
import { ProductField } from '@/screens/pickers/product-field';
import { useProduct } from '@/services/products';

interface RowsSectionProps {
  name: string;
  title: string;
  addLabel: string;
  blank: object;
  renderRow: (path: string) => ReactNode;
  children?: ReactNode;
}

function RowsSection({ name, title, addLabel, blank, renderRow, children }: RowsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <Section title={title}>
      {fields.map((row, index) => (
        <Inset key={row.id}>
          {renderRow(`${name}.${index}`)}
          <Button small kind="quiet" icon="close" label={t('common.remove')} onPress={() => remove(index)} />
        </Inset>
      ))}
      {fields.length > 0 && children}
      <Button kind="soft" icon="add" label={addLabel} onPress={() => append(blank)} />
    </Section>
  );
}

function TestParamRow({ path }: { path: string }): ReactElement {
  const { t } = useTranslation();
  const measured = useWatch({ name: `${path}.kind` }) === 'number';
  return (
    <>
      <TextField name={`${path}.name`} label={t('tests.parameter')} />
      <ChoiceField
        name={`${path}.kind`}
        label={t('products.paramKind')}
        options={PARAM_KINDS.map((value) => ({ value, label: t(`products.paramKinds.${value}`) }))}
      />
      {measured && (
        <Columns minWidth={130}>
          <NumberField
            name={`${path}.min`}
            label={t('products.min')}
            places={READING_PLACES}
            signed
            optional
          />
          <NumberField
            name={`${path}.max`}
            label={t('products.max')}
            places={READING_PLACES}
            signed
            optional
          />
          <TextField name={`${path}.unit`} label={t('products.paramUnit')} autoCapitalize="none" optional />
        </Columns>
      )}
      <SwitchField name={`${path}.optional`} label={t('products.mayBeSkipped')} />
    </>
  );
}

export function TestParamsSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsSection
      name="testParams"
      title={t('products.testParams')}
      addLabel={t('products.addTestParam')}
      blank={{ name: '', unit: '', min: null, max: null, kind: 'number', optional: false }}
      renderRow={(path) => <TestParamRow path={path} />}
    />
  );
}

export function SpecParamsSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsSection
      name="specParams"
      title={t('products.specParams')}
      addLabel={t('products.addSpecParam')}
      blank={{ name: '', value: '' }}
      renderRow={(path) => (
        <Columns minWidth={130}>
          <TextField name={`${path}.name`} label={t('products.specName')} />
          <TextField name={`${path}.value`} label={t('products.specValue')} />
        </Columns>
      )}
    />
  );
}

function MaterialRow({ path }: { path: string }): ReactElement {
  const { t } = useTranslation();
  const material = useProduct(useWatch({ name: `${path}.productId` }) ?? undefined).data;
  return (
    <>
      <ProductField name={`${path}.productId`} label={t('products.material')} />
      <NumberField name={`${path}.quantity`} label={t('common.quantity')} unit={material?.unit} />
    </>
  );
}

export function RecipeSection(): ReactElement {
  const { t } = useTranslation();
  const unit: string = useWatch({ name: 'unit' });
  return (
    <RowsSection
      name="recipe.materials"
      title={t('products.recipe')}
      addLabel={t('products.addMaterial')}
      blank={{ productId: null, quantity: null }}
      renderRow={(path) => <MaterialRow path={path} />}
    >
      <NumberField name="recipe.per" label={t('products.recipeMakes')} unit={unit} />
    </RowsSection>
  );
}
