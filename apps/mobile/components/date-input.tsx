import { type Day, formatDay } from '@factory-ops/domain/common/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker } from '@/lib/date-picker';

import { Icon } from './icon';
import { InputBox, Labelled, type LabelledProps } from './input';
import { Text } from './text';

export interface DateInputProps extends LabelledProps {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
  disabled?: boolean;
}

export function DateInput({ hint, error, aside, ...picker }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { label, value } = picker;
  return (
    <Labelled label={label} hint={hint} error={error} aside={aside}>
      <DatePicker {...picker}>
        <InputBox invalid={!!error}>
          <Text grow color={value ? 'text' : 'placeholder'}>
            {value ? formatDay(value) : t('common.choose')}
          </Text>
          <Icon name="event" />
        </InputBox>
      </DatePicker>
    </Labelled>
  );
}
