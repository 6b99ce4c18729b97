import type { TFunction } from 'i18next';

import type { Contact } from '@/services/api/types';
import type { ContactView } from '@/services/outbox/projections';

const MS_PER_HOUR = 3_600_000;
const HOURS_PER_DAY = 24;

/** In list order: what needs her answer comes first. */
const CONTACT_KINDS = ['incoming', 'accepted', 'outgoing', 'blocked'] as const;

export type ContactKind = (typeof CONTACT_KINDS)[number];

export function getContactKind(contact: Contact): ContactKind {
  if (contact.status !== 'pending') {
    return contact.status;
  }
  return contact.isIncoming ? 'incoming' : 'outgoing';
}

/** A request that is still in the outbox has no server id. */
export function isUnsentRequest(contact: ContactView): boolean {
  return getContactKind(contact) === 'outgoing' && contact.isWaiting;
}

export function getContactName(contact: Contact): string {
  return contact.displayName ?? contact.formattedPhone;
}

/** Orders contacts by kind and drops the requests that expired after the list was cached. */
export function listVisibleContacts(contacts: ContactView[], nowMs: number): ContactView[] {
  const unexpiredContacts = contacts.filter(
    ({ status, expiresAt }) => status !== 'pending' || !expiresAt || Date.parse(expiresAt) > nowMs,
  );
  return CONTACT_KINDS.flatMap((kind) =>
    unexpiredContacts.filter((contact) => getContactKind(contact) === kind),
  );
}

export function formatExpiry(t: TFunction, expiresAt: string, nowMs: number): string {
  const remainingHours = Math.ceil((Date.parse(expiresAt) - nowMs) / MS_PER_HOUR);
  return remainingHours < HOURS_PER_DAY
    ? t('contacts.endsInHours', { count: remainingHours })
    : t('contacts.endsInDays', { count: Math.round(remainingHours / HOURS_PER_DAY) });
}
