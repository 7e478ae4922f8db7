import Toast from 'react-native-toast-message';

export interface Notice {
  /** A later notice with the same id takes its place. */
  id: string;
  title: string;
  body: string;
  /** The path of the screen that a tap opens, such as `/instruments/…`. */
  link: string;
}

const VISIBLE_MS = 8000;
const followers = new Set<(link: string) => void>();

export function onLinkFollowed(open: (link: string) => void): () => void {
  followers.add(open);
  return () => followers.delete(open);
}

export function followLink(link: string): void {
  for (const open of followers) open(link);
}

/** For when the device may not show notifications, or may have missed one. */
export function showInApp({ title, body, link }: Notice): void {
  Toast.show({
    type: 'info',
    text1: title,
    text2: body,
    visibilityTime: VISIBLE_MS,
    onPress: () => {
      Toast.hide();
      followLink(link);
    },
  });
}
