import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton } from '@/components/layout/EmergencyCallButton';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <>
          <EmergencyCallButton />
          <Button label={t('common.crash.restart')} variant="secondary" onPress={onRestart} />
        </>
      }
    >
      <StatusBar style="dark" />
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}
