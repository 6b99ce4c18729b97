import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { spacing } from '@/theme/metrics';

import { MAX_TAG_COUNT, RATING_TAGS, type RatingFormValues } from './ratingForm';

interface TagsFieldProps {
  control: Control<RatingFormValues>;
  isDisabled: boolean;
}

export function TagsField({ control, isDisabled }: TagsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'tags' });
  const selectedTags = field.value;
  const isFull = selectedTags.length >= MAX_TAG_COUNT;

  return (
    <View style={styles.field}>
      <WrapRow style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('ratings.form.tagsQuestion')}
        </Text>
        <Text variant="label" color="secondary">
          {t('ratings.form.tagsLimit', { limit: MAX_TAG_COUNT })}
        </Text>
      </WrapRow>
      <WrapRow>
        {RATING_TAGS.map((tag) => {
          const isSelected = selectedTags.includes(tag);
          return (
            <Chip
              key={tag}
              role="checkbox"
              label={t(`ratings.tags.${tag}`)}
              isSelected={isSelected}
              isDisabled={isDisabled || (isFull && !isSelected)}
              onPress={() =>
                field.onChange(
                  isSelected
                    ? selectedTags.filter((other) => other !== tag)
                    : [...selectedTags, tag],
                )
              }
            />
          );
        })}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  heading: { alignItems: 'baseline' },
});
