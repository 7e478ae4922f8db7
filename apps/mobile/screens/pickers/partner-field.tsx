import type { PartnerType } from '@factory-ops/domain/partners/rules';
import { newPartner, type Partner } from '@factory-ops/domain/partners/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/form-dialog';
import { useCan } from '@/hooks/use-membership';
import { useRecordForm } from '@/hooks/use-record-form';
import { PARTNERS } from '@/services/partners';
import { useSaveRecord } from '@/services/writes';

import { PickerField, type PickerFieldProps } from './picker-field';
import type { QuickAddProps } from './record-picker';
import { partnerSource } from './sources';

function QuickAddPartner({
  name,
  type,
  onAdded,
  onClose,
}: QuickAddProps<Partner> & { type: PartnerType }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: newPartner,
    defaultValues: { name, type, phone: '' },
    send: useSaveRecord<Partner>(PARTNERS),
    onSaved: onAdded,
  });
  return (
    <FormDialog form={form} title={t('partners.newTitle')} submitLabel={t('common.add')} onClose={onClose}>
      <TextField name="name" label={t('common.name')} autoFocus autoCapitalize="words" />
      <TextField name="phone" label={t('partners.phone')} optional inputMode="tel" />
    </FormDialog>
  );
}

type PartnerFieldProps = Omit<PickerFieldProps<Partner>, 'source' | 'label'> & {
  type?: 'customer' | 'supplier';
  label?: string;
};

/** An admin can add the partner in place. */
export function PartnerField({ type, label, ...field }: PartnerFieldProps): ReactElement {
  const { t } = useTranslation();
  const renderQuickAdd = (props: QuickAddProps<Partner>): ReactElement => (
    <QuickAddPartner {...props} type={type ?? 'both'} />
  );
  const source = { ...partnerSource(type), ...(useCan('partners.manage') && { renderQuickAdd }) };
  return <PickerField {...field} label={label ?? t(`pickers.partner.${type ?? 'both'}`)} source={source} />;
}
