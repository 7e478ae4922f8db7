import type { ProductType } from '@factory-ops/domain/products/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/pill';

const TONES = { raw: 'warning', semi_finished: 'info', finished: 'good' } as const;

export function ProductTypePill({ type }: { type: ProductType }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`pickers.productTypes.${type}`)} tone={TONES[type]} />;
}
