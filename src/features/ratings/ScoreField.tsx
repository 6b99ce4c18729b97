import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import type { RatingFormValues } from './ratingForm';
import { SCORE_NAMES, SCORES } from './ratingScale';

interface ScoreFieldProps {
  control: Control<RatingFormValues>;
  isDisabled: boolean;
}

export function ScoreField({ control, isDisabled }: ScoreFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'score' });
  const question = t('ratings.form.scoreQuestion');

  return (
    <Field error={fieldState.error && t('ratings.form.scoreRequired')}>
      <Text role="heading" variant="heading">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} style={styles.scale}>
        {SCORES.map((score) => (
          <Chip
            key={score}
            shape="square"
            label={String(score)}
            accessibilityLabel={t('ratings.form.scoreLabel', {
              score,
              meaning: t(`ratings.scores.${SCORE_NAMES[score]}`),
            })}
            isSelected={field.value === score}
            isDisabled={isDisabled}
            onPress={() => field.onChange(score)}
          />
        ))}
      </View>
      <View aria-hidden style={styles.ends}>
        <Text variant="label" color="secondary" style={styles.end}>
          {t('ratings.scores.veryUnsafe')}
        </Text>
        <Text variant="label" color="secondary" style={styles.end}>
          {t('ratings.scores.verySafe')}
        </Text>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  end: { flexShrink: 1 },
});
