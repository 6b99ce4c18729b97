import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';
import { useOwnAlert } from '@/hooks/useOwnAlert';
import { useOwnCheckIn, type OwnCheckInState } from '@/hooks/useOwnCheckIn';
import { useToast } from '@/hooks/useToast';

import { isAnswerNeeded } from './tripPhase';
import { useOwnTrip } from './useOwnTrip';

/** Tells her of her trip's deadline and of its end on whichever screen she is. Draws nothing. */
export function TripMonitor(): ReactElement | null {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const state = useOwnCheckIn();
  const hasTrip = state !== null;
  const hadTrip = useRef(hasTrip);
  const announceEnd = useEffectEvent(() => showToast(t('trips.ended')));

  useEffect(() => {
    if (hadTrip.current && !hasTrip) announceEnd();
    hadTrip.current = hasTrip;
  }, [hasTrip]);

  return state && <PromptOpener state={state} />;
}

function PromptOpener({ state }: { state: OwnCheckInState }): null {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { phase, checkIn } = useOwnTrip(state);
  const { alert, countdownDeadlineMs } = useOwnAlert();
  // The prompt must not cover the Cancel button or the dialer of her own alert.
  const canOpen = isAnswerNeeded(state, phase) && !alert && countdownDeadlineMs === null;
  const promptKey = canOpen ? `${checkIn.deadlineAt}/${phase === 'prompted'}` : null;
  const openedKey = useRef<string | null>(null);

  // Once at each deadline and once more when it is overdue, so that she can go back from it.
  useEffect(() => {
    if (promptKey === null || promptKey === openedKey.current) return;
    openedKey.current = promptKey;
    haptics.play('warning');
    navigation.navigate('TripPrompt', undefined, { pop: true });
  }, [promptKey, navigation, haptics]);

  return null;
}
