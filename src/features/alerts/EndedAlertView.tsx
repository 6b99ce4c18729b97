import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { AlertHeader } from '@/features/alerts/AlertHeader';
import { HeaderAlertButton } from '@/features/alerts/HeaderAlertButton';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useSession } from '@/hooks/useSession';

export function EndedAlertView({ isResolveWaiting }: { isResolveWaiting: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openTextMessage } = useExternalApps();
  const { data: contacts = [] } = useAcceptedContacts();
  const isSignedOut = useSession().status === 'signedOut';
  const phones = contacts.map(({ phone }) => phone);
  const heading = isResolveWaiting ? t('alerts.ended.waitingHeading') : t('alerts.ended.heading');
  useAnnouncement(heading);

  return (
    <Screen
      hero={<AlertHeader title={t('alerts.ended.title')} action={<HeaderAlertButton />} />}
      footer={
        <>
          {isResolveWaiting && phones.length > 0 && (
            <Button
              label={t('alerts.ended.textSafe')}
              variant="secondary"
              icon="chatbubble-outline"
              onPress={() => openTextMessage(phones, t('alerts.text.safe'))}
            />
          )}
          <Button label={t('alerts.ended.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      {isResolveWaiting ? (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={heading}
          message={
            isSignedOut ? t('alerts.ended.signedOutMessage') : t('alerts.ended.waitingMessage')
          }
        />
      ) : (
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={heading}
          message={t('alerts.ended.message')}
        />
      )}
    </Screen>
  );
}
