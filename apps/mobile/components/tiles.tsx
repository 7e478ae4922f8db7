import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/sizes';
import { themedStyles, useColors } from '@/hooks/use-theme';

import { IconBadge, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const UNKNOWN_FIGURE = '–';

/** The pale card with soft circles at the top of a module's page. Its children stand in a row. */
export function SummaryCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={[styles.glow, styles.coolGlow]} />
      <View style={[styles.glow, styles.warmGlow]} />
      <Row wrap align="stretch">
        {children}
      </Row>
    </View>
  );
}

interface FigureTileProps {
  label: string;
  /** Undefined while it is being read. */
  value: string | number | undefined;
  tone?: Tone;
  /** For a tile that filters its list. */
  selected?: boolean;
  onPress?: () => void;
}

/** Tiles share the width of their row. */
export function FigureTile({
  label,
  value = UNKNOWN_FIGURE,
  tone = 'info',
  selected,
  onPress,
}: FigureTileProps): ReactElement {
  const styles = useStyles();
  const { text, tint } = useColors().tones[tone];
  const style = [styles.tile, { backgroundColor: tint, borderColor: selected ? text : tint }];
  const content = (
    <>
      <Text variant="figure" color={tone}>
        {value}
      </Text>
      <Text variant="tag" color={tone} align="center">
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={`${label}: ${value}`} aria-pressed={selected} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

interface ActionTileProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

/** A tinted icon over its label. Tiles share the width of their row. */
export function ActionTile({ label, icon, tone, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={useStyles().action}>
      <IconBadge name={icon} tone={tone} />
      <Text variant="label" color="text" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: {
    backgroundColor: colors.summary,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.section,
    padding: SPACE.md - 2,
    overflow: 'hidden',
  },
  glow: { position: 'absolute', width: 150, height: 150, borderRadius: RADIUS.pill, opacity: 0.6 },
  coolGlow: { right: -30, top: -60, backgroundColor: colors.glowCool },
  warmGlow: { left: -40, bottom: -90, backgroundColor: colors.glowWarm },
  tile: {
    flexGrow: 1,
    flexBasis: 68,
    justifyContent: 'flex-start',
    borderWidth: 2,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACE.sm,
  },
  action: {
    flexGrow: 1,
    flexBasis: 64,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm - 2,
    paddingVertical: SPACE.sm,
  },
}));
