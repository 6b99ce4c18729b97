import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { ReadinessRow } from '@/features/readiness/ReadinessRow';
import { AccountRows } from '@/features/settings/AccountRows';
import { ProfileCard } from '@/features/settings/ProfileCard';
import { SelectRow } from '@/features/settings/SelectRow';
import { listShareDurations } from '@/features/sharing/shareDurations';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/language';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = useRuntime();
  const { isCountdownEnabled, shareDurationS, language, updateSettings, setLanguage } =
    useSettings();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProfileCard />
      <RowGroup>
        <SwitchRow
          icon="timer-outline"
          title={t('settings.countdown')}
          subtitle={isCountdownEnabled ? t('settings.countdownOn') : t('settings.countdownOff')}
          isOn={isCountdownEnabled}
          onChange={(isOn) => updateSettings({ isCountdownEnabled: isOn })}
        />
        <SelectRow
          icon="navigate-outline"
          title={t('settings.shareDuration')}
          options={listShareDurations(t)}
          value={shareDurationS}
          onChange={(durationS) => updateSettings({ shareDurationS: durationS })}
        />
        <SelectRow
          icon="language-outline"
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        <ReadinessRow />
        <Row
          icon="lock-closed-outline"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <AccountRows />
      <Text variant="caption" color="secondary" isCentered>
        {t('settings.version', { version: config.appVersion })}
      </Text>
    </Screen>
  );
}
