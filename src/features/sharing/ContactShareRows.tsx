import type { ReactElement } from 'react';

import type { Contact } from '@/services/api/types';

export function ContactShareRows(_props: { contact: Contact }): ReactElement | null {
  return null;
}
