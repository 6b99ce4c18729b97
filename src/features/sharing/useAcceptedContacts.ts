import { getContactName } from '@/features/contacts/contactList';
import { useContacts } from '@/hooks/useContacts';

export interface AcceptedContact {
  userId: string;
  name: string;
  phone: string;
}

interface AcceptedContactsQuery {
  data: AcceptedContact[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** The contacts who get her alerts and whom she can share with, in the shape that QueryView takes. */
export function useAcceptedContacts(): AcceptedContactsQuery {
  const { data, error, refetch } = useContacts();
  const contacts = data?.flatMap((contact) =>
    contact.status === 'accepted' && contact.userId
      ? [{ userId: contact.userId, name: getContactName(contact), phone: contact.phone }]
      : [],
  );
  return { data: contacts, error, refetch };
}
