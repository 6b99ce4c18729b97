import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { NetworkScreen } from '@/features/buses/NetworkScreen';
import { useBusText } from '@/features/buses/useBusText';
import { useStopForecast } from '@/features/buses/useStopForecast';
import { NoContactsState } from '@/features/sharing/NoContactsState';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { BusChoices } from '@/features/trips/BusChoices';
import { TripForm } from '@/features/trips/TripForm';
import { isBoardable, listBusOptions, type BoardableBus } from '@/features/trips/tripOptions';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { useServerNow } from '@/hooks/useServerNow';
import type { ScreenProps } from '@/navigation/routes';
import type { Stop } from '@/services/api/transit';

const TICK_INTERVAL_MS = 5_000;

export function StartTripScreen({ route }: ScreenProps<'StartTrip'>): ReactElement {
  const { t } = useTranslation();
  return (
    <NetworkScreen cityId={route.params.cityId} title={t('trips.title')}>
      {(network) => {
        const stop = network.stops.find(({ id }) => id === route.params.stopId);
        return stop && <StartTrip network={network} stop={stop} />;
      }}
    </NetworkScreen>
  );
}

function StartTrip({ network, stop }: { network: CityNetwork; stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const contactsQuery = useAcceptedContacts();
  const forecastQuery = useStopForecast(network, stop, nowMs);
  const buses = forecastQuery.data?.buses.filter(isBoardable) ?? [];

  // Held in state, so that her pick does not move on to the next bus when this one leaves.
  const [pickedBus, setPickedBus] = useState<BoardableBus | null>(null);
  if (!pickedBus && buses[0]) setPickedBus(buses[0]);

  const subtitle = t('trips.start.from', { stop: useBusText().getName(stop) });
  const header = <ScreenHeader title={t('trips.title')} subtitle={subtitle} />;
  const { city } = network;

  if (pickedBus && contactsQuery.data?.length) {
    return (
      <TripForm
        header={header}
        city={city}
        bus={pickedBus}
        contacts={contactsQuery.data}
        busChoices={
          <BusChoices
            options={listBusOptions(buses, pickedBus)}
            pickedBus={pickedBus}
            city={city}
            nowMs={nowMs}
            onChange={setPickedBus}
          />
        }
      />
    );
  }

  // Buses from a saved schedule cannot be picked, so they leave the view in its offline state.
  const emptyForecast = forecastQuery.data?.buses.length === 0 ? forecastQuery.data : undefined;
  return (
    <Screen header={header}>
      <QueryView
        query={contactsQuery}
        empty={
          <NoContactsState
            message={t('trips.start.noContacts')}
            onAddContact={() => navigation.navigate('AddContact')}
          />
        }
      >
        {() => (
          <QueryView query={{ ...forecastQuery, data: emptyForecast }}>
            {() => <EmptyState icon="moon-outline" title={t('buses.noMoreBuses.title')} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
