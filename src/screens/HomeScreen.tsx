import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MapPanel } from '@/components/layout/MapPanel';
import { Screen } from '@/components/layout/Screen';
import { AlertButton } from '@/features/alerts/AlertButton';
import { OpenAlertBanner } from '@/features/alerts/OpenAlertBanner';
import { NetworkView } from '@/features/buses/NetworkView';
import { HomeMap } from '@/features/home/HomeMap';
import { HomeStopList } from '@/features/home/HomeStopList';
import { useHomeStops } from '@/features/home/useHomeStops';
import { ReadinessPrompt } from '@/features/readiness/ReadinessPrompt';
import { HomeHeader } from '@/features/sharing/HomeHeader';
import { TripHeader } from '@/features/trips/TripHeader';
import { WatchedTripNotices } from '@/features/trips/WatchedTripNotices';
import { useCityNetwork } from '@/hooks/useCityNetwork';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useOwnCheckIn } from '@/hooks/useOwnCheckIn';

export function HomeScreen(): ReactElement {
  const networkQuery = useCityNetwork();
  const position = useCurrentPosition();
  const ownCheckIn = useOwnCheckIn();
  const homeStops = useHomeStops(networkQuery.data, position);

  const header = (
    <ScrollView bounces={false} style={styles.header}>
      {ownCheckIn ? <TripHeader state={ownCheckIn} /> : <HomeHeader />}
    </ScrollView>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <HomeMap network={networkQuery.data} position={position} homeStops={homeStops} />
      <MapPanel footer={<AlertButton />}>
        <OpenAlertBanner />
        <WatchedTripNotices />
        <ReadinessPrompt />
        <NetworkView isCompact query={networkQuery}>
          {({ city }) => <HomeStopList city={city} position={position} homeStops={homeStops} />}
        </NetworkView>
      </MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text the header scrolls, so that it never pushes the Alert button off the screen.
  header: { zIndex: 1, flexGrow: 0, flexShrink: 0, maxHeight: '56%' },
});
