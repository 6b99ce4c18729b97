import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocationAccess } from '@/features/location/useLocationAccess';
import { BackgroundDisclosureSheet } from '@/features/sharing/BackgroundDisclosureSheet';
import { formatShareState, getSharingStatus } from '@/features/sharing/sharingStatus';
import { useBackgroundDisclosure } from '@/features/sharing/useBackgroundDisclosure';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useOutgoingShares } from '@/hooks/useOutgoingShares';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import { useSettings } from '@/hooks/useSettings';
import { useSharingHealth } from '@/hooks/useSharingHealth';

/** Shares with one contact for the duration chosen in Settings. */
export function ShareSwitchRow({ viewerId }: { viewerId: string }): ReactElement {
  const { t } = useTranslation();
  const { shares, startShare, stopShare } = useOutgoingShares();
  const { shareDurationS } = useSettings();
  const health = useSharingHealth();
  const connectionStatus = useConnectionStatus();
  const accessIssue = useLocationAccess();
  const disclosure = useBackgroundDisclosure();
  const isStopQueued = useQueuedWrites('stopShare').some((write) => write.viewerId === viewerId);
  const share = shares.find((candidate) => candidate.viewerId === viewerId);

  function getSubtitle(): string {
    if (share) {
      return formatShareState(
        t,
        share,
        getSharingStatus([share], health.status, connectionStatus === 'offline'),
      );
    }
    return isStopQueued && connectionStatus !== 'online'
      ? t('sharing.contact.stopWaiting')
      : t('sharing.contact.off');
  }

  function setSharing(isOn: boolean): void {
    if (isOn) {
      startShare(viewerId, shareDurationS);
      void disclosure.ensureLocationAccess();
    } else {
      stopShare(viewerId);
    }
  }

  return (
    <>
      <SwitchRow
        title={t('sharing.contact.shareMine')}
        subtitle={getSubtitle()}
        isOn={share !== undefined}
        onChange={setSharing}
      />
      {share && accessIssue && (
        <Row
          icon="warning-outline"
          title={accessIssue.title}
          subtitle={accessIssue.instruction}
          onPress={accessIssue.action.onPress}
        />
      )}
      {share && <BackgroundDisclosureSheet disclosure={disclosure} />}
    </>
  );
}
