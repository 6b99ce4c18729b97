import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { AppErrorCode } from '@/lib/errors';
import { isSupersededBy, type Write, type WriteKind } from '@/services/outbox/writes';

import { accountCleared, alertRaised, alertResolved } from './actions';
import { alertSynchronized } from './alertSlice';

export interface OutboxEntry {
  id: string;
  write: Write;
}

export interface RefusedWrite {
  id: string;
  kind: WriteKind;
  code: AppErrorCode;
}

export interface OutboxState {
  entries: OutboxEntry[];
  refusedWrites: RefusedWrite[];
}

const initialState: OutboxState = { entries: [], refusedWrites: [] };

function appendEntry(state: OutboxState, entry: OutboxEntry): void {
  state.entries = state.entries.filter(({ write }) => !isSupersededBy(write, entry.write));
  state.entries.push(entry);
}

function removeEntry(state: OutboxState, entryId: string): void {
  state.entries = state.entries.filter(({ id }) => id !== entryId);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued: (state, action: PayloadAction<OutboxEntry>) => appendEntry(state, action.payload),
    writeSettled: (state, action: PayloadAction<string>) => removeEntry(state, action.payload),
    writeDiscarded(state, action: PayloadAction<Write>) {
      state.entries = state.entries.filter(({ write }) => !shallowEqual(write, action.payload));
    },
    writeRefused(state, action: PayloadAction<RefusedWrite>) {
      removeEntry(state, action.payload.id);
      state.refusedWrites.push(action.payload);
    },
    refusalDismissed(state, action: PayloadAction<string>) {
      state.refusedWrites = state.refusedWrites.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(alertRaised, (state, { payload: { id } }) =>
        appendEntry(state, { id, write: { kind: 'createAlert', alertId: id } }),
      )
      .addCase(alertResolved, (state, { payload: { alertId, entryId } }) =>
        appendEntry(state, { id: entryId, write: { kind: 'resolveAlert', alertId } }),
      )
      // The server has her newest alert, so an "I'm safe" from before it must never be sent.
      .addCase(alertSynchronized, (state) => {
        state.entries = state.entries.filter(
          ({ write }) => write.kind !== 'createAlert' && write.kind !== 'resolveAlert',
        );
      })
      .addCase(accountCleared, () => initialState),
  selectors: {
    selectQueuedWrites: createSelector(
      (state: OutboxState) => state.entries,
      (entries) => entries.map((entry) => entry.write),
    ),
    selectHasQueuedWrite: (state, ...kinds: WriteKind[]) =>
      state.entries.some(({ write }) => kinds.includes(write.kind)),
  },
});

export const { writeQueued, writeSettled, writeDiscarded, writeRefused, refusalDismissed } =
  outboxSlice.actions;
export const { selectQueuedWrites, selectHasQueuedWrite } = outboxSlice.selectors;
