import { type Company, newCompany } from '@factory-ops/domain/company/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { TextField } from '@/components/form/fields';
import { FormScope } from '@/components/form/form-context';
import { FormStatus, SubmitButton } from '@/components/form/form-status';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { showMessage } from '@/components/toast';
import { useAction } from '@/hooks/use-action';
import { useRecordForm } from '@/hooks/use-record-form';
import { newId } from '@/lib/new-id';
import { signOut } from '@/services/auth';
import { identify } from '@/services/session-request';
import { post } from '@/services/writes';
import { store, useStored } from '@/store/store';

import { WelcomeFrame } from './welcome-frame';

export default function CreateCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useStored((state) => state.session.me);
  const [siteId] = useState(newId);
  const form = useRecordForm({
    schema: newCompany,
    defaultValues: { ownerName: '', name: '', gstin: '', site: { id: siteId, name: '' } },
    send: (body) => post<Company>('/companies', body).then(() => store.dispatch(identify())),
  });
  const checking = useAction(async () => {
    await store.dispatch(identify());
    if (!store.getState().session.companyId) showMessage(t('signIn.company.noInvite'), 'info');
  });

  return (
    <WelcomeFrame title={t('signIn.company.title')} tagline={t('signIn.company.tagline')}>
      <FormScope form={form}>
        <Section>
          <TextField name="name" label={t('signIn.company.name')} autoFocus autoCapitalize="words" />
          <TextField
            name="gstin"
            label={t('signIn.company.gstin')}
            optional
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            name="site.name"
            label={t('signIn.company.site')}
            hint={t('signIn.company.siteHint')}
            autoCapitalize="words"
          />
          {!me?.name && (
            <TextField
              name="ownerName"
              label={t('signIn.company.ownerName')}
              optional
              autoCapitalize="words"
              autoComplete="name"
            />
          )}
          <FormStatus form={form} />
          <SubmitButton form={form} submitLabel={t('signIn.company.submit')} />
        </Section>
      </FormScope>
      <Text color="secondary" align="center">
        {t('signIn.company.joining', { contact: me?.email ?? me?.phone })}
      </Text>
      <Row wrap justify="center">
        <Button
          kind="quiet"
          label={t('signIn.company.checkInvites')}
          busy={checking.busy}
          onPress={checking.run}
        />
        <Button kind="quiet" label={t('common.signOut')} onPress={signOut} />
      </Row>
    </WelcomeFrame>
  );
}
