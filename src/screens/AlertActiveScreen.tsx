import type { ReactElement } from 'react';

import { EndedAlertView } from '@/features/alerts/EndedAlertView';
import { OpenAlertView } from '@/features/alerts/OpenAlertView';
import { PracticeAlertView } from '@/features/alerts/PracticeAlertView';
import { useOwnAlert } from '@/hooks/useOwnAlert';
import type { ScreenProps } from '@/navigation/routes';

export function AlertActiveScreen({ route }: ScreenProps<'AlertActive'>): ReactElement {
  const { alert, isResolveWaiting, resolveAlert } = useOwnAlert();

  if (route.params?.isPractice) return <PracticeAlertView />;
  if (alert) return <OpenAlertView alert={alert} onResolve={resolveAlert} />;
  return <EndedAlertView isResolveWaiting={isResolveWaiting} />;
}
