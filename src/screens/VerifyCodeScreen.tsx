import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { EmergencyCallButton } from '@/components/layout/EmergencyCallButton';
import { Screen } from '@/components/layout/Screen';
import { StatusHeader } from '@/components/layout/StatusHeader';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { ResendCodeButton } from '@/features/auth/ResendCodeButton';
import { useAuth } from '@/hooks/useAuth';
import { preventLineBreaks } from '@/lib/format';
import { codeSchema, extractDigits } from '@/lib/validation';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

const formSchema = z.object({ code: codeSchema });

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { phone, formattedPhone, resendAfterS } = route.params;
  const { t } = useTranslation();
  const { signIn } = useAuth();
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(formSchema),
  });
  const verification = useMutation({
    mutationFn: (code: string) => signIn(phone, extractDigits(code)),
  });
  const submitForm = handleSubmit(({ code }) => verification.mutate(code));

  function handleCodeChange(code: string): void {
    if (verification.isPending) {
      return;
    }
    verification.reset();
    if (codeSchema.safeParse(code).success) {
      void submitForm();
    }
  }

  return (
    <Screen
      hero={
        <StatusHeader
          hasBackButton
          title={t('auth.code.title')}
          subtitle={t('auth.code.sentTo', { phone: preventLineBreaks(formattedPhone) })}
        />
      }
    >
      <TextField
        control={control}
        name="code"
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        variant="display"
        isLtr
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        invalidMessage={t('auth.code.incomplete')}
        submitError={verification.error}
        onChangeText={handleCodeChange}
        style={styles.code}
      />
      <View style={styles.actions}>
        <Button
          label={t('auth.code.signIn')}
          isLoading={verification.isPending}
          onPress={submitForm}
        />
        <ResendCodeButton phone={phone} resendAfterS={resendAfterS} />
        <EmergencyCallButton isQuiet />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: spacing.md, letterSpacing: spacing.sm, textAlign: 'center' },
  actions: { gap: spacing.sm },
});
