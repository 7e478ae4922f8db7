import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/sizes';
import { useColors } from '@/hooks/use-theme';

import { type Ink, useInk } from './text';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: Ink;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. Its box is fixed, so nothing shifts when the font arrives. */
export function Icon({ name, color = 'secondary', size = SIZE.icon }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={useInk(color)} />
    </View>
  );
}

/** An icon on a tinted square. */
export function IconBadge({
  name,
  tone = 'info',
  size,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View
      style={{
        padding: SPACE.md - 1,
        borderRadius: RADIUS.control,
        backgroundColor: useColors().tones[tone].tint,
      }}
    >
      <Icon name={name} color={tone} size={size} />
    </View>
  );
}
