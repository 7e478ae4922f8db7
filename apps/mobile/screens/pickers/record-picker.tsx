import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Icon } from '@/components/icon';
import { InputBox, Labelled, type LabelledProps } from '@/components/input';
import { Row } from '@/components/layout';
import { RecordList } from '@/components/record-list';
import { ItemRow } from '@/components/rows';
import { SearchBar } from '@/components/search-bar';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useChoice, useChoices } from '@/services/choices';
import type { Query } from '@/services/request';

export interface QuickAddProps<Item> {
  /** What was searched for, and not found. */
  name: string;
  onAdded: (item: Item) => void;
  onClose: () => void;
}

/** Which records a picker offers, and how they read. */
export interface PickerSource<Item> {
  path: string;
  query?: Query;
  describe: (item: Item) => { title: string; subtitle?: string | null };
  offers?: (item: Item) => boolean;
  renderQuickAdd?: (props: QuickAddProps<Item>) => ReactElement;
}

export interface PickerProps<Item> extends LabelledProps {
  value: string | null | undefined;
  onChange: (item: Item | null) => void;
  /** Shown while nothing is chosen, and offered as a choice: "All" in a filter, "None" in a form. */
  blankLabel?: string;
  disabled?: boolean;
}

interface ChoicesProps<Item> extends Pick<PickerProps<Item>, 'label' | 'value' | 'onChange' | 'blankLabel'> {
  source: PickerSource<Item>;
  onClose: () => void;
}

/** The list that a picker opens. It can also stand alone, behind an "Add" button. */
export function PickerDialog<Item extends { id: string }>({
  source,
  label,
  value,
  onChange,
  blankLabel,
  onClose,
}: ChoicesProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [q, setQ] = useState<string>();
  const [adding, setAdding] = useState(false);
  const list = useChoices<Item>(source.path, { ...source.query, q });
  const { offers, renderQuickAdd } = source;
  const header = (
    <>
      <SearchBar placeholder={t('common.search')} value={q} onSearch={setQ} />
      {(renderQuickAdd || (blankLabel && value)) && (
        <Row wrap>
          {renderQuickAdd && (
            <Button
              small
              kind="soft"
              icon="add"
              label={q ? t('pickers.addNamed', { name: q }) : t('pickers.addNew')}
              onPress={() => setAdding(true)}
            />
          )}
          {blankLabel && value ? (
            <Button small kind="soft" icon="close" label={blankLabel} onPress={() => onChange(null)} />
          ) : null}
        </Row>
      )}
    </>
  );
  return (
    <Dialog tall title={label} onClose={onClose}>
      <RecordList
        list={offers ? { ...list, data: list.data?.filter(offers) } : list}
        header={header}
        filtered={!!q}
        empty={{ icon: 'inbox', title: t('pickers.empty') }}
        renderItem={(item) => (
          <ItemRow
            {...source.describe(item)}
            trailing={item.id === value && <Icon name="check" color="link" />}
            onPress={() => onChange(item)}
          />
        )}
      />
      {adding && renderQuickAdd?.({ name: q ?? '', onAdded: onChange, onClose: () => setAdding(false) })}
    </Dialog>
  );
}

/** Opens with its rows already listed, and narrows as you type. */
export function RecordPicker<Item extends { id: string }>({
  source,
  value,
  onChange,
  blankLabel,
  disabled,
  ...labelled
}: PickerProps<Item> & { source: PickerSource<Item> }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Item | null>(null);
  const known = picked?.id === value ? picked : undefined;
  const chosen = useChoice<Item>(source.path, known ? undefined : value) ?? known;
  const shown = chosen
    ? source.describe(chosen).title
    : value
      ? t('common.loading')
      : (blankLabel ?? t('common.choose'));

  function choose(item: Item | null): void {
    setOpen(false);
    setPicked(item);
    onChange(item);
  }

  return (
    <Labelled {...labelled}>
      <Touchable label={`${labelled.label}: ${shown}`} disabled={disabled} onPress={() => setOpen(true)}>
        <InputBox invalid={!!labelled.error}>
          <Text grow color={chosen ? 'text' : 'placeholder'} numberOfLines={2}>
            {shown}
          </Text>
          <Icon name="expand-more" />
        </InputBox>
      </Touchable>
      {open && (
        <PickerDialog
          source={source}
          label={labelled.label}
          value={value}
          blankLabel={blankLabel}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
