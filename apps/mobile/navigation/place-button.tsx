import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';
import { lightTap } from '@/lib/haptics';

import { type Place, PLACES } from './places';

interface PlaceButtonProps {
  place: Place;
  active: boolean;
  onPress: () => void;
}

/** One entry of the tab bar or the rail. */
export function PlaceButton({ place, active, onPress }: PlaceButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = active ? 'link' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      style={styles.button}
      onPress={() => {
        lightTap();
        onPress();
      }}
    >
      <View style={[styles.halo, active && styles.activeHalo]}>
        <Icon name={PLACES[place].icon} color={color} />
      </View>
      <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t(`places.${place}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexBasis: SIZE.header,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs + 2,
    gap: 2,
  },
  halo: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  activeHalo: { backgroundColor: colors.accentSoft },
}));
