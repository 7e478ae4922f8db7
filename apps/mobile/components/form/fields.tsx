import type { Day } from '@factory-ops/domain/common/days';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Chips, type Option, Segmented } from '../choices';
import { DateInput } from '../date-input';
import { Input, Labelled } from '../input';
import { SwitchRow } from '../switch-row';
import { type FieldProps, useField } from './form-context';

const MOST_SEGMENTS = 3;

type TypingProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'returnKeyType'
  | 'onSubmitEditing'
>;

export function TextField({
  name,
  label,
  hint,
  optional,
  disabled,
  ...typing
}: FieldProps & TypingProps): ReactElement {
  const field = useField<string | null | undefined>({ name, label, hint, optional, disabled });
  const { attach } = field;
  return (
    <Labelled {...field.labelled}>
      <Input
        {...typing}
        ref={attach}
        label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        readOnly={field.disabled}
        invalid={!!field.labelled.error}
      />
    </Labelled>
  );
}

/** Segments for up to three options, chips for more. */
export function ChoiceField<Value>({
  options,
  ...props
}: FieldProps & { options: readonly Option<Value>[] }): ReactElement {
  const { value, onChange, disabled, labelled } = useField<Value>(props);
  const choice = { label: props.label, options, value, onChange, disabled };
  return (
    <Labelled {...labelled}>
      {options.length <= MOST_SEGMENTS ? <Segmented {...choice} /> : <Chips wrap {...choice} />}
    </Labelled>
  );
}

export function DateField({
  earliest,
  latest,
  ...props
}: FieldProps & { earliest?: Day; latest?: Day }): ReactElement {
  const { value, onChange, disabled, labelled } = useField<Day | null>(props);
  return (
    <DateInput
      {...labelled}
      value={value}
      onChange={onChange}
      disabled={disabled}
      earliest={earliest}
      latest={latest}
    />
  );
}

export function SwitchField(props: FieldProps): ReactElement {
  const { value, onChange, disabled } = useField<boolean | undefined>(props);
  return (
    <SwitchRow
      label={props.label}
      hint={props.hint}
      value={value ?? false}
      onChange={onChange}
      disabled={disabled}
    />
  );
}
