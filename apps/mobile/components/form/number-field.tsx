import { QUANTITY_PLACES } from '@factory-ops/domain/common/decimal';
import { paiseToRupees, RUPEE_PLACES, rupeesToPaise } from '@factory-ops/domain/common/money';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { Input, Labelled } from '../input';
import { Text } from '../text';
import { type FieldProps, useField } from './form-context';
import { isUnreadNumber, type NumberValue, readNumber } from './number-value';

interface NumberFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      'placeholder' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'
    > {
  /** Decimal places; a quantity's by default. */
  places?: number;
  unit?: string;
  /** Rupees are typed, and the value is paise. */
  money?: boolean;
  /** Opens a keyboard that has a minus sign. */
  signed?: boolean;
  trailing?: ReactNode;
}

const RUPEE_SIGN = '₹';
// Android's numeric pad has a minus sign; the iPhone's decimal pad has none.
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

/** Its value is a NumberValue: the form sees a number as soon as the text is one. */
export function NumberField({
  name,
  label,
  hint,
  optional,
  disabled,
  places = QUANTITY_PLACES,
  unit,
  money,
  signed,
  trailing,
  ...typing
}: NumberFieldProps): ReactElement {
  const field = useField<NumberValue | undefined>({ name, label, hint, optional, disabled });
  const { attach, value = null } = field;
  const [typed, setTyped] = useState('');

  const valueOf = (text: string): NumberValue => {
    const read = readNumber(text, money ? RUPEE_PLACES : places);
    return money && typeof read === 'number' ? rupeesToPaise(read) : read;
  };
  // The person's own spelling stays ("1,200.50") until something else sets another value.
  const shown = isUnreadNumber(value)
    ? value.typed
    : valueOf(typed) === value
      ? typed
      : value === null
        ? ''
        : String(money ? paiseToRupees(value) : value);

  return (
    <Labelled {...field.labelled}>
      <Input
        {...typing}
        ref={attach}
        label={label}
        value={shown}
        selectTextOnFocus
        keyboardType={signed ? SIGNED_KEYBOARD : 'decimal-pad'}
        readOnly={field.disabled}
        invalid={!!field.labelled.error}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(valueOf(text));
        }}
        leading={money && <Text color="secondary">{RUPEE_SIGN}</Text>}
        trailing={
          <>
            {unit ? <Text color="secondary">{unit}</Text> : null}
            {trailing}
          </>
        }
      />
    </Labelled>
  );
}
