import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useExternalApps } from '@/hooks/useExternalApps';

import type { OwnTrip } from './useOwnTrip';

/** An answer that is stuck on the phone does not stop the deadline, so this offers a text. */
export function WaitingAnswerNotice({ trip }: { trip: OwnTrip }): ReactElement | null {
  const { t } = useTranslation();
  const { openTextMessage } = useExternalApps();
  const { waitingAnswer, isConnected, watcherPhones } = trip;
  if (waitingAnswer === null || isConnected) return null;

  const body = t(`trips.waiting.${waitingAnswer}.text`);
  return watcherPhones.length === 0 ? (
    <Notice icon="time-outline" message={t(`trips.waiting.${waitingAnswer}.title`)} />
  ) : (
    <Notice
      icon="chatbubble-outline"
      title={t(`trips.waiting.${waitingAnswer}.title`)}
      message={t('trips.waiting.textInstead', trip.watchers)}
      onPress={() => openTextMessage(watcherPhones, body)}
    />
  );
}
