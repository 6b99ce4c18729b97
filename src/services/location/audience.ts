import { queryKeys } from '@/lib/queryKeys';
import type { OutgoingShare } from '@/services/api/types';
import { onQueryDataChange } from '@/services/cache/queryClient';
import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { combineUnsubscribes } from '@/services/lifecycle';
import { projectShares, type ShareView } from '@/services/outbox/projections';
import { REVOKING_WRITE_KINDS, UNLINKING_WRITE_KINDS } from '@/services/outbox/writes';
import { selectOpenAlertId } from '@/store/alertSlice';
import { selectHasQueuedWrite, selectQueuedWrites } from '@/store/outboxSlice';

function getConfirmedShares({ queryClient }: ServiceContext): OutgoingShare[] {
  return queryClient.getQueryData<OutgoingShare[]>(queryKeys.outgoingShares) ?? [];
}

/** Her unexpired shares, with the queued writes applied. A trip check-in is among them. */
function listShares(context: ServiceContext): ShareView[] {
  const { store, queryClient, clock } = context;
  return projectShares(
    {
      shares: getConfirmedShares(context),
      contacts: queryClient.getQueryData(queryKeys.contacts),
      checkIns: queryClient.getQueryData(queryKeys.openCheckIns),
    },
    selectQueuedWrites(store.getState()),
    clock.getServerNow(),
  );
}

/** Whether anything needs fixes, including what the server does not know of yet. */
export function isTrackingRequired(context: ServiceContext): boolean {
  const state = context.store.getState();
  if (!state.session.isSignedIn) return false;
  if (state.alert.countdownDeadlineMs !== null || selectOpenAlertId(state)) return true;
  return listShares(context).length > 0;
}

/** Whether the server has a viewer for a point, and would show it to nobody she has excluded. */
export function canSendPoints(context: ServiceContext): boolean {
  const state = context.store.getState();
  if (!state.session.isSignedIn) return false;
  // An alert goes to all her contacts, so only a block or a removal narrows its audience.
  if (state.alert.sent) return !selectHasQueuedWrite(state, ...UNLINKING_WRITE_KINDS);
  if (selectHasQueuedWrite(state, ...REVOKING_WRITE_KINDS)) return false;
  return listShares(context).some((share) => !share.isWaiting);
}

/** One id for each grant of access that the server has confirmed. */
export function listGrantIds(context: ServiceContext): string[] {
  const { sent } = context.store.getState().alert;
  const shareIds = getConfirmedShares(context).map((share) => share.viewerId + share.startedAt);
  return sent ? [...shareIds, sent.id] : shareIds;
}

/** Calls `listener` whenever a result of the functions above may have changed. */
export function onAudienceChange(context: ServiceContext, listener: () => void): Unsubscribe {
  return combineUnsubscribes([
    context.store.subscribe(listener),
    onQueryDataChange(context.queryClient, queryKeys.outgoingShares, listener),
    onQueryDataChange(context.queryClient, queryKeys.openCheckIns, listener),
  ]);
}
