import type { Contact } from '@/services/api/types';

import { createFakeUuid } from '../device';
import type { FakeData } from './data';
import { defineRoute, requireFound, toIsoTime, type Route } from './route';

const REQUEST_LIFETIME_MS = 7 * 24 * 3_600_000;

function getContact(data: FakeData, contactId: string): Contact {
  return requireFound(data.contacts.find(({ id }) => id === contactId));
}

function unlinkContact(data: FakeData, { userId }: Contact): void {
  data.outgoingShares = data.outgoingShares.filter(({ viewerId }) => viewerId !== userId);
  data.incomingShares = data.incomingShares.filter(({ sharerId }) => sharerId !== userId);
  data.incomingAlerts = data.incomingAlerts.filter(({ riderId }) => riderId !== userId);
}

function deleteContact(data: FakeData, contactId: string): void {
  unlinkContact(data, getContact(data, contactId));
  data.contacts = data.contacts.filter(({ id }) => id !== contactId);
}

export const contactRoutes: Route[] = [
  defineRoute('get', '/v1/contacts', ({ data }) => data.contacts),
  defineRoute('post', '/v1/contacts', ({ data, body: { phone }, nowMs }) => {
    const existingContact = data.contacts.find((contact) => contact.phone === phone);
    if (existingContact) return existingContact;
    const contact: Contact = {
      id: createFakeUuid(),
      status: 'pending',
      isIncoming: false,
      phone,
      formattedPhone: phone,
      displayName: null,
      userId: null,
      expiresAt: toIsoTime(nowMs + REQUEST_LIFETIME_MS),
    };
    data.contacts.push(contact);
    return contact;
  }),
  defineRoute('post', '/v1/contacts/{contact_id}/accept', ({ data, path }) => {
    const contact = getContact(data, path.contact_id);
    contact.status = 'accepted';
    contact.userId ??= createFakeUuid();
    return contact;
  }),
  defineRoute('post', '/v1/contacts/{contact_id}/block', ({ data, path }) => {
    const contact = getContact(data, path.contact_id);
    unlinkContact(data, contact);
    contact.status = 'blocked';
    return contact;
  }),
  defineRoute('post', '/v1/contacts/{contact_id}/unblock', ({ data, path }) =>
    deleteContact(data, path.contact_id),
  ),
  defineRoute('delete', '/v1/contacts/{contact_id}', ({ data, path }) =>
    deleteContact(data, path.contact_id),
  ),
];
