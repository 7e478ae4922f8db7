import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE, type Space } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

interface BoxProps extends ViewProps {
  gap?: Space | 'none';
  /** Takes the free space of its parent. */
  grow?: boolean;
}

const gapOf = (gap: Space | 'none'): number => (gap === 'none' ? 0 : SPACE[gap]);

export function Stack({ gap = 'md', grow, style, ...rest }: BoxProps): ReactElement {
  return <View {...rest} style={[{ gap: gapOf(gap) }, grow && styles.grow, style]} />;
}

interface RowProps extends BoxProps {
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, { alignItems: align, justifyContent: justify }, style]}
    />
  );
}

/** Equal columns of at least `minWidth`, as many as fit: 130 pairs short fields on a phone, 340 pairs cards on a tablet. */
export function Columns({
  minWidth = 340,
  gap = 'lg',
  children,
}: {
  minWidth?: number;
  gap?: Space;
  children: ReactNode;
}): ReactElement {
  return (
    <Row wrap gap={gap} align="flex-start">
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{child}</View>,
      )}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={useLine().line} />;
}

const useLine = themedStyles((colors) => ({ line: { height: 1, backgroundColor: colors.line } }));
const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
