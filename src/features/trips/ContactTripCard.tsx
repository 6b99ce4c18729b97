import type { ReactElement } from 'react';

export function ContactTripCard(_props: { userId: string }): ReactElement | null {
  return null;
}
