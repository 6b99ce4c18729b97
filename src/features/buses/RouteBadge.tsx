import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, size, spacing } from '@/theme/metrics';

const MAX_SHORT_NAME_LENGTH = 5;
const MAX_FONT_SCALE = 1.3;

/** Some feeds give a route only a long name, which is set smaller on two lines. */
export function RouteBadge({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.badge}>
      <Text
        variant={name.length > MAX_SHORT_NAME_LENGTH ? 'caption' : 'label'}
        weight="medium"
        color="inverse"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: size.avatar,
    maxWidth: size.alertButton,
    justifyContent: 'center',
    minHeight: spacing.xxl,
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.brand[500],
  },
});
