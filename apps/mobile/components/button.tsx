import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { type Ink, Text, useInk } from './text';
import { Touchable } from './touchable';

const INKS = { primary: 'onLink', soft: 'link', quiet: 'link', danger: 'bad' } as const satisfies Record<
  string,
  Ink
>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof INKS;
  icon?: IconName;
  /** A compact pill, as on a record's card. Its target stays full size. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const ink = useInk(INKS[kind]);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={grow ? styles.grow : styles.shrink}
    >
      <View style={[styles.face, styles[kind], small && styles.small]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          icon && <Icon name={icon} color={INKS[kind]} size={small ? SIZE.iconSmall : SIZE.icon} />
        )}
        <Text variant={small ? 'label' : 'strong'} color={INKS[kind]} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  color?: Ink;
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, color, disabled }: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={useStyles().centred}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: 'center' },
  face: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  small: { minHeight: 38, gap: SPACE.xs, paddingHorizontal: SPACE.md + 2, borderRadius: RADIUS.pill },
  primary: { backgroundColor: colors.link },
  soft: { backgroundColor: colors.accentSoft },
  quiet: { paddingHorizontal: SPACE.sm },
  danger: { backgroundColor: colors.tones.bad.tint },
}));
