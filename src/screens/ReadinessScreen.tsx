import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export function ReadinessScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Readiness" />} />;
}
