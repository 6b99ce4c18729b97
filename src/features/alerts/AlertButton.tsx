import type { ReactElement } from 'react';

export function AlertButton(): ReactElement | null {
  return null;
}
