import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { QuestionDialog } from '../ask';
import { Dialog } from '../dialog';
import { discardQuestion } from './discard-question';
import { FormScope } from './form-context';
import { FormStatus, SubmitButton, type SubmitProps } from './form-status';

interface FormDialogProps<Values extends FieldValues> extends SubmitProps<Values> {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form of one to four fields, such as a reason. Mount it to open it. */
export function FormDialog<Values extends FieldValues>({
  title,
  onClose,
  children,
  ...submit
}: FormDialogProps<Values>): ReactElement {
  const { form } = submit;
  const { isDirty } = useFormState({ control: form.fields.control });
  const [asking, setAsking] = useState(false);
  return (
    <FormScope form={form}>
      <Dialog
        title={title}
        onClose={() => (isDirty ? setAsking(true) : onClose())}
        footer={
          <>
            <FormStatus form={form} />
            <SubmitButton {...submit} />
          </>
        }
      >
        {children}
        {/* Not `ask`: iOS shows a second modal only from within the first. */}
        {asking && (
          <QuestionDialog
            {...discardQuestion()}
            answer={(agreed) => (agreed ? onClose() : setAsking(false))}
          />
        )}
      </Dialog>
    </FormScope>
  );
}
