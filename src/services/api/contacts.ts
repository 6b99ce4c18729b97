import type { ApiClient } from './client';

export function listContacts(api: ApiClient, signal: AbortSignal) {
  return api.request('get', '/v1/contacts', { signal });
}

export function addContact(api: ApiClient, phone: string) {
  return api.request('post', '/v1/contacts', { body: { phone } });
}

export function changeContact(
  api: ApiClient,
  contactId: string,
  action: 'accept' | 'block' | 'unblock',
) {
  return api.request('post', `/v1/contacts/{contact_id}/${action}`, {
    path: { contact_id: contactId },
  });
}

export function removeContact(api: ApiClient, contactId: string) {
  return api.request('delete', '/v1/contacts/{contact_id}', { path: { contact_id: contactId } });
}
