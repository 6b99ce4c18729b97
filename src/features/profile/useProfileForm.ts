import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useOutbox } from '@/hooks/useOutbox';
import { profileSchema, type ProfileValues } from '@/lib/validation';
import type { User } from '@/services/api/types';

interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  /** Rejects with an AppError when the server refuses the profile. */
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

  return {
    form,
    saveProfile: (values) =>
      submit({
        kind: 'updateProfile',
        profile: { ...values, emergencyNote: values.emergencyNote || null },
      }),
  };
}
