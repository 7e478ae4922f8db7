import { PRODUCT_TYPES } from '@factory-ops/domain/products/rules';
import { type Product, productFields } from '@factory-ops/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/card';
import { ChoiceField, TextField } from '@/components/form/fields';
import { ForRecord } from '@/components/form/for-record';
import { FormScreen } from '@/components/form/form-screen';
import { Columns } from '@/components/layout';
import { showMessage } from '@/components/toast';
import { useRecordForm } from '@/hooks/use-record-form';
import { goBack, useParams } from '@/navigation/go';
import { PRODUCTS, useProduct } from '@/services/products';
import { useSaveRecord } from '@/services/writes';

import { RecipeSection, SpecParamsSection, TestParamsSection } from './row-sections';

const BLANK = {
  name: '',
  code: '',
  description: '',
  type: 'finished',
  category: '',
  unit: '',
  testParams: [],
  specParams: [],
};

function ProductForm({ title, product }: { title: string; product?: Product }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: productFields,
    defaultValues: { ...(product ?? BLANK), recipe: product?.recipe ?? { per: 1, materials: [] } },
    prepare: (values) => ({ ...values, recipe: values.recipe.materials.length > 0 ? values.recipe : null }),
    send: useSaveRecord(PRODUCTS, product),
    onSaved: () => {
      showMessage(t('common.saved'));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={title}>
      <Section title={t('products.one')}>
        <TextField name="name" label={t('common.name')} />
        <ChoiceField
          name="type"
          label={t('pickers.productType')}
          options={PRODUCT_TYPES.map((value) => ({ value, label: t(`pickers.productTypes.${value}`) }))}
        />
        <Columns minWidth={130}>
          <TextField name="unit" label={t('pickers.unit')} autoCapitalize="none" />
          <TextField name="code" label={t('products.code')} optional autoCorrect={false} />
          <TextField name="category" label={t('products.category')} optional />
        </Columns>
        <TextField name="description" label={t('products.description')} optional multiline />
      </Section>
      <TestParamsSection />
      <SpecParamsSection />
      <RecipeSection />
    </FormScreen>
  );
}

export default function ProductFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'ProductForm'>();
  const title = t(id ? 'products.editTitle' : 'products.newTitle');
  return (
    <ForRecord title={title} id={id} reading={useProduct(id)}>
      {(product) => <ProductForm title={title} product={product} />}
    </ForRecord>
  );
}
