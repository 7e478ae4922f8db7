import type { CodeSent } from '@factory-ops/domain/auth/schemas';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Input, Labelled } from '@/components/input';
import { requestCode } from '@/services/auth';
import { exchange } from '@/services/request';
import { useStored } from '@/store/store';

import { useAttempt } from './use-attempt';

export interface SentCode extends CodeSent {
  contact: string;
  resendAt: number;
}

export async function sendCodeTo(contact: string): Promise<SentCode> {
  if (!contact) throw new Refusal('email_or_phone');
  const sent = await requestCode(contact);
  return { ...sent, contact, resendAt: Date.now() + sent.resendAfterSeconds * 1000 };
}

/** What this server can send a code to. Until it says, both are offered. */
function useOfferedContact(): 'email' | 'phone' | 'either' {
  const server = useStored((state) => state.session.server);
  const [options, setOptions] = useState({ email: true, phone: true });
  useEffect(() => {
    exchange<typeof options>(server, { path: '/auth/options' }).then(setOptions, () => undefined);
  }, [server]);
  return options.email === options.phone ? 'either' : options.email ? 'email' : 'phone';
}

interface ContactStepProps {
  typed: string;
  onType: (typed: string) => void;
  onSent: (sent: SentCode) => void;
}

export function ContactStep({ typed, onType, onSent }: ContactStepProps): ReactElement {
  const { t } = useTranslation();
  const { run, busy, error } = useAttempt();
  const offered = useOfferedContact();
  const label = t(`signIn.contact.${offered}`);
  const send = (): Promise<void> => run(() => sendCodeTo(typed.trim()).then(onSent));
  return (
    <Section title={t('signIn.title')}>
      <Labelled label={label} hint={t('signIn.contactHint')} error={error}>
        <Input
          label={label}
          value={typed}
          onChangeText={onType}
          onSubmitEditing={send}
          invalid={!!error}
          inputMode={offered === 'phone' ? 'tel' : 'email'}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          returnKeyType="send"
        />
      </Labelled>
      <Button label={t('signIn.sendCode')} busy={busy} onPress={send} />
    </Section>
  );
}
