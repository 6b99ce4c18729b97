import { combineSlices, configureStore, createAction, Tuple, type Store } from '@reduxjs/toolkit';

import type { Unsubscribe } from '@/services/device/types';

import { alertSlice } from './alertSlice';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { deviceSlice } from './deviceSlice';
import { navigationSlice } from './navigationSlice';
import { outboxSlice } from './outboxSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { trackingSlice } from './trackingSlice';

const combinedReducer = combineSlices(
  alertSlice,
  clockSlice,
  connectionSlice,
  deviceSlice,
  navigationSlice,
  outboxSlice,
  sessionSlice,
  settingsSlice,
  trackingSlice,
  { isRestored: (state: boolean = false) => state },
);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = Store<RootState>;

export const stateRestored = createAction<Partial<RootState>>('store/restored');

export function createAppStore(): AppStore {
  return configureStore({
    reducer: (state: RootState | undefined, action) => {
      const nextState = combinedReducer(state, action);
      return stateRestored.match(action)
        ? { ...nextState, ...action.payload, isRestored: true }
        : nextState;
    },
    // The store takes plain actions only, and Immer already freezes its state.
    middleware: () => new Tuple(),
  });
}

/** Calls `listener` with the selected value now, and again whenever it changes. */
export function observeState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let currentValue = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = select(store.getState());
    if (Object.is(value, currentValue)) return;
    currentValue = value;
    listener(value);
  });
  listener(currentValue);
  return unsubscribe;
}
