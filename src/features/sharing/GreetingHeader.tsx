import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusHeader } from '@/components/layout/StatusHeader';
import { Button } from '@/components/ui/Button';
import { formatGreeting } from '@/features/sharing/greeting';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useCityName } from '@/hooks/useCityName';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useCurrentCity } from '@/hooks/useCurrentCity';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useOutgoingShares } from '@/hooks/useOutgoingShares';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useUser';

const GREETING_REFRESH_INTERVAL_MS = 60_000;

export function GreetingHeader({ onShare }: { onShare: () => void }): ReactElement {
  const { t } = useTranslation();
  const cityName = useCityName(useCurrentCity()?.id);
  const { data: user } = useUser();
  const { data: contacts } = useAcceptedContacts();
  const { isStopWaiting } = useOutgoingShares();
  const isDisconnected = useConnectionStatus() !== 'online';
  // With large text the greeting takes three lines, and the map's room.
  const shortTitle = useHasLargeText() ? user?.displayName : null;
  const hour = new Date(useServerNow(GREETING_REFRESH_INTERVAL_MS)).getHours();

  function getSubtitle(): string | undefined {
    if (isStopWaiting && isDisconnected) return t('sharing.home.stopWaiting');
    if (!contacts) return undefined;
    return contacts.length === 0
      ? t('sharing.home.noContacts')
      : t('sharing.home.contactCount', { count: contacts.length });
  }

  return (
    <StatusHeader
      overline={cityName}
      title={shortTitle ?? formatGreeting(t, hour, user?.displayName)}
      subtitle={getSubtitle()}
      action={
        <Button
          label={t('sharing.home.share')}
          accessibilityLabel={t('sharing.home.shareLabel')}
          variant="dark"
          size="pill"
          icon="navigate"
          onPress={onShare}
        />
      }
    />
  );
}
