import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

export interface DialogProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the full height, for content that scrolls by itself. */
  tall?: boolean;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, onClose, footer, tall, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[
            styles.panel,
            tall && styles.tall,
            { marginTop: insets.top + SPACE.md, marginBottom: insets.bottom + SPACE.md },
          ]}
        >
          <Row style={styles.heading}>
            <Text grow variant="section" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </Row>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.section,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  tall: { flex: 1, maxHeight: SIZE.wide },
  heading: { paddingLeft: SPACE.page, padding: SPACE.sm },
  content: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.page, gap: SPACE.md },
}));
