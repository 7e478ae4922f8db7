import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from '@/constants/colors';
import { TYPE } from '@/constants/sizes';
import { useColors } from '@/hooks/use-theme';

export type Ink = Exclude<keyof Colors, 'tones'> | Tone;

export function useInk(ink: Ink): string {
  const colors = useColors();
  return ink in colors.tones ? colors.tones[ink as Tone].text : colors[ink as Exclude<Ink, Tone>];
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: Ink;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  grow?: boolean;
}

export function Text({ variant = 'body', color, align, grow, style, ...rest }: TextProps): ReactElement {
  const ink = useInk(color ?? (variant === 'meta' || variant === 'label' ? 'secondary' : 'text'));
  return (
    <NativeText
      {...rest}
      style={[styles[variant], grow ? styles.grow : styles.shrink, { color: ink, textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, grow: { flex: 1 }, shrink: { flexShrink: 1 } });
