import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { spacing } from '@/theme/metrics';

interface SearchFieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="secondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginEnd: -spacing.md } });
