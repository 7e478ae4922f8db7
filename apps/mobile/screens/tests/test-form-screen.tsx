import type { Product } from '@factory-ops/domain/products/schemas';
import { TEST_KINDS } from '@factory-ops/domain/tests/kinds';
import { newTest } from '@factory-ops/domain/tests/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/card';
import { ChoiceField, TextField } from '@/components/form/fields';
import { ForRecord } from '@/components/form/for-record';
import { FormScreen } from '@/components/form/form-screen';
import { Columns } from '@/components/layout';
import { Notice } from '@/components/notice';
import { useRecordForm } from '@/hooks/use-record-form';
import { goInstead, useParams } from '@/navigation/go';
import { PickerField } from '@/screens/pickers/picker-field';
import { ProductField } from '@/screens/pickers/product-field';
import { orderSource } from '@/screens/pickers/sources';
import { useProduct } from '@/services/products';
import { recordTest, type TestSubject } from '@/services/tests';

import { LiveVerdict, ReadingField, type ReadingValues } from './reading-fields';

function blankReadings(product: Product | null | undefined): ReadingValues[] {
  return product?.testParams.map(({ name }) => ({ param: name, value: null })) ?? [];
}

function TestForm({ subject, given }: { subject: TestSubject; given?: Product }): ReactElement {
  const { t } = useTranslation();
  const [product, setProduct] = useState(given ?? null);
  const params = product?.testParams ?? [];
  const form = useRecordForm({
    schema: newTest,
    defaultValues: {
      kind: subject.kind ?? (given?.type === 'raw' ? 'raw_material' : 'sample'),
      productId: given?.id ?? null,
      orderId: subject.orderId ?? null,
      batchNo: subject.batchNo ?? '',
      note: '',
      readings: blankReadings(given),
    },
    // The partner that the link named holds only for the product and order that it came with.
    prepare: (values) => ({
      ...values,
      partnerId:
        values.productId === subject.productId && values.orderId === (subject.orderId ?? null)
          ? subject.partnerId
          : undefined,
    }),
    send: recordTest,
    onSaved: ({ id }) => goInstead('Test', { id }),
  });

  function changeProduct(picked: Product | null): void {
    if (picked?.id === product?.id) return;
    setProduct(picked);
    form.fields.setValue('readings', blankReadings(picked));
    form.fields.clearErrors('readings');
  }

  return (
    <FormScreen form={form} title={t('tests.record')} summary={<LiveVerdict params={params} />}>
      <Columns>
        <Section title={t('tests.subject')}>
          <ChoiceField
            name="kind"
            label={t('tests.kind')}
            options={TEST_KINDS.map((value) => ({ value, label: t(`tests.kinds.${value}`) }))}
          />
          <ProductField name="productId" onPicked={changeProduct} />
          <TextField
            name="batchNo"
            label={t('tests.batch')}
            optional
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <PickerField name="orderId" label={t('tests.order')} source={orderSource} optional />
        </Section>
        <Section title={t('tests.readings')}>
          {params.length === 0 && <Notice message={t(product ? 'tests.noParams' : 'tests.chooseProduct')} />}
          {params.map((param, index) => (
            <ReadingField key={`${product?.id} ${param.name}`} param={param} index={index} />
          ))}
          <TextField name="note" label={t('common.note')} optional multiline />
        </Section>
      </Columns>
    </FormScreen>
  );
}

export default function TestFormScreen(): ReactElement {
  const { t } = useTranslation();
  const subject = useParams<'TestForm'>();
  return (
    <ForRecord title={t('tests.record')} id={subject.productId} reading={useProduct(subject.productId)}>
      {(product) => <TestForm subject={subject} given={product} />}
    </ForRecord>
  );
}
