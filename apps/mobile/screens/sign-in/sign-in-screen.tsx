import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from './code-step';
import { ContactStep, type SentCode } from './contact-step';
import { LanguageChoice, WelcomeFrame } from './welcome-frame';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<SentCode>();
  return (
    <WelcomeFrame title={t('common.appName')} tagline={t('signIn.tagline')}>
      {sent ? (
        <CodeStep sent={sent} onResent={setSent} onChangeContact={() => setSent(undefined)} />
      ) : (
        <ContactStep typed={typed} onType={setTyped} onSent={setSent} />
      )}
      <LanguageChoice />
    </WelcomeFrame>
  );
}
