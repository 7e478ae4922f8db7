import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({ label, selected, onPress, role = 'checkbox', disabled }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, selected && styles.chosenChip]}>
        <Text variant="label" color={selected ? 'onLink' : 'text'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One of several. They scroll sideways unless `wrap` is set. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return wrap ? (
    group
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

/** One of two to four, all in view. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosenSegment]}
          >
            <Text variant="label" color={chosen ? 'onLink' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0 },
  chips: { flexDirection: 'row', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  chipTarget: { maxWidth: '100%' },
  chip: {
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosenChip: { backgroundColor: colors.link, borderColor: colors.link },
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  segment: { flex: 1, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.control - 3 },
  chosenSegment: { backgroundColor: colors.link },
}));
