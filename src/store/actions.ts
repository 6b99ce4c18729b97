import { createAction } from '@reduxjs/toolkit';

import type { PositionFix } from '@/services/device/types';

// Actions that several slices handle, so that one storage write holds all their changes.

/** Sign-out, account deletion, or a sign-in by another account. */
export const accountCleared = createAction('account/cleared');

export const alertRaised = createAction<{
  id: string;
  raisedAtMs: number;
  fix: PositionFix | null;
}>('alert/raised');

export const alertResolved = createAction<{ alertId: string; entryId: string }>('alert/resolved');
