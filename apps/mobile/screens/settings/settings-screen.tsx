import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Screen, ScrollBody } from '@/components/screen';
import { LanguageChoice } from '@/screens/sign-in/welcome-frame';
import { signOut } from '@/services/auth';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('places.Settings')}>
      <ScrollBody>
        <Section title={t('signIn.language')}>
          <LanguageChoice />
        </Section>
        <Button kind="danger" icon="logout" label={t('common.signOut')} onPress={signOut} />
      </ScrollBody>
    </Screen>
  );
}
