import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Dialog } from './dialog';
import { Row } from './layout';
import { Text } from './text';

export interface Question {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

type Asked = Question & { answer: (agreed: boolean) => void };

let present: ((question: Asked) => void) | undefined;

/** A yes-or-no question. `Alert.alert` does nothing in a browser. */
export function ask(question: Question): Promise<boolean> {
  return new Promise((answer) => present?.({ ...question, answer }));
}

export function QuestionDialog({ title, message, confirm, cancel, danger, answer }: Asked): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      {message ? <Text color="secondary">{message}</Text> : null}
      <Row wrap>
        <Button grow kind="soft" label={cancel ?? t('common.cancel')} onPress={() => answer(false)} />
        <Button grow kind={danger ? 'danger' : 'primary'} label={confirm} onPress={() => answer(true)} />
      </Row>
    </Dialog>
  );
}

export function QuestionHost(): ReactElement | undefined {
  const [asked, setAsked] = useState<Asked>();
  useEffect(() => {
    present = setAsked;
  }, []);
  return (
    asked && (
      <QuestionDialog
        {...asked}
        answer={(agreed) => {
          setAsked(undefined);
          asked.answer(agreed);
        }}
      />
    )
  );
}
