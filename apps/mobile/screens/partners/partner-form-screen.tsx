import { PARTNER_TYPES } from '@factory-ops/domain/partners/rules';
import { type Partner, partnerFields } from '@factory-ops/domain/partners/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/card';
import { ChoiceField, TextField } from '@/components/form/fields';
import { ForRecord } from '@/components/form/for-record';
import { FormScreen } from '@/components/form/form-screen';
import { Columns } from '@/components/layout';
import { showMessage } from '@/components/toast';
import { useRecordForm } from '@/hooks/use-record-form';
import { goBack, useParams } from '@/navigation/go';
import { PARTNERS, usePartner } from '@/services/partners';
import { useSaveRecord } from '@/services/writes';

const BLANK = { name: '', type: 'customer', contact: '', phone: '', gstin: '', address: '' };

function PartnerForm({ title, partner }: { title: string; partner?: Partner }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: partnerFields,
    defaultValues: { ...(partner ?? BLANK), materials: partner?.materials.join(', ') ?? '' },
    prepare: (values) => ({
      ...values,
      materials: values.materials.split(/[,\n]/).filter((material) => material.trim()),
    }),
    send: useSaveRecord(PARTNERS, partner),
    onSaved: () => {
      showMessage(t('common.saved'));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={title}>
      <Columns>
        <Section title={t('partners.who')}>
          <TextField name="name" label={t('common.name')} autoCapitalize="words" />
          <ChoiceField
            name="type"
            label={t('partners.type')}
            options={PARTNER_TYPES.map((value) => ({ value, label: t(`partners.types.${value}`) }))}
          />
          <TextField
            name="gstin"
            label={t('partners.gstin')}
            optional
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            name="materials"
            label={t('partners.materials')}
            hint={t('partners.materialsHint')}
            optional
          />
        </Section>
        <Section title={t('partners.reach')}>
          <TextField name="contact" label={t('partners.contact')} optional autoCapitalize="words" />
          <TextField name="phone" label={t('partners.phone')} optional inputMode="tel" />
          <TextField name="address" label={t('partners.address')} optional multiline />
        </Section>
      </Columns>
    </FormScreen>
  );
}

export default function PartnerFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'PartnerForm'>();
  const title = t(id ? 'partners.editTitle' : 'partners.newTitle');
  return (
    <ForRecord title={title} id={id} reading={usePartner(id)}>
      {(partner) => <PartnerForm title={title} partner={partner} />}
    </ForRecord>
  );
}
