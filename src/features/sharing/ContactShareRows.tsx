import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { ShareSwitchRow } from '@/features/sharing/ShareSwitchRow';
import { useIncomingShares } from '@/hooks/useIncomingShares';
import { useServerNow } from '@/hooks/useServerNow';
import { formatAge } from '@/lib/format';
import type { Contact } from '@/services/api/types';

const AGE_REFRESH_INTERVAL_MS = 5_000;

export function ContactShareRows({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: shares } = useIncomingShares();
  const nowMs = useServerNow(AGE_REFRESH_INTERVAL_MS);
  const { userId } = contact;
  if (!userId) return null;

  function getLocationSubtitle(): string | undefined {
    if (!shares) return undefined;
    const share = shares.find(({ sharerId }) => sharerId === userId);
    if (!share) return t('sharing.map.notShared');
    return share.point
      ? t('sharing.contact.updated', { age: formatAge(t, share.point.recordedAt, nowMs) })
      : t('sharing.map.noPoint');
  }

  return (
    <>
      <ShareSwitchRow viewerId={userId} />
      <Row
        title={t('sharing.contact.seeHers')}
        subtitle={getLocationSubtitle()}
        onPress={() => navigation.navigate('ContactMap', { userId })}
      />
    </>
  );
}
