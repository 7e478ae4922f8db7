import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';

import { api } from '@/services/api';

import { freshnessSlice } from './freshness';
import { ownerKeyOf, sessionSlice } from './session';

const slices = combineSlices(api, freshnessSlice, {
  // With a time-out, a slow read would end with the initial state saved over the stored one.
  session: persistReducer(
    { key: 'session', version: 1, storage: AsyncStorage, timeout: 0 },
    sessionSlice.reducer,
  ),
});

export type RootState = ReturnType<typeof slices>;

export const store = configureStore({
  reducer: slices,
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
});

let owner = ownerKeyOf(store.getState().session);
store.subscribe(() => {
  const current = ownerKeyOf(store.getState().session);
  if (current === owner) return;
  owner = current;
  store.dispatch(api.util.resetApiState());
});

export const persistor = persistStore(store);

export const useStored = useSelector.withTypes<RootState>();
