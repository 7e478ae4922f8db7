import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { ActionTile } from '@/components/tiles';
import { type Destination, go } from '@/navigation/go';
import { PLACES, ShortcutsContext } from '@/navigation/places';

export function ShortcutGrid(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="none" align="flex-start">
      {use(ShortcutsContext).map((place) => (
        <Row key={place} style={styles.cell}>
          <ActionTile
            {...PLACES[place]}
            label={t(`places.${place}`)}
            onPress={() => go(...([place] as Destination))}
          />
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { width: '33.33%' } });
