import { READING_PLACES } from '@factory-ops/domain/common/decimal';
import type { TestParam } from '@factory-ops/domain/products/schemas';
import { judge, NOT_OK, OK, passes } from '@factory-ops/domain/tests/judging';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-field';
import { numberIn, type NumberValue } from '@/components/form/number-value';
import { Text } from '@/components/text';

import { limitsText } from './reading-texts';
import { ResultPill } from './result-pill';

export interface ReadingValues {
  param: string;
  value: NumberValue;
}

/** Judged as it is typed. */
export function ReadingField({ param, index }: { param: TestParam; index: number }): ReactElement {
  const { t } = useTranslation();
  const field = { name: `readings.${index}.value`, label: param.name, optional: param.optional };
  const value = numberIn(useWatch({ name: field.name }));
  if (param.kind === 'check') {
    const options = [
      { value: OK, label: t('tests.ok') },
      { value: NOT_OK, label: t('tests.notOk') },
      ...(param.optional ? [{ value: null, label: t('tests.notTested') }] : []),
    ];
    return <ChoiceField<number | null> {...field} options={options} />;
  }
  return (
    <NumberField
      {...field}
      hint={limitsText(t, param)}
      unit={param.unit}
      places={READING_PLACES}
      signed={param.min === null || param.min < 0}
      trailing={value !== undefined && <ResultPill pass={passes(value, param)} />}
    />
  );
}

/** Shows once every required reading is in. */
export function LiveVerdict({ params }: { params: readonly TestParam[] }): ReactElement | null {
  const { t } = useTranslation();
  const readings: ReadingValues[] = useWatch({ name: 'readings' });
  const { verdict } = judge(
    params,
    readings.map(({ param, value }) => ({ param, value: numberIn(value) })),
  );
  if (!verdict) return null;
  return (
    <Text variant="strong" color={verdict.overallPass ? 'good' : 'bad'}>
      {t(verdict.overallPass ? 'tests.overallPass' : 'tests.overallFail')}
    </Text>
  );
}
