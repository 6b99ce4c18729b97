import type { ReactElement } from 'react';

export function WatchTripButton(_props: { stopId: string }): ReactElement | null {
  return null;
}
