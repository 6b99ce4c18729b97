import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton } from '@/components/layout/EmergencyCallButton';
import { Screen } from '@/components/layout/Screen';
import { AlertHeader } from '@/features/alerts/AlertHeader';
import { AlertLocationCard } from '@/features/alerts/AlertLocationCard';
import { HeaderAlertButton } from '@/features/alerts/HeaderAlertButton';
import { OpenAlertBanner } from '@/features/alerts/OpenAlertBanner';
import { RecipientList } from '@/features/alerts/RecipientList';
import { listExpectedRecipients } from '@/features/alerts/recipients';
import { ResolveButton } from '@/features/alerts/ResolveButton';
import { ResolveSheet } from '@/features/alerts/ResolveSheet';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCityName } from '@/hooks/useCityName';
import { useCurrentCity } from '@/hooks/useCurrentCity';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useToast } from '@/hooks/useToast';

export function PracticeAlertView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { showToast } = useToast();
  const location = useCurrentLocation();
  const cityName = useCityName(useCurrentCity()?.id);
  const { data: contacts } = useAcceptedContacts();
  useAnnouncement(t('alerts.practice.activeTitle'));

  function finishPractice(): void {
    showToast(t('alerts.practice.finished'));
    navigation.goBack();
  }

  return (
    <Screen
      hero={
        <AlertHeader
          overline={t('alerts.practice.label')}
          title={t('alerts.practice.activeTitle')}
          message={t('alerts.practice.activeHint')}
          action={<HeaderAlertButton label={t('alerts.practice.realAlert')} />}
        />
      }
      footer={
        <>
          <EmergencyCallButton />
          <ResolveButton onPress={() => setIsConfirming(true)} />
        </>
      }
    >
      <OpenAlertBanner />
      <AlertLocationCard location={location} />
      <RecipientList
        recipients={listExpectedRecipients(contacts ?? [], cityName, 'practice')}
        isComplete={contacts !== undefined}
      />
      <ResolveSheet
        isVisible={isConfirming}
        message={t('alerts.practice.resolveMessage')}
        onConfirm={finishPractice}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
