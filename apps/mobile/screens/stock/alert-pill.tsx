import type { AlertState } from '@factory-ops/domain/stock/levels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/pill';

const TONES = { low: 'bad', normal: 'good', over: 'warning' } as const;

export function AlertPill({ state }: { state: AlertState }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`stock.states.${state}`)} tone={TONES[state]} />;
}
