import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PositionFix } from '@/services/device/types';

interface TrackingState {
  /** When a share, a countdown or an alert began to need fixes, on the phone's clock. */
  startedAtMs: number | null;
  /** The last fix that the server acknowledged since then. */
  acknowledgedFix: PositionFix | null;
}

const initialState: TrackingState = { startedAtMs: null, acknowledgedFix: null };

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    trackingStarted: (_, action: PayloadAction<number>) => ({
      startedAtMs: action.payload,
      acknowledgedFix: null,
    }),
    trackingStopped: () => initialState,
    pointAcknowledged(state, action: PayloadAction<PositionFix>) {
      state.acknowledgedFix = action.payload;
    },
  },
});

export const { trackingStarted, trackingStopped, pointAcknowledged } = trackingSlice.actions;
