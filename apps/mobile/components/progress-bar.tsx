import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

import { type Ink, useInk } from './text';

/** `share` runs from 0 to 1. */
export function ProgressBar({
  share,
  label,
  color = 'accent',
}: {
  share: number;
  label: string;
  color?: Ink;
}): ReactElement {
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={useStyles().track}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: useInk(color) }} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: SPACE.sm - 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
}));
