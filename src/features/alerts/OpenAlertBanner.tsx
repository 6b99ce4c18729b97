import type { ReactElement } from 'react';

export function OpenAlertBanner(): ReactElement | null {
  return null;
}
