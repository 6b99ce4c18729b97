import type { ReactElement } from 'react';

export function TripHeader(): ReactElement | null {
  return null;
}
