import type { Failure } from './failure';

/** A read from the server, as the kit shows it. Data that was read once stays, also beside a failure. */
export interface Reading<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  /** When the data was read, in milliseconds. */
  readAt: number | undefined;
  refresh: () => Promise<unknown>;
}

export interface ListReading<Item> extends Reading<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}
