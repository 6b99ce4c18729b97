import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { EmergencyCallButton } from '@/components/layout/EmergencyCallButton';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { PhoneField } from '@/components/ui/PhoneField';
import { Text } from '@/components/ui/Text';
import { SignedOutNotice } from '@/features/auth/SignedOutNotice';
import { WelcomeHeader } from '@/features/auth/WelcomeHeader';
import { useAuth } from '@/hooks/useAuth';
import { useOwnAlert } from '@/hooks/useOwnAlert';
import { toAppError } from '@/lib/errors';
import { phoneSchema } from '@/lib/validation';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

const formSchema = z.object({ phone: phoneSchema, isWomanRider: z.boolean().refine(Boolean) });

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { requestCode } = useAuth();
  const hasOpenAlert = Boolean(useOwnAlert().alert);
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '', isWomanRider: false },
    resolver: zodResolver(formSchema),
  });
  const codeRequest = useMutation({
    mutationFn: async (phone: string) => {
      try {
        return await requestCode(phone);
      } catch (error) {
        const { code, retryAfterS = 0 } = toAppError(error);
        if (code !== 'code_resend_too_soon') {
          throw error;
        }
        // The code that was sent a moment ago is still valid.
        return { phone, formattedPhone: phone, resendAfterS: retryAfterS };
      }
    },
    onSuccess: (params) => navigation.navigate('VerifyCode', params),
  });
  // On a small phone the keyboard would hide the checkbox and its error.
  const submitForm = handleSubmit(
    ({ phone }) => codeRequest.mutate(phone),
    () => Keyboard.dismiss(),
  );

  return (
    <Screen
      hero={<WelcomeHeader />}
      footer={
        <View>
          <Button
            label={t('auth.welcome.sendCode')}
            isLoading={codeRequest.isPending}
            onPress={submitForm}
          />
          {/* During an alert, SignedOutNotice has the call button. */}
          {!hasOpenAlert && <EmergencyCallButton isQuiet />}
        </View>
      }
    >
      <SignedOutNotice />
      <View style={styles.fields}>
        <PhoneField
          control={control}
          name="phone"
          label={t('auth.welcome.phoneLabel')}
          autoComplete="tel"
          submitError={codeRequest.error}
          onChangeText={codeRequest.reset}
        />
        <Controller
          control={control}
          name="isWomanRider"
          render={({ field, fieldState }) => (
            <Field error={fieldState.invalid ? t('auth.welcome.womanRiderRequired') : undefined}>
              <Checkbox
                label={t('auth.welcome.womanRider')}
                isChecked={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <Card style={styles.consent}>
          <IconTile icon="location-outline" />
          <Text variant="label" color="secondary" style={styles.consentText}>
            {t('auth.welcome.locationNotice')}
          </Text>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  consent: { flexDirection: 'row' },
  consentText: { flex: 1 },
});
