import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Alert } from '@/services/api/types';
import type { PositionFix } from '@/services/device/types';

import { accountCleared, alertRaised, alertResolved } from './actions';
import { fixReceived } from './deviceSlice';

export interface UnsentAlert {
  id: string;
  /** On the phone's clock. */
  raisedAtMs: number;
  /** The best fix so far. It is persisted for a retry after a restart. */
  fix: PositionFix | null;
  hasFailed: boolean;
}

/** At most one of the three fields is set. */
export interface AlertState {
  /** On the phone's clock. */
  countdownDeadlineMs: number | null;
  unsent: UnsentAlert | null;
  sent: Alert | null;
}

const initialState: AlertState = { countdownDeadlineMs: null, unsent: null, sent: null };

export const alertSlice = createSlice({
  name: 'alert',
  initialState,
  reducers: {
    countdownStarted(state, action: PayloadAction<number>) {
      state.countdownDeadlineMs = action.payload;
    },
    countdownCancelled(state) {
      state.countdownDeadlineMs = null;
    },
    alertFailed(state) {
      if (state.unsent) state.unsent.hasFailed = true;
    },
    /** The server's record of her open alert, or null when it has none. */
    alertSynchronized: (_, { payload: alert }: PayloadAction<Alert | null>) => ({
      ...initialState,
      sent: alert?.status === 'resolved' ? null : alert,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(alertRaised, (_, { payload }) => ({
        ...initialState,
        unsent: { ...payload, hasFailed: false },
      }))
      .addCase(fixReceived, (state, { payload }) => {
        if (state.unsent) state.unsent.fix = payload;
      })
      .addCase(alertResolved, () => initialState)
      .addCase(accountCleared, () => initialState),
  selectors: {
    /** The id that the phone generated for her open alert. */
    selectOpenAlertId: (state) => state.unsent?.id ?? state.sent?.requestId ?? null,
  },
});

export const { countdownStarted, countdownCancelled, alertFailed, alertSynchronized } =
  alertSlice.actions;
export const { selectOpenAlertId } = alertSlice.selectors;
