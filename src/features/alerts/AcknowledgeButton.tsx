import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useHapticCue } from '@/features/alerts/useHapticCue';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useOutbox } from '@/hooks/useOutbox';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import { formatTime } from '@/lib/format';
import type { IncomingAlert } from '@/services/api/types';

export function AcknowledgeButton({ alert }: { alert: IncomingAlert }): ReactElement {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const isDisconnected = useConnectionStatus() !== 'online';
  const isQueued = useQueuedWrites('acknowledgeAlert').some(({ alertId }) => alertId === alert.id);
  const confirmation =
    alert.acknowledgedAt &&
    t('alerts.incoming.acknowledged', { time: formatTime(alert.acknowledgedAt) });
  useAnnouncement(confirmation);
  useHapticCue('success', Number(alert.acknowledgedAt !== null));

  if (confirmation) {
    return <Notice tone="success" icon="checkmark-done" message={confirmation} />;
  }
  if (isQueued && isDisconnected) {
    return <Notice icon="time-outline" message={t('alerts.incoming.acknowledgeWaiting')} />;
  }
  return (
    <Button
      label={t('alerts.incoming.acknowledge')}
      isLoading={isQueued}
      onPress={() => enqueue({ kind: 'acknowledgeAlert', alertId: alert.id })}
    />
  );
}
