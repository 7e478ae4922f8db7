import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

import { Button } from './button';
import { Row, Stack } from './layout';
import { Text } from './text';

interface FilterSheetProps {
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

export default function FilterSheet({ onClear, onClose, children }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('common.filters')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.column} pointerEvents="box-none">
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            topInset={insets.top + SIZE.header}
            backgroundComponent={null}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <Stack style={{ padding: SPACE.page, paddingBottom: SPACE.page + insets.bottom }}>
                <Row>
                  <Text grow variant="section" role="heading" aria-level={2}>
                    {t('common.filters')}
                  </Text>
                  <Button small kind="quiet" label={t('common.clearFilters')} onPress={onClear} />
                </Row>
                {children}
                <Button label={t('common.showResults')} onPress={onClose} />
              </Stack>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: SIZE.dialog },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.section,
    borderTopRightRadius: RADIUS.section,
  },
}));
