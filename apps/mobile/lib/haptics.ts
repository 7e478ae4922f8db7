import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap(): void {
  // A phone with no vibration motor rejects, which changes nothing for the user.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
