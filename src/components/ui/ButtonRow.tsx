import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing } from '@/theme/metrics';

/** Buttons of equal width side by side, stacked when the text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return <View style={styles.column}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
