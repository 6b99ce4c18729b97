import type { ReactElement } from 'react';

export function ReadinessRow(): ReactElement | null {
  return null;
}
