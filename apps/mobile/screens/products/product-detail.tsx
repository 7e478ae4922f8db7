import { formatQuantity } from '@factory-ops/domain/common/decimal';
import type { Product } from '@factory-ops/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ask } from '@/components/ask';
import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Fact } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/screen';
import { Loaded } from '@/components/states';
import { useAction } from '@/hooks/use-action';
import { useCan } from '@/hooks/use-membership';
import { go } from '@/navigation/go';
import type { DetailPaneProps } from '@/navigation/list-and-detail';
import { limitsText } from '@/screens/tests/reading-texts';
import { deleteProduct, setProductArchived, useProduct } from '@/services/products';

import { ProductTypePill } from './product-type-pill';

function ProductActions({ product, onDeleted }: { product: Product; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const archiving = useAction((writeId) => setProductArchived(product, !product.archived, writeId));
  const deleting = useAction((writeId) => deleteProduct(product.id, writeId).then(onDeleted));
  const question = {
    title: t('products.deleteTitle', { name: product.name }),
    message: t('products.deleteMessage'),
    confirm: t('common.delete'),
    danger: true,
  };
  return (
    <Row wrap>
      <Button
        grow
        kind="soft"
        label={t(product.archived ? 'common.restore' : 'common.archive')}
        busy={archiving.busy}
        onPress={archiving.run}
      />
      <Button
        grow
        kind="danger"
        label={t('common.delete')}
        busy={deleting.busy}
        onPress={async () => (await ask(question)) && deleting.run()}
      />
    </Row>
  );
}

export function ProductDetail({ id, onClose }: DetailPaneProps): ReactElement {
  const { t } = useTranslation();
  const reading = useProduct(id);
  const mayManage = useCan('products.manage');
  const mayTest = useCan('tests.record');
  return (
    <Screen
      title={t('products.one')}
      action={mayManage && { label: t('common.edit'), onPress: () => go('ProductForm', { id }) }}
    >
      <Loaded reading={reading}>
        {(product) => (
          <ScrollBody onRefresh={reading.refresh}>
            <Section
              title={product.name}
              action={
                product.archived ? (
                  <Pill label={t('common.archived')} />
                ) : (
                  <ProductTypePill type={product.type} />
                )
              }
            >
              <Fact label={t('products.code')} value={product.code} />
              <Fact label={t('products.category')} value={product.category} />
              <Fact label={t('pickers.unit')} value={product.unit} />
              <Fact label={t('products.description')} value={product.description} />
            </Section>
            {product.testParams.length > 0 && (
              <Section title={t('products.testParams')}>
                {product.testParams.map((param) => (
                  <Fact key={param.name} label={param.name} value={limitsText(t, param)} />
                ))}
                {mayTest && !product.archived && (
                  <Button
                    kind="soft"
                    icon="science"
                    label={t('tests.record')}
                    onPress={() => go('TestForm', { productId: id })}
                  />
                )}
              </Section>
            )}
            {product.specParams.length > 0 && (
              <Section title={t('products.specParams')}>
                {product.specParams.map(({ name, value }) => (
                  <Fact key={name} label={name} value={value || '—'} />
                ))}
              </Section>
            )}
            {product.recipe && (
              <Section
                title={t('products.recipe')}
                hint={t('products.recipeFor', { quantity: formatQuantity(product.recipe.per, product.unit) })}
              >
                {product.recipe.materials.map(({ productId, productName, quantity, unit }) => (
                  <Fact key={productId} label={productName} value={formatQuantity(quantity, unit)} />
                ))}
              </Section>
            )}
            {mayManage && <ProductActions product={product} onDeleted={onClose} />}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
