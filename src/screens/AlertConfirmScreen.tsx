import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownView } from '@/features/alerts/CountdownView';
import { useOwnAlert } from '@/hooks/useOwnAlert';
import { usePracticeCountdown } from '@/hooks/usePracticeCountdown';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/routes';

type CountdownProps = Pick<ScreenProps<'AlertConfirm'>, 'navigation'>;

/** The runtime owns the deadline and sends the alert. This only follows it. */
function AlertCountdown({ navigation }: CountdownProps): ReactElement | null {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  const { countdownDeadlineMs, alert, sendNow, cancelCountdown } = useOwnAlert();
  const isCountingDown = countdownDeadlineMs !== null;
  const isRaised = alert !== null;

  // Android's back button is easy to hit by accident, so it neither cancels nor hides the countdown.
  usePreventRemove(isCountingDown, () => {});

  useEffect(() => {
    if (isCountingDown || !isFocused) return;
    if (isRaised) {
      navigation.popTo('AlertActive', { isPractice: false });
    } else {
      navigation.goBack();
    }
  }, [isCountingDown, isRaised, isFocused, navigation]);

  function cancelAlert(): void {
    cancelCountdown();
    showToast(t('alerts.confirm.cancelled'));
  }

  if (!isCountingDown) return null;
  return (
    <CountdownView deadlineMs={countdownDeadlineMs} onSendNow={sendNow} onCancel={cancelAlert} />
  );
}

function PracticeCountdown({ navigation }: CountdownProps): ReactElement {
  const isFocused = useIsFocused();
  const { deadlineMs, isFinished } = usePracticeCountdown();

  // `replace` acts on the top screen, which may be a contact's alert.
  useEffect(() => {
    if (isFinished && isFocused) navigation.replace('AlertActive', { isPractice: true });
  }, [isFinished, isFocused, navigation]);

  return (
    <CountdownView
      isPractice
      deadlineMs={deadlineMs}
      onSendNow={() => navigation.replace('AlertActive', { isPractice: true })}
      onCancel={() => navigation.goBack()}
    />
  );
}

export function AlertConfirmScreen({
  route,
  navigation,
}: ScreenProps<'AlertConfirm'>): ReactElement {
  return route.params?.isPractice ? (
    <PracticeCountdown navigation={navigation} />
  ) : (
    <AlertCountdown navigation={navigation} />
  );
}
