import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCities } from '@/hooks/useCities';
import { useCityNameReader } from '@/hooks/useCityName';
import { useLanguage } from '@/hooks/useLanguage';
import { getScript } from '@/i18n/bidi';
import type { ProfileValues } from '@/lib/validation';
import { colors, foregroundColors } from '@/theme/colors';
import { borderWidth, radius, size, spacing } from '@/theme/metrics';
import { getFontStyle } from '@/theme/typography';

export function CityPicker({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const cities = useCities();
  const { field, fieldState } = useController({ control, name: 'cityId' });
  const getCityNameById = useCityNameReader();
  const script = getScript(getCityNameById(field.value) ?? null, direction);
  const { fontFamily, fontSize } = getFontStyle('body', script);

  return (
    <Field
      label={t('auth.profile.cityLabel')}
      error={fieldState.invalid ? t('auth.profile.cityRequired') : undefined}
    >
      <QueryView
        query={cities}
        isCompact
        skeleton={<Skeleton height={size.button} />}
        empty={
          <EmptyState
            isCompact
            icon="business-outline"
            title={t('auth.profile.noCities')}
            message={t('auth.profile.noCitiesHint')}
            action={{ label: t('common.retry'), onPress: () => void cities.refetch() }}
          />
        }
      >
        {(cityList) => (
          <View style={[styles.frame, fieldState.invalid && styles.invalid]}>
            <Picker
              accessibilityLabel={t('auth.profile.cityLabel')}
              prompt={t('auth.profile.cityLabel')}
              selectedValue={field.value}
              onValueChange={(cityId) => field.onChange(cityId)}
              dropdownIconColor={foregroundColors.secondary}
              style={[styles.picker, { fontFamily, fontSize }]}
              itemStyle={styles.wheel}
            >
              <Picker.Item value="" label={t('auth.profile.cityPlaceholder')} />
              {cityList.map((city) => (
                <Picker.Item key={city.id} value={city.id} label={getCityNameById(city.id)} />
              ))}
            </Picker>
          </View>
        )}
      </QueryView>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: borderWidth.hairline,
    borderColor: colors.surface.field,
    backgroundColor: colors.surface.field,
  },
  invalid: { borderColor: colors.danger.main },
  picker: {
    minHeight: size.button,
    borderWidth: 0,
    color: foregroundColors.primary,
    backgroundColor: colors.transparent,
  },
  // iOS draws an inline wheel, which is 216 points tall by default.
  wheel: { height: size.mapPreview, color: foregroundColors.primary },
});
