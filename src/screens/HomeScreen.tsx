import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ConnectionChip } from '@/components/layout/ConnectionChip';
import { MapPanel } from '@/components/layout/MapPanel';
import { Screen } from '@/components/layout/Screen';
import { AlertButton } from '@/features/alerts/AlertButton';
import { OpenAlertBanner } from '@/features/alerts/OpenAlertBanner';
import { NetworkView } from '@/features/buses/NetworkView';
import { ContactRequestNotice } from '@/features/home/ContactRequestNotice';
import { HomeMap } from '@/features/home/HomeMap';
import { HomeStopList } from '@/features/home/HomeStopList';
import { IncomingShareNotice } from '@/features/home/IncomingShareNotice';
import { useHomeStops } from '@/features/home/useHomeStops';
import { ReadinessPrompt } from '@/features/readiness/ReadinessPrompt';
import { HomeHeader } from '@/features/sharing/HomeHeader';
import { TripHeader } from '@/features/trips/TripHeader';
import { WatchedTripNotices } from '@/features/trips/WatchedTripNotices';
import { useCityNetwork } from '@/hooks/useCityNetwork';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useOwnCheckIn } from '@/hooks/useOwnCheckIn';
import { spacing } from '@/theme/metrics';

export function HomeScreen(): ReactElement {
  const networkQuery = useCityNetwork();
  const position = useCurrentPosition();
  const ownCheckIn = useOwnCheckIn();
  const homeStops = useHomeStops(networkQuery.data, position);
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  // A map would leave the notices no room. A trip's header is taller, so one constraint is enough.
  const isMapHidden = ownCheckIn ? isShortScreen || hasLargeText : isShortScreen && hasLargeText;

  const header = ownCheckIn ? <TripHeader state={ownCheckIn} /> : <HomeHeader />;
  const content = (
    <>
      <OpenAlertBanner />
      <WatchedTripNotices />
      <IncomingShareNotice />
      <ContactRequestNotice />
      <ReadinessPrompt />
      <NetworkView isCompact query={networkQuery}>
        {({ city }) => <HomeStopList city={city} position={position} homeStops={homeStops} />}
      </NetworkView>
    </>
  );

  if (isMapHidden) {
    return (
      <Screen isScrollable={false} footer={<AlertButton />}>
        <ScrollView bounces={false}>
          {header}
          <View style={styles.content}>
            {!ownCheckIn && networkQuery.data && <ConnectionChip />}
            {content}
          </View>
        </ScrollView>
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <ScrollView bounces={false} style={[styles.header, hasLargeText && styles.largeTextHeader]}>
        {header}
      </ScrollView>
      <HomeMap network={networkQuery.data} position={position} homeStops={homeStops} />
      <MapPanel footer={<AlertButton />}>{content}</MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A tall header scrolls, so that it never pushes the Alert button off the screen.
  header: { zIndex: 1, flexGrow: 0, flexShrink: 0, maxHeight: '56%' },
  largeTextHeader: { maxHeight: '45%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
