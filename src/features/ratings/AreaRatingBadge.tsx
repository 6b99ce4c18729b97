import type { ReactElement } from 'react';

export function AreaRatingBadge(_props: { lat: number; lng: number }): ReactElement | null {
  return null;
}
