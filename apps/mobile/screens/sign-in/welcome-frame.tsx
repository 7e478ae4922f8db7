import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Band } from '@/components/band';
import { Segmented } from '@/components/choices';
import { Icon } from '@/components/icon';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SIZE, SPACE } from '@/constants/sizes';
import { type Language, LANGUAGES } from '@/locales/i18n';
import { languageChosen } from '@/store/session';
import { store, useStored } from '@/store/store';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const language = useStored((state) => state.session.language);
  return (
    <Segmented
      label={t('signIn.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(chosen) => store.dispatch(languageChosen(chosen))}
    />
  );
}

/** The page around Sign in and Create Company. */
export function WelcomeFrame({
  title,
  tagline,
  children,
}: {
  title: string;
  tagline: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <StatusBar style="light" />
      <ScrollView role="main" keyboardShouldPersistTaps="handled">
        <Band>
          <Stack gap="xs" style={[styles.column, styles.heading]}>
            <Icon name="factory" color="onBand" size={SIZE.target} />
            <Text variant="title" color="onBand" role="heading" aria-level={1}>
              {title}
            </Text>
            <Text color="onBand">{tagline}</Text>
          </Stack>
        </Band>
        <Stack style={styles.margins}>
          <Stack gap="lg" style={styles.column}>
            {children}
          </Stack>
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.dialog, alignSelf: 'center' },
  heading: { paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
  margins: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.xl },
});
