import type { ReactElement } from 'react';

import { IncomingAlertNotice } from '@/features/alerts/IncomingAlertNotice';
import { OwnAlertNotice } from '@/features/alerts/OwnAlertNotice';
import { useIncomingAlerts } from '@/hooks/useIncomingAlerts';

/** Leads back to her own open alert and to those of her contacts. Its parent sets the gap. */
export function OpenAlertBanner(): ReactElement {
  const { data: incomingAlerts = [] } = useIncomingAlerts();
  return (
    <>
      <OwnAlertNotice />
      <IncomingAlertNotice alerts={incomingAlerts} />
    </>
  );
}
