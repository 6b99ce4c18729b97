import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  /** `offsetMs` is the server's time minus the phone's. */
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured: (_, action: PayloadAction<number>) => ({ offsetMs: action.payload }),
  },
});

export const { clockOffsetMeasured } = clockSlice.actions;
