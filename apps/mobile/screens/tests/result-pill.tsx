import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/pill';

export function ResultPill({ pass, voided }: { pass: boolean; voided?: boolean }): ReactElement {
  const { t } = useTranslation();
  if (voided) return <Pill label={t('tests.void')} />;
  return <Pill label={t(pass ? 'tests.pass' : 'tests.fail')} tone={pass ? 'good' : 'bad'} />;
}
