import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/sizes';
import { themedStyles, useColors } from '@/hooks/use-theme';

/** How far the first card below reaches up into the band. */
export const BAND_OVERLAP = 44;

/** The orange top of Home and Sign in. It runs under the status bar, and warms only below its text. */
export function Band({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { band, bandWarm } = useColors();
  return (
    <LinearGradient
      colors={[band, band, bandWarm]}
      locations={[0, 0.68, 1]}
      style={[styles.band, { paddingTop: useSafeAreaInsets().top + SPACE.page }]}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    paddingHorizontal: SPACE.page,
    paddingBottom: BAND_OVERLAP + SPACE.lg,
    marginBottom: -BAND_OVERLAP,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    right: -70,
    top: -60,
    width: 210,
    height: 210,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.bandGlow,
  },
}));
