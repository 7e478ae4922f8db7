import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZE } from '@/constants/sizes';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Needed where the content has no text of its own. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: a role, a thumb-sized target, and a sign of being pressed. */
export function Touchable({
  label,
  style,
  role = 'button',
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
