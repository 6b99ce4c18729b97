import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountCleared } from './actions';

interface SessionState {
  /** The owner of the cache and the outbox. It outlives a 401, so that her queued writes do. */
  accountId: string | null;
  isSignedIn: boolean;
}

const initialState: SessionState = { accountId: null, isSignedIn: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, action: PayloadAction<string>) => ({
      accountId: action.payload,
      isSignedIn: true,
    }),
    sessionExpired(state) {
      state.isSignedIn = false;
    },
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { signedIn, sessionExpired } = sessionSlice.actions;
