import { NavigationContext } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { use, useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';

import type { Failure } from '@/lib/failure';
import type { ListReading, Reading } from '@/lib/readings';
import { useStored } from '@/store/store';

import { api } from './api';
import type { Query } from './request';

const POLL_MS = 15_000;
const FRESH_FOR_MS = 5_000;
// Reading a list again reads each of its pages, so someone far down it is not polled for.
const MOST_POLLED_PAGES = 4;

export interface ReadOptions {
  /** Reads again every 15 s while the screen is in view. */
  poll?: boolean;
}

interface Refetchable {
  startedTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}

/** Reads again when the screen comes into view, after a write from this device, and on each poll. */
function useKeptFresh(address: string, query: Refetchable, poll: boolean | undefined): void {
  const screen = use(NavigationContext);
  const changedAt = useStored((state) => state.changedAt);
  const readAgainIfOlderThan = useEffectEvent((time: number) => {
    const inView = (screen?.isFocused() ?? true) && AppState.currentState !== 'background';
    if (inView && !query.isUninitialized && !query.isFetching && (query.startedTimeStamp ?? 0) < time)
      query.refetch();
  });

  useEffect(() => {
    const onReturn = (): void => readAgainIfOlderThan(Math.max(changedAt, Date.now() - FRESH_FOR_MS));
    onReturn();
    const stopWatchingFocus = screen?.addListener('focus', onReturn);
    const foreground = AppState.addEventListener('change', onReturn);
    return () => {
      stopWatchingFocus?.();
      foreground?.remove();
    };
  }, [screen, address, changedAt]);

  // A read that was already under way when the write landed may have missed it.
  useEffect(() => readAgainIfOlderThan(changedAt), [query.isFetching, changedAt]);

  useEffect(() => {
    if (!poll) return;
    const timer = setInterval(() => readAgainIfOlderThan(Date.now()), POLL_MS);
    return () => clearInterval(timer);
  }, [poll]);
}

/** One answer of the server. With no path, nothing is read. */
export function useRecord<Data>(
  path: string | undefined,
  query?: Query,
  { poll }: ReadOptions = {},
): Reading<Data> {
  const result = api.useRecordQuery(path === undefined ? skipToken : { path, query });
  useKeptFresh(JSON.stringify([path, query]), result, poll);
  return {
    data: result.currentData as Data | undefined,
    failure: result.error as Failure | undefined,
    readAt: result.fulfilledTimeStamp,
    refresh: async () => path !== undefined && result.refetch(),
  };
}

/** A list, a page at a time. With no path, nothing is read. */
export function useList<Item>(
  path: string | undefined,
  query?: Query,
  { poll }: ReadOptions = {},
): ListReading<Item> {
  const result = api.useListInfiniteQuery(path === undefined ? skipToken : { path, query });
  const pages = result.currentData?.pages;
  useKeptFresh(JSON.stringify([path, query]), result, poll && (pages?.length ?? 0) <= MOST_POLLED_PAGES);
  return {
    data: useMemo(() => pages?.flatMap((page) => page.items as Item[]), [pages]),
    failure: result.error as Failure | undefined,
    readAt: result.fulfilledTimeStamp,
    refresh: async () => path !== undefined && result.refetch(),
    hasMore: result.hasNextPage,
    loadMore: () => void (result.hasNextPage && !result.isFetching && result.fetchNextPage()),
  };
}
