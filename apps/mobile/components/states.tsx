import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SIZE, SPACE } from '@/constants/sizes';
import { useColors } from '@/hooks/use-theme';
import type { Failure } from '@/lib/failure';
import type { Reading } from '@/lib/readings';
import { describeProblem } from '@/locales/i18n';

import { Button, type ButtonProps } from './button';
import { IconBadge, type IconName } from './icon';
import { Stack } from './layout';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Stack style={styles.centred}>
      <IconBadge name={icon} tone={tone} size={SIZE.iconLarge} />
      <Text variant="section" align="center">
        {title}
      </Text>
      {hint ? (
        <Text color="secondary" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </Stack>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack style={styles.centred}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColors().accent} />
    </Stack>
  );
}

export function FailureState({
  failure,
  onRetry,
}: {
  failure: Failure;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={failure.status === 0 ? 'cloud-off' : 'error-outline'}
      tone="warning"
      title={t('common.couldNotLoad')}
      hint={describeProblem(failure)}
      action={{ label: t('common.retry'), kind: 'soft', onPress: onRetry }}
    />
  );
}

/** Shows its content once there is data, and until then the loading or the failed state. */
export function Loaded<Data>({
  reading,
  children,
}: {
  reading: Reading<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const { data, failure, refresh } = reading;
  // What was read before stays through an outage, but not once the server says that it is gone or not theirs.
  const withdrawn = failure?.status === 403 || failure?.status === 404;
  if (data !== undefined && !withdrawn) return children(data);
  return failure ? <FailureState failure={failure} onRetry={refresh} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
});
