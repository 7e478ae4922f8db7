import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/sizes';
import { themedStyles, useColors } from '@/hooks/use-theme';

import { Stack } from './layout';
import { Text } from './text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shown after the label, as "optional" is. */
  aside?: string;
}

/** A control with its label above, and its hint or error below. */
export function Labelled({
  label,
  hint,
  error,
  aside,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label">
        {label}
        {aside ? <Text variant="meta">{` · ${aside}`}</Text> : null}
      </Text>
      {children}
      {error ? (
        <Text variant="label" color="bad" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta">{hint}</Text>
      ) : null}
    </Stack>
  );
}

/** The outline that inputs, pickers and dates share. */
export function InputBox({
  invalid,
  focused,
  children,
}: {
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>{children}</View>;
}

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <InputBox invalid={invalid} focused={focused}>
      {leading}
      <TextInput
        {...rest}
        aria-label={label}
        placeholderTextColor={useColors().placeholder}
        style={[styles.text, rest.multiline && styles.lines]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.tones.bad.text, outlineColor: colors.tones.bad.text },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.md,
    paddingHorizontal: 0,
    fontSize: TYPE.strong.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: SIZE.control * 1.75, textAlignVertical: 'top' },
}));
