import type { ReactElement } from 'react';

export function HeaderAlertButton(): ReactElement | null {
  return null;
}
