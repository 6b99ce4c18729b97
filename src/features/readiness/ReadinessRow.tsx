import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';

import { ReadinessBadge } from './ReadinessBadge';

export function ReadinessRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="pulse-outline"
      title={t('readiness.title')}
      trailing={<ReadinessBadge />}
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}
