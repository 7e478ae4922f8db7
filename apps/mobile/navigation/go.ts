import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationAction,
  type ParamListBase,
  StackActions,
  useRoute,
} from '@react-navigation/native';

import type { ScreenName, ScreenParams } from './types';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export const TABS_ROUTE = 'Tabs';

export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

/** Which screens are tabs depends on the role, so callers name only the screen. */
function actionFor(
  [name, params]: Destination,
  onStack: (name: string, params?: object) => NavigationAction,
): NavigationAction {
  return navigationRef.getRootState()?.routeNames.includes(name)
    ? onStack(name, params)
    : CommonActions.navigate(TABS_ROUTE, { screen: name, params: params ?? {} }, { pop: true });
}

export function go(...destination: Destination): void {
  navigationRef.dispatch(actionFor(destination, CommonActions.navigate));
}

/** Opens a screen in place of the current one, as a form does with the record that it made. */
export function goInstead(...destination: Destination): void {
  navigationRef.dispatch(actionFor(destination, StackActions.replace));
}

/** Opens a screen with nothing but the tabs beneath it. */
export function goAfresh(...destination: Destination): void {
  if ((navigationRef.getRootState()?.index ?? 0) > 1) navigationRef.dispatch(StackActions.popToTop());
  if (navigationRef.getRootState()?.index) goInstead(...destination);
  else go(...destination);
}

export function goBack(): void {
  navigationRef.goBack();
}

export function useParams<Name extends ScreenName>(): NonNullable<ScreenParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;
}
