import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, foregroundColors } from '@/theme/colors';
import { borderWidth, iconSize, size, spacing } from '@/theme/metrics';

// Five labels stop fitting a small phone above this font scale.
const MAX_FONT_SCALE = 1.15;

// iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the default bar, this one grows with its labels, which are taller in Urdu. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={options?.title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            {options?.tabBarIcon?.({
              focused: isSelected,
              color: foregroundColors[color],
              size: iconSize.lg,
            })}
            <Text
              variant="caption"
              weight="medium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {options?.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidth.hairline,
    borderTopColor: colors.surface.border,
    backgroundColor: colors.surface.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    minHeight: size.touchTarget,
    paddingVertical: spacing.sm,
  },
});
