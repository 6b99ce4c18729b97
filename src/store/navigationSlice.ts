import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountCleared, alertResolved } from './actions';

/** A screen that a service asks for. It waits here until the navigator is ready. */
export type NavigationIntent =
  | { kind: 'incomingAlert'; alertId: string }
  | { kind: 'ownAlert' }
  | { kind: 'contactMap'; userId: string }
  | { kind: 'contacts' }
  | { kind: 'home' };

const initialState: { intent: NavigationIntent | null } = { intent: null };

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    navigationRequested: (_, action: PayloadAction<NavigationIntent>) => ({
      intent: action.payload,
    }),
    navigationHandled: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountCleared, () => initialState)
      .addCase(alertResolved, (state) =>
        state.intent?.kind === 'ownAlert' ? initialState : state,
      ),
});

export const { navigationRequested, navigationHandled } = navigationSlice.actions;
