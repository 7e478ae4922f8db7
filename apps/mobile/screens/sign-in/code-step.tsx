import { CODE_DIGITS } from '@factory-ops/domain/auth/rules';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Input, Labelled } from '@/components/input';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { signIn } from '@/services/auth';

import { sendCodeTo, type SentCode } from './contact-step';
import { useAttempt } from './use-attempt';

function ResendButton({ resendAt, onPress }: { resendAt: number; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.ceil((resendAt - now) / 1000);
  return (
    <Button
      kind="quiet"
      disabled={seconds > 0}
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      onPress={onPress}
    />
  );
}

interface CodeStepProps {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onChangeContact: () => void;
}

export function CodeStep({ sent, onResent, onChangeContact }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { contact } = sent;
  const [code, setCode] = useState('');
  const { run, busy, error } = useAttempt();
  const verify = (entered: string): Promise<void> => run(() => signIn({ contact, code: entered }));

  function type(text: string): void {
    const digits = text.replace(/\s/g, '');
    setCode(digits);
    if (digits.length === CODE_DIGITS) void verify(digits);
  }

  return (
    <Section title={t('signIn.codeTitle')}>
      <Notice
        message={t(sent.deliveredBy === 'console' ? 'signIn.seeConsole' : 'signIn.sentTo', { contact })}
      />
      <Labelled label={t('signIn.code')} error={error}>
        <Input
          label={t('signIn.code')}
          value={code}
          onChangeText={type}
          onSubmitEditing={() => verify(code)}
          invalid={!!error}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      </Labelled>
      <Button label={t('signIn.submit')} busy={busy} onPress={() => verify(code)} />
      <Row justify="space-between">
        <Button kind="quiet" icon="arrow-back" label={t('signIn.changeContact')} onPress={onChangeContact} />
        <ResendButton
          key={sent.resendAt}
          resendAt={sent.resendAt}
          onPress={() => run(() => sendCodeTo(contact).then(onResent))}
        />
      </Row>
    </Section>
  );
}
