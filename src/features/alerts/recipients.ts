import type { TFunction } from 'i18next';

import type { AcceptedContact } from '@/features/sharing/useAcceptedContacts';
import { formatList, formatTime } from '@/lib/format';
import type { AlertDelivery } from '@/services/api/types';

const MAX_NAMED_CONTACT_COUNT = 3;

export type RecipientStatus =
  'waiting' | 'practice' | 'sending' | 'sent' | 'texted' | 'seen' | 'retrying';

export interface Recipient {
  id: string;
  type: AlertDelivery['recipientType'];
  /** The contact's name, or the authority's city when it is known. */
  name?: string;
  status: RecipientStatus;
  updatedAt?: string;
}

function getDeliveryStatus({ state, channel }: AlertDelivery): RecipientStatus {
  switch (state) {
    case 'queued':
      return 'sending';
    case 'delivered':
      return channel === 'sms' ? 'texted' : 'sent';
    case 'acknowledged':
      return 'seen';
    case 'failed':
      return 'retrying';
  }
}

export function listRecipients(deliveries: AlertDelivery[]): Recipient[] {
  return deliveries.map((delivery) => ({
    id: delivery.recipientId,
    type: delivery.recipientType,
    name: delivery.displayName,
    status: getDeliveryStatus(delivery),
    updatedAt: delivery.updatedAt,
  }));
}

/** Whom the server will alert, for an alert that it does not have. */
export function listExpectedRecipients(
  contacts: AcceptedContact[],
  cityName: string | undefined,
  status: RecipientStatus,
): Recipient[] {
  return [
    ...contacts.map<Recipient>(({ userId, name }) => ({
      id: userId,
      type: 'contact',
      name,
      status,
    })),
    { id: 'authority', type: 'authority', name: cityName, status },
  ];
}

export function formatRecipientName(t: TFunction, { type, name = '' }: Recipient): string {
  return type === 'authority' ? t('alerts.recipients.authority') : name;
}

export function formatRecipientStatus(t: TFunction, { status, updatedAt }: Recipient): string {
  return t(`alerts.recipients.status.${status}`, { time: updatedAt ? formatTime(updatedAt) : '' });
}

function listContactPhrases(t: TFunction, contacts: AcceptedContact[] | undefined): string[] {
  if (!contacts) return [t('alerts.confirm.yourContacts')];
  return contacts.length > MAX_NAMED_CONTACT_COUNT
    ? [t('alerts.confirm.contactCount', { count: contacts.length })]
    : contacts.map(({ name }) => name);
}

/** "Amna, Hira and the Karachi rescue desk". An undefined argument has not loaded yet. */
export function formatAudience(
  t: TFunction,
  contacts: AcceptedContact[] | undefined,
  cityName: string | undefined,
): string {
  const authority = cityName
    ? t('alerts.confirm.cityAuthority', { cityName })
    : t('alerts.confirm.authority');
  return formatList(t, [...listContactPhrases(t, contacts), authority]);
}
