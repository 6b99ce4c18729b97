import type { Contact, OpenCheckIns, OutgoingShare, User } from '@/services/api/types';

import { filterWrites, UNLINKING_WRITE_KINDS, type Write } from './writes';

// The server's data as it will be once the queued writes are sent. The cache itself holds only
// what the server has confirmed, so a refused write needs no rollback.

export type ContactView = Contact & { isWaiting: boolean };

export interface ShareView {
  viewerId: string;
  /** On the server's clock. Null shares until she turns it off. */
  expiresAtMs: number | null;
  isTripOnly: boolean;
  isWaiting: boolean;
}

export function projectUser(user: User, writes: Write[]): User {
  const lastWrite = filterWrites(writes, ['updateProfile']).at(-1);
  return lastWrite ? { ...user, ...lastWrite.profile } : user;
}

function createQueuedContact(phone: string): ContactView {
  return {
    id: `queued-${phone}`,
    status: 'pending',
    isIncoming: false,
    phone,
    formattedPhone: phone,
    displayName: null,
    userId: null,
    expiresAt: null,
    isWaiting: true,
  };
}

export function applyContactWrite<Row extends Contact>(contacts: Row[], write: Write): Row[] {
  if (!('contactId' in write)) return contacts;
  if (write.kind === 'removeContact' || write.kind === 'unblockContact') {
    return contacts.filter(({ id }) => id !== write.contactId);
  }
  const status = write.kind === 'acceptContact' ? 'accepted' : 'blocked';
  return contacts.map((row) => (row.id === write.contactId ? { ...row, status } : row));
}

export function projectContacts(contacts: Contact[], writes: Write[]): ContactView[] {
  const rows = contacts.map((contact) => ({
    ...contact,
    isWaiting: writes.some((write) => 'contactId' in write && write.contactId === contact.id),
  }));
  return [
    ...writes.reduce(applyContactWrite, rows),
    ...filterWrites(writes, ['addContact']).map(({ phone }) => createQueuedContact(phone)),
  ];
}

export function listUnlinkedContactIds(writes: Write[]): string[] {
  return filterWrites(writes, UNLINKING_WRITE_KINDS).map((write) => write.contactId);
}

/** The users whom a queued block or removal cuts off. */
export function listUnlinkedUserIds(contacts: Contact[], writes: Write[]): string[] {
  const contactIds = listUnlinkedContactIds(writes);
  return contacts.flatMap(({ id, userId }) => (userId && contactIds.includes(id) ? [userId] : []));
}

/** Removes the shares that `write` ends. */
export function dropEndedShares<Share extends { viewerId: string; isTripOnly: boolean }>(
  shares: Share[],
  write: Write,
): Share[] {
  switch (write.kind) {
    case 'stopAllShares':
      return [];
    case 'stopShare':
    case 'startShare':
      return shares.filter(({ viewerId }) => viewerId !== write.viewerId);
    case 'arriveCheckIn':
    case 'cancelCheckIn':
      return shares.filter(({ isTripOnly }) => !isTripOnly);
    default:
      return shares;
  }
}

function applyShareWrite(shares: ShareView[], write: Write): ShareView[] {
  const remainingShares = dropEndedShares(shares, write);
  if (write.kind !== 'startShare') return remainingShares;
  const { viewerId, expiresAtMs } = write;
  return [...remainingShares, { viewerId, expiresAtMs, isTripOnly: false, isWaiting: true }];
}

function isUnexpired(expiresAtMs: number | null, serverNowMs: number): boolean {
  return expiresAtMs === null || expiresAtMs > serverNowMs;
}

export function projectShares(
  confirmed: { shares?: OutgoingShare[]; contacts?: Contact[]; checkIns?: OpenCheckIns },
  writes: Write[],
  serverNowMs: number,
): ShareView[] {
  const unlinkedUserIds = listUnlinkedUserIds(confirmed.contacts ?? [], writes);
  const watcherIds = confirmed.checkIns?.own?.watcherIds ?? [];

  function toShareView({ viewerId, expiresAt, isTripOnly }: OutgoingShare): ShareView {
    const expiresAtMs = expiresAt ? Date.parse(expiresAt) : null;
    // A watcher keeps seeing the trip after her own share expires.
    return !isUnexpired(expiresAtMs, serverNowMs) && watcherIds.includes(viewerId)
      ? { viewerId, expiresAtMs: null, isTripOnly: true, isWaiting: false }
      : { viewerId, expiresAtMs, isTripOnly, isWaiting: false };
  }

  return writes
    .reduce(applyShareWrite, (confirmed.shares ?? []).map(toShareView))
    .filter(({ viewerId }) => !unlinkedUserIds.includes(viewerId))
    .filter(({ expiresAtMs }) => isUnexpired(expiresAtMs, serverNowMs));
}
