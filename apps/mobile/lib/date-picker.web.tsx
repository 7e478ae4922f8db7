import { type CSSProperties, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from './date-picker';

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};
const FOCUS_RING = { outlineStyle: 'solid', outlineWidth: 2 } as const;

/** The browser's own date input lies unseen over the field, which spells the date our way. */
export function DatePicker({
  label,
  value,
  onChange,
  earliest,
  latest,
  disabled,
  children,
}: DatePickerProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={focused && FOCUS_RING}>
      {children}
      <input
        type="date"
        aria-label={label}
        style={COVER}
        value={value ?? ''}
        min={earliest}
        max={latest}
        disabled={disabled}
        onFocus={({ target }) => setFocused(target.matches(':focus-visible'))}
        onBlur={() => setFocused(false)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </View>
  );
}
