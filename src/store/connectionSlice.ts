import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true, isSocketConnected: false },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      // Failures on the previous network say nothing about this one.
      if (action.payload && !state.hasNetwork) state.isServerReachable = true;
      state.hasNetwork = action.payload;
    },
    serverAnswered(state) {
      // A response outranks the system's network flag, which can be wrong.
      state.hasNetwork = true;
      state.isServerReachable = true;
    },
    serverUnreachable(state) {
      state.isServerReachable = false;
    },
    socketChanged(state, action: PayloadAction<boolean>) {
      state.isSocketConnected = action.payload;
    },
  },
  selectors: {
    selectConnectionStatus(state): ConnectionStatus {
      if (!state.hasNetwork) return 'offline';
      return state.isServerReachable ? 'online' : 'unreachable';
    },
  },
});

export const { networkChanged, serverAnswered, serverUnreachable, socketChanged } =
  connectionSlice.actions;
export const { selectConnectionStatus } = connectionSlice.selectors;
