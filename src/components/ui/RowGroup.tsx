import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';
import { borderWidth } from '@/theme/metrics';

/**
 * A card of rows. Every Row draws a divider above itself and the group clips the first one, so
 * rows may be conditional or come from nested components.
 */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card padding="rows" {...props}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  rows: { marginTop: -borderWidth.hairline },
});
