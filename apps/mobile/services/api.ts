import type { Page } from '@factory-ops/domain/common/schemas';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type Failure, toFailure } from '@/lib/failure';

import type { Call } from './request';
import { type SessionDispatch, sessionRequest } from './session-request';

export type Address = Pick<Call, 'path' | 'query'>;

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (call, { dispatch }) => {
  try {
    return { data: await (dispatch as SessionDispatch)(sessionRequest(call)) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** Every read is one record or one list, cached by its address. The files beside this one give them types. */
export const api = createApi({
  baseQuery,
  keepUnusedDataFor: 3600,
  endpoints: (build) => ({
    record: build.query<unknown, Address>({ query: (address) => address }),
    list: build.infiniteQuery<Page<unknown>, Address, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { path, query }, pageParam }) => ({ path, query: { ...query, cursor: pageParam } }),
    }),
  }),
});
