import { isNotFoundError } from '@/lib/errors';
import { queryKeys } from '@/lib/queryKeys';
import { acknowledgeAlert, createAlert, resolveAlert } from '@/services/api/alerts';
import { endCheckIn, extendCheckIn } from '@/services/api/checkIns';
import { addContact, changeContact, removeContact } from '@/services/api/contacts';
import { submitRating } from '@/services/api/ratings';
import { startShare, stopAllShares, stopShare } from '@/services/api/shares';
import type { Contact, OpenCheckIns, OutgoingShare } from '@/services/api/types';
import { updateLanguage, updateProfile } from '@/services/api/users';
import { refreshQueries, updateQueryData } from '@/services/cache/queryClient';
import { dropUserLocations, storeIncomingAlert } from '@/services/cache/updates';
import type { ServiceContext } from '@/services/context';
import { getAgeMs, toPointInput } from '@/services/location/points';
import { alertSynchronized, selectOpenAlertId } from '@/store/alertSlice';
import { selectQueuedWrites } from '@/store/outboxSlice';
import { isPastRetention } from '@/store/retention';

import {
  applyContactWrite,
  dropEndedShares,
  listUnlinkedContactIds,
  listUnlinkedUserIds,
} from './projections';
import type { Write, WriteKind, WriteOf } from './writes';

// A handler sends one write and puts its effect in the cache. The write leaves the outbox only
// after that, so a screen never shows the old state in between.
type Handlers = {
  [Kind in WriteKind]: (context: ServiceContext, write: WriteOf<Kind>) => Promise<void>;
};

/** A 404 means that an earlier attempt succeeded, or that the other person acted first. */
function ignoreNotFound(error: unknown): void {
  if (!isNotFoundError(error)) throw error;
}

function commitContactWrite({ queryClient }: ServiceContext, write: Write): void {
  const contacts = queryClient.getQueryData<Contact[]>(queryKeys.contacts) ?? [];
  for (const userId of listUnlinkedUserIds(contacts, [write])) {
    dropUserLocations(queryClient, userId);
  }
  updateQueryData<Contact[]>(
    queryClient,
    queryKeys.contacts,
    (rows) => rows && applyContactWrite(rows, write),
  );
  refreshQueries(queryClient, queryKeys.contacts);
}

function commitShareWrite(
  context: ServiceContext,
  write: Write,
  added: OutgoingShare[] = [],
): void {
  updateQueryData<OutgoingShare[]>(context.queryClient, queryKeys.outgoingShares, (shares = []) => [
    ...dropEndedShares(shares, write),
    ...added,
  ]);
}

function commitCheckInEnd(context: ServiceContext, write: Write): void {
  const { queryClient } = context;
  commitShareWrite(context, write);
  updateQueryData<OpenCheckIns>(
    queryClient,
    queryKeys.openCheckIns,
    (checkIns) => checkIns && { ...checkIns, own: null },
  );
  refreshQueries(queryClient, queryKeys.outgoingShares, queryKeys.openCheckIns);
}

