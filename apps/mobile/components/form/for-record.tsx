import type { ReactElement } from 'react';

import type { Reading } from '@/lib/readings';

import { Screen } from '../screen';
import { Loaded } from '../states';

interface ForRecordProps<Item> {
  title: string;
  /** Without one the form is for a new record. */
  id: string | undefined;
  reading: Reading<Item>;
  children: (record: Item | undefined) => ReactElement;
}

/** Holds a form back until the record that it starts from has been read. */
export function ForRecord<Item>({ title, id, reading, children }: ForRecordProps<Item>): ReactElement {
  if (id === undefined || reading.data !== undefined) return children(reading.data);
  return (
    <Screen title={title}>
      <Loaded reading={reading}>{() => null}</Loaded>
    </Screen>
  );
}
