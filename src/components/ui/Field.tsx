import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/metrics';

interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above a form control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="label" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size="sm" color="danger" />
          <Text variant="label" color="dangerStrong" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="label" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flex: 1 },
});
