import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FieldProps, useField } from '@/components/form/form-context';

import { type PickerSource, RecordPicker } from './record-picker';

export interface PickerFieldProps<Item> extends FieldProps {
  source: PickerSource<Item>;
  /** For filling in other fields from the chosen record. */
  onPicked?: (item: Item | null) => void;
}

/** A picker in a form. Its value is the record's id, or null. */
export function PickerField<Item extends { id: string }>({
  source,
  onPicked,
  ...props
}: PickerFieldProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, disabled, labelled } = useField<string | null | undefined>(props);
  return (
    <RecordPicker
      {...labelled}
      source={source}
      value={value}
      disabled={disabled}
      blankLabel={props.optional ? t('pickers.none') : undefined}
      onChange={(item) => {
        onChange(item?.id ?? null);
        onPicked?.(item);
      }}
    />
  );
}
