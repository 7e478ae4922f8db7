import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeProblem } from '@/locales/i18n';

import { Button } from '../button';
import { Notice } from '../notice';
import { Text } from '../text';
import type { RecordForm } from './form-context';

function firstMessageIn(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(firstMessageIn).find(Boolean);
}

/** Says beside the button why the form was not saved, since the field at fault may be out of view. */
export function FormStatus<Values extends FieldValues>({
  form,
}: {
  form: RecordForm<Values>;
}): ReactElement | null {
  const { t } = useTranslation();
  const fieldMessage = firstMessageIn(useFormState({ control: form.fields.control }).errors);
  if (form.failure) {
    return (
      <Notice tone="bad" message={describeProblem(form.failure)}>
        {form.locked && (
          <Text variant="meta" color="bad">
            {t('common.notConfirmed')}
          </Text>
        )}
      </Notice>
    );
  }
  return fieldMessage ? <Notice tone="bad" message={`${t('common.checkFields')}: ${fieldMessage}`} /> : null;
}

export interface SubmitProps<Values extends FieldValues> {
  form: RecordForm<Values>;
  /** "Save" by default. */
  submitLabel?: string;
  danger?: boolean;
}

export function SubmitButton<Values extends FieldValues>({
  form,
  submitLabel,
  danger,
}: SubmitProps<Values>): ReactElement {
  const { t } = useTranslation();
  const label = form.locked ? t('common.retry') : (submitLabel ?? t('common.save'));
  return (
    <Button kind={danger ? 'danger' : 'primary'} label={label} busy={form.saving} onPress={form.submit} />
  );
}