const handlers: Handlers = {
  async createAlert({ api, store }, { alertId }) {
    const state = store.getState();
    const { unsent } = state.alert;
    if (unsent?.id !== alertId) return;
    const { fix } = unsent;
    const alert = await createAlert(api, {
      id: alertId,
      ageMs: getAgeMs(unsent.raisedAtMs),
      location: fix && !isPastRetention(getAgeMs(fix.timestampMs)) ? toPointInput(fix) : null,
      // The alert overtakes a queued block or removal, and must not reach that contact.
      excludedContactIds: listUnlinkedContactIds(selectQueuedWrites(state)),
    });
    // She may have resolved it meanwhile, or a socket event may have brought a newer record.
    if (store.getState().alert.unsent?.id === alertId) store.dispatch(alertSynchronized(alert));
  },

  async resolveAlert({ api, queryClient, store }, { alertId }) {
    const alert = await resolveAlert(api, alertId);
    // A delayed raise keeps the alert open. She must see that her contacts still have it.
    const state = store.getState();
    const isRaisingAgain = selectOpenAlertId(state) || state.alert.countdownDeadlineMs !== null;
    if (alert.status !== 'resolved' && !isRaisingAgain) store.dispatch(alertSynchronized(alert));
    refreshQueries(queryClient, queryKeys.openAlerts);
  },

  async acknowledgeAlert({ api, queryClient }, { alertId }) {
    storeIncomingAlert(queryClient, await acknowledgeAlert(api, alertId));
  },

  async addContact({ api, queryClient }, { phone }) {
    const contact = await addContact(api, phone);
    updateQueryData<Contact[]>(
      queryClient,
      queryKeys.contacts,
      (rows) => rows && [...rows.filter(({ id }) => id !== contact.id), contact],
    );
    refreshQueries(queryClient, queryKeys.contacts);
  },

  async acceptContact(context, write) {
    await changeContact(context.api, write.contactId, 'accept');
    commitContactWrite(context, write);
  },

  async blockContact(context, write) {
    await changeContact(context.api, write.contactId, 'block').catch(ignoreNotFound);
    commitContactWrite(context, write);
  },

  async unblockContact(context, write) {
    await changeContact(context.api, write.contactId, 'unblock').catch(ignoreNotFound);
    commitContactWrite(context, write);
  },

  async removeContact(context, write) {
    await removeContact(context.api, write.contactId).catch(ignoreNotFound);
    commitContactWrite(context, write);
  },

  async updateProfile({ api, queryClient }, { profile }) {
    const user = await updateProfile(api, profile);
    updateQueryData(queryClient, queryKeys.user, () => user);
  },

  async updateLanguage({ api }, { language }) {
    await updateLanguage(api, language);
  },

  async startShare(context, write) {
    const { viewerId, expiresAtMs } = write;
    const expiresInS =
      expiresAtMs === null ? null : Math.round((expiresAtMs - context.clock.getServerNow()) / 1000);
    if (expiresInS !== null && expiresInS <= 0) {
      // It expired in the queue, and may have been meant to shorten a share that is still on.
      return handlers.stopShare(context, { kind: 'stopShare', viewerId });
    }
    commitShareWrite(context, write, [await startShare(context.api, viewerId, expiresInS)]);
  },

  async stopShare(context, write) {
    await stopShare(context.api, write.viewerId).catch(ignoreNotFound);
    commitShareWrite(context, write);
    refreshQueries(context.queryClient, queryKeys.openCheckIns);
  },

  async stopAllShares(context, write) {
    await stopAllShares(context.api);
    commitCheckInEnd(context, write);
  },

  async submitRating({ api, queryClient }, { rating, submittedAtMs }) {
    await submitRating(api, { ...rating, ageMs: getAgeMs(submittedAtMs) });
    refreshQueries(queryClient, queryKeys.ratings());
  },

  async extendCheckIn({ api, queryClient }, { checkInId, deadlineAt }) {
    const own = await extendCheckIn(api, checkInId, deadlineAt);
    updateQueryData<OpenCheckIns>(
      queryClient,
      queryKeys.openCheckIns,
      // She may have ended the check-in since.
      (checkIns) => (checkIns?.own?.id === own.id ? { ...checkIns, own } : checkIns),
    );
    refreshQueries(queryClient, queryKeys.openCheckIns, queryKeys.outgoingShares);
  },

  async arriveCheckIn(context, write) {
    await endCheckIn(context.api, write.checkInId, 'arrive').catch(ignoreNotFound);
    commitCheckInEnd(context, write);
  },

  async cancelCheckIn(context, write) {
    await endCheckIn(context.api, write.checkInId, 'cancel').catch(ignoreNotFound);
    commitCheckInEnd(context, write);
  },
};

export function sendWrite<Kind extends WriteKind>(
  context: ServiceContext,
  write: WriteOf<Kind> & { kind: Kind },
): Promise<void> {
  return handlers[write.kind as Kind](context, write);
}
