import { limits, type StockLevel } from '@factory-ops/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/form-dialog';
import { NumberField } from '@/components/form/number-field';
import { useRecordForm } from '@/hooks/use-record-form';
import { setLimits } from '@/services/stock';

export function LimitsDialog({ level, onClose }: { level: StockLevel; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: limits,
    defaultValues: { min: level.min, max: level.max },
    send: (body, writeId) => setLimits(level.id, body, writeId),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('stock.editLimits')} onClose={onClose}>
      <NumberField name="min" label={t('stock.min')} unit={level.unit} autoFocus />
      <NumberField name="max" label={t('stock.max')} unit={level.unit} optional />
    </FormDialog>
  );
}
