import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Band } from '@/components/band';
import { Section } from '@/components/card';
import { Columns, Row, Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { FigureTile } from '@/components/tiles';
import { SPACE } from '@/constants/sizes';
import { useMembership } from '@/hooks/use-membership';
import { useDashboard } from '@/services/dashboard';
import { useStored } from '@/store/store';

import { ShortcutGrid } from './shortcut-grid';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const name = useStored((state) => state.session.me?.name ?? '');
  const { companyName } = useMembership();
  const reading = useDashboard();
  return (
    <Screen>
      <ScrollView>
        <Band>
          <Text variant="label" color="onBand">
            {companyName}
          </Text>
          <Text variant="title" color="onBand" role="heading" aria-level={1}>
            {t('home.greeting', { name })}
          </Text>
        </Band>
        <Stack style={styles.cards}>
          <Columns>
            <Section title={t('home.figures')}>
              <Loaded reading={reading}>
                {(counts) => (
                  <>
                    <Row align="stretch">
                      <FigureTile label={t('home.openOrders')} value={counts.openOrders} />
                      <FigureTile label={t('home.lowStock')} value={counts.lowStock} tone="bad" />
                    </Row>
                    <Row align="stretch">
                      <FigureTile
                        label={t('home.instrumentsDue')}
                        value={counts.instrumentsDue}
                        tone="warning"
                      />
                      <FigureTile label={t('home.myOpenTasks')} value={counts.myOpenTasks} tone="good" />
                    </Row>
                  </>
                )}
              </Loaded>
            </Section>
            <Section>
              <ShortcutGrid />
            </Section>
          </Columns>
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.xl } });
