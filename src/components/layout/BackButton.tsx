import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { ForegroundColor } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

export function BackButton({ color }: { color?: ForegroundColor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      color={color}
      onPress={() => navigation.goBack()}
      style={styles.button}
    />
  );
}

// Aligns the chevron, not its touch target, with the gutter.
const styles = StyleSheet.create({ button: { marginStart: -spacing.lg, marginEnd: -spacing.md } });
