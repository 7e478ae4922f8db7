import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';
import { useWide } from '@/hooks/use-wide';

import { Header, type HeaderProps } from './header';

export const InTabsContext = createContext(false);

interface ScreenProps extends Partial<HeaderProps> {
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen and pane. With no title it has no header. */
export function Screen({ title, action, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const aboveTabBar = use(InTabsContext) && !wide;
  const edges = {
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: wide ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both systems need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[footer ? styles.behindFooter : styles.page, edges]}>
        {title !== undefined && <Header title={title} action={action} />}
        <View style={styles.page}>{children}</View>
        {footer ? (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Spins only for a pull, not for the reads that happen by themselves. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh(): void {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}

/** A scrolling stack of sections. */
export function ScrollBody({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={useStyles().body}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  behindFooter: { flex: 1, backgroundColor: colors.card },
  body: { width: '100%', maxWidth: SIZE.form, alignSelf: 'center', padding: SPACE.page, gap: SPACE.lg },
  footer: { borderTopWidth: 1, borderColor: colors.line },
  footerContent: {
    width: '100%',
    maxWidth: SIZE.form,
    alignSelf: 'center',
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
}));
