import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { Tone } from '@/constants/colors';
import { SIZE, SPACE } from '@/constants/sizes';
import type { Failure } from '@/lib/failure';
import { describeProblem } from '@/locales/i18n';

import { Notice } from './notice';

const GLANCE_MS = 2500;
const READING_MS = 6000;

export function showMessage(message: string, tone: Tone = 'good'): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'good' ? GLANCE_MS : READING_MS,
  });
}

export function showFailure(failure: Failure): void {
  showMessage(describeProblem(failure), 'bad');
}

const CONFIG: ToastConfig = {
  notice: ({ text1, props, isVisible }) => (
    <View aria-live="polite" style={styles.toast}>
      {isVisible && text1 ? <Notice tone={props.tone} message={text1} /> : null}
    </View>
  ),
};

/** Messages show under the header, and let taps through to what they cover. */
export function ToastHost(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]} pointerEvents="none">
      <Toast
        config={CONFIG}
        type="notice"
        swipeable={false}
        topOffset={useSafeAreaInsets().top + SIZE.header + SPACE.sm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  toast: { width: '100%', maxWidth: SIZE.dialog, paddingHorizontal: SPACE.page },
});
