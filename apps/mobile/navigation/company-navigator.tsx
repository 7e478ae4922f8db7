import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMembership } from '@/hooks/use-membership';
import { useColors, useScheme } from '@/hooks/use-theme';
import { useWide } from '@/hooks/use-wide';

import { navigationRef, TABS_ROUTE } from './go';
import { lazyScreen } from './lazy-screen';
import { linkingFor, stackScreensFor } from './links';
import { ShortcutsContext } from './places';
import { Rail } from './rail';
import { shortcutsFor } from './role-places';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();

/** The app inside a company. Only the screens that the member's role allows exist. */
export function CompanyNavigator(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const wide = useWide();
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: colors.page } }),
    [base, colors],
  );
  const linking = useMemo(() => linkingFor(role), [role]);
  const shortcuts = useMemo(() => shortcutsFor(role), [role]);
  const [currentScreen, setCurrentScreen] = useState<string>();
  const noteScreen = (): void => setCurrentScreen(navigationRef.getCurrentRoute()?.name);

  return (
    <View style={styles.row}>
      {wide && <Rail currentScreen={currentScreen} />}
      <View role="main" style={styles.fill}>
        <ShortcutsContext value={shortcuts}>
          <NavigationContainer
            ref={navigationRef}
            theme={theme}
            linking={linking}
            documentTitle={{ formatter: () => t('common.appName') }}
            onReady={noteScreen}
            onStateChange={noteScreen}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={TABS_ROUTE} component={Tabs} />
              {stackScreensFor(role).map(([name, { load }]) => (
                <Stack.Screen key={name} name={name} component={lazyScreen(load)} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ShortcutsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
