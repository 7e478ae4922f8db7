import { StackActions, useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { PaneContext } from '@/components/header';
import { EmptyState } from '@/components/states';
import { SIZE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';
import { useWide } from '@/hooks/use-wide';

import type { ScreenName } from './types';

export interface ListPaneProps {
  /** Set only where the detail stands beside the list. */
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export interface DetailPaneProps {
  id: string;
  /** Leaves the record, as after deleting it. */
  onClose: () => void;
}

interface ListAndDetailProps {
  /** The route of one record. It and the list's route both show this component, with the record in `id`. */
  detailScreen: ScreenName;
  List: ComponentType<ListPaneProps>;
  Detail: ComponentType<DetailPaneProps>;
}

const BESIDE_LIST = { onBack: null };

/** One pane on a phone, both on a tablet. The panes keep their place in the tree, so rotating loses nothing. */
export function ListAndDetail({ detailScreen, List, Detail }: ListAndDetailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const navigation = useNavigation();
  const route = useRoute();
  const { id } = (route.params ?? {}) as { id?: string };
  const onDetailRoute = route.name === detailScreen;

  const select = useCallback(
    (chosen: string) =>
      wide
        ? navigation.setParams({ id: chosen } as never)
        : navigation.dispatch(StackActions.push(detailScreen, { id: chosen })),
    [wide, navigation, detailScreen],
  );
  const close = useCallback(
    () => (onDetailRoute ? navigation.goBack() : navigation.setParams({ id: undefined } as never)),
    [onDetailRoute, navigation],
  );
  const alone = useMemo(() => ({ onBack: close }), [close]);

  // After a tablet turns upright its selection covers the list, and Back should uncover it.
  const coversList = !wide && !onDetailRoute && id !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!coversList || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => listener.remove();
    }, [coversList, close]),
  );

  return (
    <View style={styles.panes}>
      {(wide || !onDetailRoute) && (
        <View style={wide ? styles.listBeside : coversList ? styles.hidden : styles.fill}>
          <List selectedId={wide ? id : undefined} onSelect={select} />
        </View>
      )}
      {(wide || id !== undefined) && (
        <View style={styles.fill}>
          <PaneContext value={wide ? BESIDE_LIST : alone}>
            {id === undefined ? (
              <EmptyState icon="touch-app" title={t('common.chooseFromList')} />
            ) : (
              <Detail key={id} id={id} onClose={close} />
            )}
          </PaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  listBeside: { width: SIZE.listPane, maxWidth: '46%', borderRightWidth: 1, borderColor: colors.line },
}));
