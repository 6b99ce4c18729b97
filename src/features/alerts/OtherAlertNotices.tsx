import type { ReactElement } from 'react';

import { IncomingAlertNotice } from '@/features/alerts/IncomingAlertNotice';
import { OwnAlertNotice } from '@/features/alerts/OwnAlertNotice';
import { useIncomingAlerts } from '@/hooks/useIncomingAlerts';

/** One notice for each open alert except `alertId`, so that every one of them is reachable. */
export function OtherAlertNotices({ alertId }: { alertId: string }): ReactElement {
  const { data: alerts = [] } = useIncomingAlerts();
  return (
    <>
      <OwnAlertNotice />
      {alerts
        .filter(({ id }) => id !== alertId)
        .map((alert) => (
          <IncomingAlertNotice key={alert.id} alerts={[alert]} />
        ))}
    </>
  );
}
