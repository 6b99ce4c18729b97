import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useCityName } from '@/hooks/useCityName';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import { useUser } from '@/hooks/useUser';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const cityName = useCityName(user.data?.cityId);
  const isWaiting = useQueuedWrites('updateProfile').length > 0;

  return (
    <QueryView query={user} skeleton={<SkeletonRows rowCount={1} />} isCompact>
      {({ displayName, formattedPhone: phone }) => (
        <RowGroup>
          <Row
            leading={<Avatar name={displayName} />}
            title={displayName ?? phone}
            subtitle={cityName ? t('settings.profile.summary', { phone, cityName }) : phone}
            badge={
              isWaiting && <Badge tone="warning" icon="time-outline" label={t('common.waiting')} />
            }
            accessibilityHint={t('settings.profile.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </RowGroup>
      )}
    </QueryView>
  );
}
