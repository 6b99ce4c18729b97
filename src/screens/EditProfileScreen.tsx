import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryView } from '@/components/ui/QueryView';
import { ProfileEditor } from '@/features/profile/ProfileEditor';
import { useUser } from '@/hooks/useUser';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Screen header={<ScreenHeader title={t('settings.profile.title')} />}>
      <QueryView query={user}>{(data) => <ProfileEditor user={data} />}</QueryView>
    </Screen>
  );
}
