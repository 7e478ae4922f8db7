import Constants from 'expo-constants';

/** The server that this build was made for; empty if people must enter one. */
export const HOME_SERVER: string = Constants.expoConfig?.extra?.serverUrl ?? '';
export const CAN_CHANGE_SERVER: boolean = true;
/** What comes before a screen's path in a link. */
export const LINK_BASE: string | undefined = undefined;
