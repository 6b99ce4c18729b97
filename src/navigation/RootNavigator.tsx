import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TripMonitor } from '@/features/trips/TripMonitor';
import { useLanguage } from '@/hooks/useLanguage';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { RootStackParamList } from '@/navigation/routes';
import { TabNavigator } from '@/navigation/TabNavigator';
import { useIntentNavigation } from '@/navigation/useIntentNavigation';
import { AddContactScreen } from '@/screens/AddContactScreen';
import { AlertActiveScreen } from '@/screens/AlertActiveScreen';
import { AlertConfirmScreen } from '@/screens/AlertConfirmScreen';
import { ContactMapScreen } from '@/screens/ContactMapScreen';
import { EditProfileScreen } from '@/screens/EditProfileScreen';
import { IncomingAlertScreen } from '@/screens/IncomingAlertScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ProfileSetupScreen } from '@/screens/ProfileSetupScreen';
import { RateLocationScreen } from '@/screens/RateLocationScreen';
import { ReadinessScreen } from '@/screens/ReadinessScreen';
import { ScheduleScreen } from '@/screens/ScheduleScreen';
import { StartTripScreen } from '@/screens/StartTripScreen';
import { StopDetailScreen } from '@/screens/StopDetailScreen';
import { StopScheduleScreen } from '@/screens/StopScheduleScreen';
import { TripPromptScreen } from '@/screens/TripPromptScreen';
import { VerifyCodeScreen } from '@/screens/VerifyCodeScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { colors } from '@/theme/colors';

const Stack = createNativeStackNavigator<RootStackParamList>();

const FIRST_ROUTES = {
  signedOut: 'Welcome',
  needsProfile: 'ProfileSetup',
  signedIn: 'Tabs',
} as const;

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand[500], background: colors.surface.page },
};

interface RootNavigatorProps {
  sessionStatus: keyof typeof FIRST_ROUTES;
}

export function RootNavigator({ sessionStatus }: RootNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useIntentNavigation(navigation, isReady && sessionStatus === 'signedIn');

  // A 401 removes every screen but those of her own alert, which then need a screen to go back to.
  function restoreFirstRoute(state: NavigationState | undefined): void {
    const bottomRouteName = state?.routes[0]?.name;
    if (state && (bottomRouteName === 'AlertConfirm' || bottomRouteName === 'AlertActive')) {
      const alertRoutes = state.routes.map(({ key, name, params }) => ({ key, name, params }));
      navigation.resetRoot({ routes: [{ name: FIRST_ROUTES[sessionStatus] }, ...alertRoutes] });
    }
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
      onStateChange={restoreFirstRoute}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {sessionStatus === 'signedOut' && (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </Stack.Group>
        )}
        {sessionStatus === 'needsProfile' && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {sessionStatus === 'signedIn' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="IncomingAlert"
              component={IncomingAlertScreen}
              getId={({ params }) => params.alertId}
            />
            <Stack.Screen name="StopDetail" component={StopDetailScreen} />
            <Stack.Screen name="Schedule" component={ScheduleScreen} />
            <Stack.Screen name="StopSchedule" component={StopScheduleScreen} />
            <Stack.Screen name="StartTrip" component={StartTripScreen} />
            <Stack.Screen name="TripPrompt" component={TripPromptScreen} />
            <Stack.Screen name="AddContact" component={AddContactScreen} />
            <Stack.Screen name="ContactMap" component={ContactMapScreen} />
            <Stack.Screen name="RateLocation" component={RateLocationScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Readiness" component={ReadinessScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </Stack.Group>
        )}
        <Stack.Screen
          name="AlertConfirm"
          component={AlertConfirmScreen}
          options={{ animation: 'none', gestureEnabled: false }}
        />
        <Stack.Screen
          name="AlertActive"
          component={AlertActiveScreen}
          options={{ animation: isMotionReduced ? 'none' : 'fade' }}
        />
      </Stack.Navigator>
      {isReady && sessionStatus === 'signedIn' && <TripMonitor />}
    </NavigationContainer>
  );
}
