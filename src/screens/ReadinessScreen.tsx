import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { CheckCard } from '@/features/readiness/CheckCard';
import { useReadiness } from '@/features/readiness/useReadiness';
import { useOwnAlert } from '@/hooks/useOwnAlert';
import type { ScreenProps } from '@/navigation/routes';

export function ReadinessScreen({ navigation }: ScreenProps<'Readiness'>): ReactElement {
  const { t } = useTranslation();
  const { checks, missingChecks, isReady } = useReadiness();
  // "I'm safe" in a practice run would look like the end of her real alert.
  const hasOpenAlert = useOwnAlert().alert !== null;

  const footer = !hasOpenAlert && (
    <Button
      label={t('readiness.practice')}
      variant={isReady ? 'primary' : 'secondary'}
      icon="play-outline"
      onPress={() => navigation.navigate('AlertConfirm', { isPractice: true })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('readiness.title')} />} footer={footer}>
      {isReady && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t('readiness.summary.readyTitle')}
          message={t('readiness.summary.readyMessage')}
        />
      )}
      {missingChecks.length > 0 && (
        <Notice
          icon="pulse-outline"
          title={t('readiness.summary.missingTitle', { count: missingChecks.length })}
          message={t('readiness.summary.missingMessage')}
        />
      )}
      {checks.map((check) => (
        <CheckCard key={check.icon} check={check} />
      ))}
      {!hasOpenAlert && (
        <Text variant="label" color="secondary" isCentered style={styles.hint}>
          {t('readiness.practiceHint')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: 'auto' } });
