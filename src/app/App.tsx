import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/app/ErrorBoundary';
import { ReducedMotionProvider } from '@/app/ReducedMotionProvider';
import { RefusedWriteToasts } from '@/app/RefusedWriteToasts';
import type { Runtime } from '@/app/runtime';
import { RuntimeProvider } from '@/app/RuntimeProvider';
import { MapViewProvider } from '@/components/MapCanvas';
import { DirectionView } from '@/components/ui/DirectionView';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { useIsProfileSetupPending } from '@/features/profile/useProfileSetup';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import { getI18n } from '@/i18n/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { MapViewComponent } from '@/services/device/map/types';
import { fontAssets } from '@/theme/fonts';

interface AppProps {
  runtime: Runtime;
  MapView: MapViewComponent;
}

export function App({ runtime, MapView }: AppProps): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <MapViewProvider value={MapView}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ReducedMotionProvider>
              <AppContent />
            </ReducedMotionProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </MapViewProvider>
    </RuntimeProvider>
  );
}

function AppContent(): ReactElement | null {
  const { crashReporter } = useDevice();
  const { status } = useSession();
  const isProfileSetupPending = useIsProfileSetupPending();
  const { language } = useSettings();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the system font takes over: nothing may keep her from the Alert button.
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <DirectionView>
        <ToastProvider>
          <ErrorBoundary onError={(error) => crashReporter.captureError(error)}>
            <RootNavigator
              sessionStatus={
                status === 'signedIn' && isProfileSetupPending ? 'needsProfile' : status
              }
            />
            <RefusedWriteToasts />
          </ErrorBoundary>
        </ToastProvider>
      </DirectionView>
    </I18nextProvider>
  );
}
