import type { ReactElement } from 'react';

export function HomeHeader(): ReactElement | null {
  return null;
}
