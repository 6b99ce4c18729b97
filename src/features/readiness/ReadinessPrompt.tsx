import type { ReactElement } from 'react';

export function ReadinessPrompt(): ReactElement | null {
  return null;
}
