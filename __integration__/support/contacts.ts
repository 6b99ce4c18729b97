import { AMNA } from '../../dev/fakes/api/factories';
import { fillField, openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { START_TIME_MS } from './startRuntime';
import { HOUR_MS } from './time';

export function createRequest({ isIncoming, expiresInMs = 6 * 24 * HOUR_MS }) {
  return {
    ...AMNA,
    status: 'pending',
    isIncoming,
    displayName: isIncoming ? AMNA.displayName : null,
    userId: null,
    expiresAt: new Date(START_TIME_MS + expiresInMs).toISOString(),
  };
}

export async function renderContacts(contacts, arrange?) {
  const app = await renderApp({
    arrange: (fakes) => {
      fakes.api.data.contacts = contacts.map((contact) => ({ ...contact }));
      arrange?.(fakes);
    },
  });
  await openTab('Contacts');
  return app;
}

export async function addContact(phone = '0333 5550177') {
  await pressButton('Add by phone number');
  await fillField('Her mobile number', phone);
  await pressButton('Send request');
}
