import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { CallContactButton } from '@/features/sharing/CallContactButton';
import { SharedPointView } from '@/features/sharing/SharedPointView';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { ContactTripCard } from '@/features/trips/ContactTripCard';
import { useIncomingShares } from '@/hooks/useIncomingShares';
import type { ScreenProps } from '@/navigation/routes';

export function ContactMapScreen({ route }: ScreenProps<'ContactMap'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const contactsQuery = useAcceptedContacts();
  const sharesQuery = useIncomingShares();
  const contact = contactsQuery.data?.find((candidate) => candidate.userId === userId);
  const share = sharesQuery.data?.find(({ sharerId }) => sharerId === userId);
  const header = <ScreenHeader title={contact?.name ?? t('sharing.map.unknownContact')} />;

  if (contact && share?.point) {
    return (
      <Screen isScrollable={false} header={header}>
        <SharedPointView contact={contact} share={share} point={share.point} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={contact && <CallContactButton name={contact.name} phone={contact.phone} />}
    >
      <ContactTripCard userId={userId} />
      <QueryView<unknown>
        query={contactsQuery.data ? sharesQuery : contactsQuery}
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {() =>
          contact && share ? (
            <EmptyState
              icon="locate-outline"
              title={t('sharing.map.noPoint')}
              message={t('sharing.map.noPointMessage')}
            />
          ) : (
            <EmptyState
              icon="eye-off-outline"
              title={t('sharing.map.notShared')}
              message={t('sharing.map.notSharedMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
