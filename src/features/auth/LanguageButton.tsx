import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES } from '@/i18n/language';
import { colors } from '@/theme/colors';
import { radius, size, spacing } from '@/theme/metrics';

/** Switches to the other language, which it names in that language's own script. */
export function LanguageButton(): ReactElement {
  const { language, setLanguage } = useSettings();
  const otherLanguage = language === 'en' ? 'ur' : 'en';

  return (
    <Touchable
      aria-label={LANGUAGE_NAMES[otherLanguage]}
      accessibilityLanguage={otherLanguage}
      onPress={() => setLanguage(otherLanguage)}
      style={styles.button}
    >
      <Text weight="medium" color="inverse">
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.dark.raised,
  },
});
