import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { getScript } from '@/i18n/bidi';
import { colors, foregroundColors } from '@/theme/colors';
import { borderWidth, radius, size, spacing } from '@/theme/metrics';
import { getFontStyle, textVariants, type TextVariant } from '@/theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  /** Keeps phone numbers and codes left-to-right in Urdu. */
  isLtr?: boolean;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  variant = 'body',
  isLtr = false,
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactElement {
  const { direction } = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const isRtl = direction === 'rtl' && !isLtr;
  const script = getScript(props.value || props.placeholder || null, direction);
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getFontStyle(variant, isLtr ? 'latin' : script);

  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={foregroundColors.secondary}
        selectionColor={colors.brand[300]}
        cursorColor={colors.brand[500]}
        maxFontSizeMultiplier={textVariants[variant].maxScale}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily, fontSize },
          isRtl ? styles.rtl : styles.ltr,
          props.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: borderWidth.hairline,
    borderColor: colors.surface.field,
    backgroundColor: colors.surface.field,
  },
  focused: { borderColor: colors.brand[500], backgroundColor: colors.surface.card },
  invalid: { borderColor: colors.danger.main },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    padding: 0,
    color: foregroundColors.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Unlike Text, TextInput does not mirror its alignment with the layout direction.
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  multiline: {
    minHeight: size.illustration,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
