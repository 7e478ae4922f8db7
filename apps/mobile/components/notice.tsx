import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/sizes';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  good: 'check-circle',
  warning: 'warning-amber',
  bad: 'error-outline',
};

/** A tinted message. Its children, such as the buttons that put it right, stand below. */
export function Notice({
  tone = 'info',
  message,
  children,
}: {
  tone?: Tone;
  message: string;
  children?: ReactNode;
}): ReactElement {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      align="flex-start"
      style={{ backgroundColor, borderRadius: RADIUS.control, padding: SPACE.md }}
    >
      <Icon name={ICONS[tone]} color={tone} />
      <Stack grow gap="xs">
        <Text color={tone}>{message}</Text>
        {children}
      </Stack>
    </Row>
  );
}
