import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACE, TYPE } from '@/constants/sizes';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: useColors().tones[tone].tint }]}>
      {icon && <Icon name={icon} color={tone} size={TYPE.body.fontSize} />}
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md - 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
