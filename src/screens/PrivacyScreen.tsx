import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

const TOPICS = [
  { name: 'location', icon: 'location-outline' },
  { name: 'alerts', icon: 'alert-circle-outline' },
  { name: 'trips', icon: 'bus-outline' },
  { name: 'ratings', icon: 'shield-checkmark-outline' },
  { name: 'account', icon: 'person-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} accessible tabIndex={0} style={styles.card}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <Text weight="medium">{t(`settings.privacy.${name}.title`)}</Text>
            <Text variant="label" color="secondary">
              {t(`settings.privacy.${name}.body`)}
            </Text>
          </View>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xs },
});
