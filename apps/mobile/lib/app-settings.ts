import { Linking } from 'react-native';

/** Opens this app's page in the device's settings, where that can be done. */
export const openAppSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();
