import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface SectionProps {
  title?: string;
  hint?: string;
  /** Stands at the right of the title: a small Button or a Pill. */
  action?: ReactNode;
  children?: ReactNode;
}

/** Details and forms are stacks of these. */
export function Section({ title, hint, action, children }: SectionProps): ReactElement {
  return (
    <Stack style={useStyles().section}>
      {title !== undefined && (
        <Row>
          <Stack grow gap="none">
            <Text variant="section" role="heading" aria-level={2}>
              {title}
            </Text>
            {hint ? <Text variant="meta">{hint}</Text> : null}
          </Stack>
          {action}
        </Row>
      )}
      {children}
    </Stack>
  );
}

/** A tinted block inside a section, such as one line of an order. */
export function Inset({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm" style={useStyles().inset}>
      {children}
    </Stack>
  );
}

interface RecordCardProps {
  title: string;
  subtitle?: string | null;
  /** At the top right: a Pill or a figure. */
  badge?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
  children?: ReactNode;
  /** Buttons go here, outside the part that opens the record. */
  footer?: ReactNode;
}

export function RecordCard({
  title,
  subtitle,
  badge,
  onPress,
  selected,
  children,
  footer,
}: RecordCardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Row align="flex-start">
        <Stack grow gap="none">
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
        </Stack>
        {badge}
      </Row>
      {children}
    </>
  );
  return (
    <View style={[styles.card, selected && styles.selected]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {footer ? (
        <Row justify="space-between" style={styles.footer}>
          {footer}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.section,
    padding: SPACE.lg,
  },
  inset: { backgroundColor: colors.page, borderRadius: RADIUS.tile, padding: SPACE.md },
  card: { backgroundColor: colors.card, borderColor: colors.line, borderWidth: 1, borderRadius: RADIUS.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.summary },
  body: { padding: SPACE.lg - 2, gap: SPACE.sm },
  footer: { paddingHorizontal: SPACE.lg - 2, paddingBottom: SPACE.sm, marginTop: -SPACE.md },
}));
