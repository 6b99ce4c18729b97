import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

/** Sits closer to the card below it than the screen's gap would put it. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: -spacing.xs } });
