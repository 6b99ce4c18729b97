import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { CellPreview } from '@/features/ratings/CellPreview';
import { LocationProblemCard } from '@/features/ratings/LocationProblemCard';
import { ratingFormSchema, type RatingFormValues } from '@/features/ratings/ratingForm';
import { ScoreField } from '@/features/ratings/ScoreField';
import { TagsField } from '@/features/ratings/TagsField';
import { useRatingLocation } from '@/features/ratings/useRatingLocation';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useSubmitRating } from '@/hooks/useSubmitRating';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/routes';

export function RateLocationScreen({ navigation }: ScreenProps<'RateLocation'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isOnline = useConnectionStatus() === 'online';
  const { fix, problem, isPermitted, hasEarlierRating } = useRatingLocation();
  const submission = useSubmitRating();
  const { control, handleSubmit } = useForm<RatingFormValues>({
    resolver: zodResolver(ratingFormSchema),
    defaultValues: { tags: [] },
  });
  const isSubmitted = submission.isPending || submission.isSuccess;

  // Going back without focus would close the screen on top instead, which may be an alert.
  useEffect(() => {
    if (submission.isSuccess && isFocused) navigation.goBack();
  }, [submission.isSuccess, isFocused, navigation]);

  function submitRating(values: RatingFormValues): void {
    if (!fix) return;
    submission.mutate(
      { ...values, fix },
      { onSuccess: (outcome) => outcome === 'sent' && showToast(t('ratings.form.sent')) },
    );
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={t('ratings.form.send')}
        isDisabled={!fix}
        isLoading={isSubmitted}
        onPress={handleSubmit(submitRating)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('ratings.rateHere')} />} footer={footer}>
      {fix ? <CellPreview position={fix} /> : <LocationProblemCard problem={problem} />}
      <ScoreField control={control} isDisabled={!isPermitted} />
      <TagsField control={control} isDisabled={!isPermitted} />
      {hasEarlierRating && !isSubmitted && (
        <Notice tone="brand" icon="refresh-outline" message={t('ratings.form.replaces')} />
      )}
      {fix && !isOnline && (
        <Notice icon="cloud-offline-outline" message={t('ratings.form.sendsLater')} />
      )}
      <Text variant="label" color="secondary">
        {t('ratings.form.privacy')}
      </Text>
    </Screen>
  );
}
