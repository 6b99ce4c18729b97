import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Text } from '@/components/ui/Text';
import { useAuth } from '@/hooks/useAuth';
import { useServerNow } from '@/hooks/useServerNow';
import { useToast } from '@/hooks/useToast';
import { size } from '@/theme/metrics';

interface ResendCodeButtonProps {
  phone: string;
  resendAfterS: number;
}

export function ResendCodeButton({ phone, resendAfterS }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { requestCode } = useAuth();
  const { showToast } = useToast();
  const nowMs = useServerNow();
  const [resendAtMs, setResendAtMs] = useState(nowMs + resendAfterS * 1000);
  const resend = useMutation({
    mutationFn: () => requestCode(phone),
    onSuccess: (response) => {
      setResendAtMs(nowMs + response.resendAfterS * 1000);
      showToast(t('auth.code.resent'));
    },
  });

  const remainingS = Math.ceil((resendAtMs - nowMs) / 1000);
  if (remainingS > 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="label" color="secondary" isCentered>
          {t('auth.code.resendIn', { count: remainingS })}
        </Text>
      </View>
    );
  }
  return (
    <>
      <ErrorNotice error={resend.error} />
      <Button
        label={t('auth.code.resend')}
        variant="secondary"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: size.button, justifyContent: 'center' },
});
