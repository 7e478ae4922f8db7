import { lazy, type ReactElement, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SIZE, SPACE } from '@/constants/sizes';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

// The sheet brings the gesture and animation libraries with it.
const FilterSheet = lazy(() => import('./filter-sheet'));

interface FilterButtonProps {
  /** How many of the sheet's filters are set. */
  inUse: number;
  onClear: () => void;
  /** The filters, which apply as they are chosen: Chips, pickers and DateInput, but no typed text. */
  children: ReactNode;
}

export function FilterButton({ inUse, onClear, children }: FilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={inUse ? t('common.filtersInUse', { count: inUse }) : t('common.filters')}
        onPress={() => setOpen(true)}
        style={[styles.button, inUse > 0 && styles.inUse]}
      >
        <Icon name="tune" color={inUse ? 'onLink' : 'link'} />
        {inUse > 0 && (
          <Text variant="label" color="onLink">
            {inUse}
          </Text>
        )}
      </Touchable>
      {open && (
        <Suspense>
          <FilterSheet onClear={onClear} onClose={() => setOpen(false)}>
            {children}
          </FilterSheet>
        </Suspense>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  inUse: { backgroundColor: colors.link, borderColor: colors.link },
}));
