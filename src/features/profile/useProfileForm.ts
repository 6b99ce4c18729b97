import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useOutbox } from '@/hooks/useOutbox';
import { toAppError } from '@/lib/errors';
import { profileSchema, type ProfileValues } from '@/lib/validation';
import type { User } from '@/services/api/types';

interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  /** Rejects with an AppError when the server refuses the profile, and marks the field it names. */
  saveProfile: (values: ProfileValues) => Promise<'sent' | 'queued'>;
}

export function useProfileForm(user?: User): ProfileForm {
  const { submit } = useOutbox();
  const form = useForm<ProfileValues>({
    defaultValues: {
      displayName: user?.displayName ?? '',
      cityId: user?.cityId ?? '',
      emergencyNote: user?.emergencyNote ?? '',
    },
    resolver: zodResolver(profileSchema),
  });

  async function saveProfile(values: ProfileValues): Promise<'sent' | 'queued'> {
    try {
      const profile = { ...values, emergencyNote: values.emergencyNote || null };
      return await submit({ kind: 'updateProfile', profile });
    } catch (error) {
      const refusedField = profileSchema.keyof().safeParse(toAppError(error).field);
      if (refusedField.success) {
        form.setError(refusedField.data, { type: 'server' });
      }
      throw error;
    }
  }

  return { form, saveProfile };
}
