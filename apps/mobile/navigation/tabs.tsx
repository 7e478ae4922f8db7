import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InTabsContext } from '@/components/screen';
import { useMembership } from '@/hooks/use-membership';
import { themedStyles } from '@/hooks/use-theme';
import { useWide } from '@/hooks/use-wide';

import { lazyScreen } from './lazy-screen';
import { PlaceButton } from './place-button';
import type { Place } from './places';
import { tabsFor } from './role-places';
import { SCREENS } from './screen-table';

const Tab = createBottomTabNavigator();

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <PlaceButton
            key={route.key}
            place={route.name as Place}
            active={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
}

/** On a tablet the rail stands in for the bar. */
export function Tabs(): ReactElement {
  const wide = useWide();
  return (
    <InTabsContext value>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !wide && <TabBar {...props} />}
      >
        {tabsFor(useMembership().role).map((name) => {
          const screen = SCREENS[name];
          return screen && <Tab.Screen key={name} name={name} component={lazyScreen(screen.load)} />;
        })}
      </Tab.Navigator>
    </InTabsContext>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row' },
}));
