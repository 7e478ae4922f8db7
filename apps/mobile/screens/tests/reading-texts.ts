import { formatNumber, formatQuantity } from '@factory-ops/domain/common/decimal';
import { OK } from '@factory-ops/domain/tests/judging';
import type { Reading, UntestedParam } from '@factory-ops/domain/tests/schemas';
import type { TFunction } from 'i18next';

export function limitsText(t: TFunction, { kind, min, max, unit }: Omit<UntestedParam, 'param'>): string {
  const inUnit = (value: number): string => formatQuantity(value, unit).trim();
  if (kind === 'check') return t('tests.ok');
  if (min !== null && max !== null) return t('tests.between', { min: formatNumber(min), max: inUnit(max) });
  if (min !== null) return t('tests.atLeast', { min: inUnit(min) });
  return max === null ? t('tests.noLimits') : t('tests.atMost', { max: inUnit(max) });
}

export function readingText(t: TFunction, { kind, value, unit }: Reading): string {
  if (kind === 'check') return t(value === OK ? 'tests.ok' : 'tests.notOk');
  return formatQuantity(value, unit).trim();
}
