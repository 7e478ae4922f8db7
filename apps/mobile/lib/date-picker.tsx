import { BUSINESS_ZONE, type Day, dayOf, instantOn } from '@factory-ops/domain/common/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Dialog } from '@/components/dialog';
import { Touchable } from '@/components/touchable';

export interface DatePickerProps {
  label: string;
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
  disabled?: boolean;
  /** What is shown, and tapped to open the system's calendar. */
  children: ReactNode;
}

export function DatePicker({
  label,
  value,
  onChange,
  earliest,
  latest,
  disabled,
  children,
}: DatePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const options = {
    mode: 'date' as const,
    timeZoneName: BUSINESS_ZONE,
    value: instantOn(value || dayOf(new Date()), '12:00'),
    minimumDate: earliest ? instantOn(earliest) : undefined,
    maximumDate: latest ? instantOn(latest, '23:59') : undefined,
    onValueChange: (_event: unknown, picked: Date): void => {
      setOpen(false);
      onChange(dayOf(picked));
    },
  };
  const show = (): void => (Platform.OS === 'android' ? DateTimePickerAndroid.open(options) : setOpen(true));
  return (
    <>
      <Touchable label={label} disabled={disabled} onPress={show}>
        {children}
      </Touchable>
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...options} display="inline" />
        </Dialog>
      )}
    </>
  );
}
