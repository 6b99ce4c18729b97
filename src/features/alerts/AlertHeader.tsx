import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/layout/BackButton';
import { StatusHeader } from '@/components/layout/StatusHeader';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing } from '@/theme/metrics';

/** A longer title, such as one with a full name, would be cut off in the display size. */
const MAX_DISPLAY_TITLE_LENGTH = 24;

interface AlertHeaderProps extends PropsWithChildren {
  title: string;
  overline?: string;
  subtitle?: string;
  /** A sentence that she must not miss, set larger and brighter than `subtitle`. */
  message?: string;
  tone?: 'dark' | 'danger';
  action?: ReactNode;
}

/** A StatusHeader whose controls sit above the title, which leaves the title the full width. */
export function AlertHeader({
  title,
  overline,
  subtitle,
  message,
  tone = 'dark',
  action,
  children,
}: AlertHeaderProps): ReactElement {
  // With large text, the overline would wrap into a narrow column between the two controls.
  const isOverlineBelowBar = useHasLargeText() && Boolean(action);

  return (
    <StatusHeader
      title={title}
      overline={isOverlineBelowBar ? overline : undefined}
      subtitle={subtitle}
      tone={tone}
      titleVariant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
      top={
        <View style={styles.bar}>
          <BackButton color="inverse" />
          <Text
            variant="label"
            color={tone === 'dark' ? 'inverseSecondary' : 'inverse'}
            style={styles.overline}
          >
            {!isOverlineBelowBar && overline}
          </Text>
          {action}
        </View>
      }
    >
      {message !== undefined && <Text color="inverse">{message}</Text>}
      {children}
    </StatusHeader>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
  overline: { flex: 1 },
});
