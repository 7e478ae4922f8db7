import { createSlice } from '@reduxjs/toolkit';

/**
 * When this device last changed anything on the server. Screens in view read again after it; the others do
 * when they return. RTK Query's tags would instead drop what nobody is watching, which offline use needs.
 */
export const freshnessSlice = createSlice({
  name: 'changedAt',
  initialState: 0,
  reducers: {
    dataChanged: {
      prepare: () => ({ payload: Date.now() }),
      reducer: (_before: number, { payload }: { payload: number; type: string }) => payload,
    },
  },
});

export const { dataChanged } = freshnessSlice.actions;
