import { NavigationContext } from '@react-navigation/native';
import { createContext, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

import { Button, IconButton } from './button';
import { Text } from './text';

/** Lets a pane say where Back leads; null means that it has no Back. */
export const PaneContext = createContext<{ onBack: (() => void) | null } | undefined>(undefined);

export interface HeaderProps {
  title: string;
  /** Falsy for none, so that a permission can guard it: `action={mayEdit && {…}}`. */
  action?: { label: string; onPress: () => unknown } | false | null;
}

export function Header({ title, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const pane = use(PaneContext);
  const onStack = navigation?.getState().type === 'stack';
  const onBack = pane ? pane.onBack : onStack && navigation.goBack;
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.row}>
        <View style={styles.side}>
          {onBack && <IconButton label={t('common.back')} icon="arrow-back" color="link" onPress={onBack} />}
        </View>
        <Text variant="section" role="heading" aria-level={1} align="center" numberOfLines={1}>
          {title}
        </Text>
        <View style={[styles.side, styles.right]}>{action && <Button kind="quiet" {...action} />}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
  row: { minHeight: SIZE.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: SIZE.rail, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
}));
