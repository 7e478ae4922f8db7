import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/sizes';
import { useMembership } from '@/hooks/use-membership';
import { themedStyles } from '@/hooks/use-theme';

import { type Destination, goAfresh } from './go';
import { PlaceButton } from './place-button';
import { railFor } from './role-places';
import { SCREENS } from './screen-table';
import type { ScreenName } from './types';

const areaOf = (screen: string | undefined): string | undefined =>
  SCREENS[screen as ScreenName]?.path.split('/')[0];

/** Stays beside every screen, and marks the area that the current one belongs to. */
export function Rail({ currentScreen }: { currentScreen: string | undefined }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const places = railFor(useMembership().role);
  const active = places.find((place) => areaOf(place) === areaOf(currentScreen)) ?? places.at(-1);
  return (
    <View
      role="navigation"
      style={[styles.rail, { width: SIZE.rail + insets.left, paddingLeft: insets.left }]}
    >
      <ScrollView contentContainerStyle={{ paddingTop: insets.top + SPACE.md, paddingBottom: insets.bottom }}>
        <View role="tablist" style={styles.places}>
          {places.map((place) => (
            <PlaceButton
              key={place}
              place={place}
              active={place === active}
              onPress={() => goAfresh(...([place] as Destination))}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.line },
  places: { gap: SPACE.sm },
}));
