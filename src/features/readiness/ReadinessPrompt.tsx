import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { useReadiness } from './useReadiness';

/** Shown on Home for as long as a check fails. */
export function ReadinessPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReadiness().missingChecks.length;
  if (count === 0) return null;

  return (
    <Notice
      icon="pulse-outline"
      message={t('readiness.prompt', { count })}
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}
