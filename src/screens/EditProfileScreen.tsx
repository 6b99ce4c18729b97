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
  const header = <ScreenHeader title={t('settings.profile.title')} />;

  if (user.data) return <ProfileEditor user={user.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryView query={user}>{() => null}</QueryView>
    </Screen>
  );
}
