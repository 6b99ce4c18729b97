import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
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
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useSubmitRating } from '@/hooks/useSubmitRating';
import { useToast } from '@/hooks/useToast';

export function RateLocationScreen(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isOnline = useConnectionStatus() === 'online';
  const { fix, fixProblem, isPermitted, hasEarlierRating } = useRatingLocation();
  const submission = useSubmitRating();
  const { control, handleSubmit } = useForm<RatingFormValues>({
    resolver: zodResolver(ratingFormSchema),
    defaultValues: { tags: [] },
  });
  useGoBackWhen(submission.isSuccess);

  function submitRating(values: RatingFormValues): void {
    if (!fix) return;
    submission.mutate(
      { ...values, fix },
      { onSuccess: (outcome) => outcome === 'sent' && showToast(t('ratings.form.sent')) },
    );
  }

  const footer = (
    <>
      {hasEarlierRating && submission.isIdle && (
        <Notice tone="brand" icon="refresh-outline" message={t('ratings.form.replaces')} />
      )}
      <ErrorNotice error={submission.error} />
      <Button
        label={t('ratings.form.send')}
        isDisabled={!fix}
        isLoading={submission.isPending || submission.isSuccess}
        onPress={handleSubmit(submitRating)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('ratings.rateHere')} />} footer={footer}>
      {fix ? (
        <CellPreview position={fix} />
      ) : (
        <LocationProblemCard isPermitted={isPermitted} fixProblem={fixProblem} />
      )}
      <ScoreField control={control} isDisabled={!isPermitted} />
      <TagsField control={control} isDisabled={!isPermitted} />
      {fix && !isOnline && (
        <Notice icon="cloud-offline-outline" message={t('ratings.form.sendsLater')} />
      )}
      <Text variant="label" color="secondary">
        {t('ratings.form.privacy')}
      </Text>
    </Screen>
  );
}
