import type { ReactElement } from 'react';

import { SIZE } from '@/constants/sizes';

import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A yes or no, where the whole row is the target. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row>
        <Stack grow gap="none">
          <Text>{label}</Text>
          {hint ? <Text variant="meta">{hint}</Text> : null}
        </Stack>
        <Icon
          name={value ? 'toggle-on' : 'toggle-off'}
          color={value ? 'link' : 'secondary'}
          size={SIZE.target}
        />
      </Row>
    </Touchable>
  );
}
