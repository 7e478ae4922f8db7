import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { type FieldValues, FormProvider, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/lib/failure';

import type { LabelledProps } from '../input';

/** What `useRecordForm` gives. */
export interface RecordForm<Values extends FieldValues> {
  fields: UseFormReturn<Values>;
  submit: () => Promise<void>;
  saving: boolean;
  failure: Failure | undefined;
  /** The last attempt's outcome is unknown, so nothing may change until it is sent again. */
  locked: boolean;
  isSaved: () => boolean;
  /** Readies a form that stays open for another entry. Until then, a saved form ignores further taps. */
  startAgain: (values?: Values) => void;
}

const LockedContext = createContext(false);

/** FormScreen and FormDialog bring their own. */
export function FormScope<Values extends FieldValues>({
  form,
  children,
}: {
  form: RecordForm<Values>;
  children: ReactNode;
}): ReactElement {
  return (
    <FormProvider {...form.fields}>
      <LockedContext value={form.locked}>{children}</LockedContext>
    </FormProvider>
  );
}

export interface FieldProps {
  /** The path in the form's values, such as `lines.0.quantity`. */
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
  disabled?: boolean;
}

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Lets the form focus the control when it is refused. */
  attach: (control: unknown) => void;
  disabled: boolean;
  labelled: LabelledProps;
}

/** Binds a control to the enclosing form. */
export function useField<Value>({
  name,
  label,
  hint,
  optional,
  disabled = false,
}: FieldProps): BoundField<Value> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value,
    onChange: field.onChange,
    attach: field.ref,
    disabled: use(LockedContext) || disabled,
    labelled: {
      label,
      hint,
      error: fieldState.error?.message,
      aside: optional ? t('common.optional') : undefined,
    },
  };
}
