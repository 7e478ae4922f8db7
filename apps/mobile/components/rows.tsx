import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';

import { Icon, IconBadge, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** A label and its value. With no value it shows nothing. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactElement | null {
  if (!value) return null;
  return (
    <Row align="flex-start" gap="md">
      <Text color="secondary" style={styles.factLabel}>
        {label}
      </Text>
      <Text grow align="right" selectable>
        {value}
      </Text>
    </Row>
  );
}

interface ItemRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** At the right: a Pill or a figure. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One entry of a short list inside a section. */
export function ItemRow({ title, subtitle, icon, tone, trailing, onPress }: ItemRowProps): ReactElement {
  const content = (
    <Row gap="md">
      {icon && <IconBadge name={icon} tone={tone} />}
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </Stack>
      {trailing}
      {onPress && <Icon name="chevron-right" />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.item}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.item}>{content}</View>
  );
}

const styles = StyleSheet.create({ factLabel: { maxWidth: '45%' }, item: { paddingVertical: SPACE.xs } });
