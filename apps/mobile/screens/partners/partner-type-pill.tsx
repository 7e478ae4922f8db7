import type { PartnerType } from '@factory-ops/domain/partners/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/pill';

const TONES = { customer: 'info', supplier: 'good', both: 'warning' } as const;

export function PartnerTypePill({ type }: { type: PartnerType }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`partners.types.${type}`)} tone={TONES[type]} />;
}
