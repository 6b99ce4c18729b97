import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { CityPicker } from '@/features/profile/CityPicker';
import { MAX_NOTE_LENGTH, type ProfileValues } from '@/lib/validation';

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { t } = useTranslation();
  const note = useWatch({ control, name: 'emergencyNote' });

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('auth.profile.nameLabel')}
        invalidMessage={t('auth.profile.nameLength')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CityPicker control={control} />
      <TextField
        control={control}
        name="emergencyNote"
        label={t('auth.profile.noteLabel')}
        placeholder={t('auth.profile.notePlaceholder')}
        hint={t('auth.profile.noteHint', { length: note.length, limit: MAX_NOTE_LENGTH })}
        invalidMessage={t('auth.profile.noteLength')}
        multiline
      />
    </>
  );
}
