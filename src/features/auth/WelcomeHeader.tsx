import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { StatusHeader } from '@/components/layout/StatusHeader';
import { useIsHeightLimited } from '@/components/layout/useIsHeightLimited';
import { Text } from '@/components/ui/Text';
import { LanguageButton } from '@/features/auth/LanguageButton';
import { colors } from '@/theme/colors';
import { radius, size, spacing } from '@/theme/metrics';

import logo from '../../../assets/logo.png';

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation();
  // On a short screen or with large text, the logo would push the form out of view.
  const hasLogo = !useIsHeightLimited();
  return (
    <StatusHeader
      title={t('common.appName')}
      titleVariant="display"
      action={!hasLogo && <LanguageButton />}
      top={
        hasLogo && (
          <View style={styles.top}>
            <View aria-hidden style={styles.logoTile}>
              <Image source={logo} style={styles.logo} />
            </View>
            <LanguageButton />
          </View>
        )
      }
    >
      <Text color="inverseSecondary" style={styles.tagline}>
        {t('auth.welcome.tagline')}
      </Text>
    </StatusHeader>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  logoTile: {
    marginTop: spacing.xxl,
    marginBottom: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.brand[500],
  },
  logo: { width: size.logo, height: size.logo },
  tagline: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
