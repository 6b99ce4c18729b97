import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { SectionHeading } from '@/features/buses/SectionHeading';
import { LocationAccessState } from '@/features/location/LocationAccessState';
import { BackgroundDisclosureSheet } from '@/features/sharing/BackgroundDisclosureSheet';
import { ContactChoices } from '@/features/sharing/ContactChoices';
import type { AcceptedContact } from '@/features/sharing/useAcceptedContacts';
import { useBackgroundDisclosure } from '@/features/sharing/useBackgroundDisclosure';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { formatError } from '@/lib/formatError';
import type { City } from '@/services/api/types';

import { DestinationChoices } from './DestinationChoices';
import type { BoardableBus } from './tripOptions';
import { useLeaveOnceStarted } from './useLeaveOnceStarted';
import { useTripForm } from './useTripForm';

interface TripFormProps {
  header: ReactNode;
  busChoices: ReactNode;
  city: City;
  bus: BoardableBus;
  contacts: AcceptedContact[];
}

export function TripForm({ header, busChoices, city, bus, contacts }: TripFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useTripForm(city.id, bus, contacts);
  const disclosure = useBackgroundDisclosure();
  const isStarted = useLeaveOnceStarted(disclosure);
  const isConnected = useConnectionStatus() === 'online';

  function renderProblem(): ReactNode {
    if (isStarted) return null;
    if (form.missingField) {
      return <Notice tone="danger" message={t(`trips.start.missing.${form.missingField}`)} />;
    }
    if (form.error) {
      return (
        <Notice
          tone="danger"
          title={t('trips.start.failed')}
          message={formatError(t, form.error)}
        />
      );
    }
    return (
      !isConnected && <Notice icon="cloud-offline-outline" message={t('trips.start.offline')} />
    );
  }

  const footer = (
    <>
      {renderProblem()}
      <Button
        label={t('trips.start.submit')}
        icon="eye-outline"
        isLoading={form.isPending || isStarted}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <LocationAccessState layout="notice" reason={t('trips.start.locationReason')} />
      <SectionHeading title={t('trips.start.bus')} />
      {busChoices}
      <SectionHeading title={t('trips.start.destination')} />
      <QueryView isCompact query={form.tripQuery}>
        {() => (
          <DestinationChoices
            stops={form.destinations}
            destination={form.destination}
            city={city}
            onChange={form.setDestination}
          />
        )}
      </QueryView>
      <SectionHeading title={t('trips.start.watchers')} />
      <ContactChoices
        contacts={contacts}
        selectedIds={form.watcherIds}
        onChange={form.setWatcherIds}
      />
      <Text variant="label" color="secondary">
        {t('trips.start.explanation')}
      </Text>
      <BackgroundDisclosureSheet disclosure={disclosure} />
    </Screen>
  );
}
