import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Buses: undefined;
  Contacts: undefined;
  Ratings: undefined;
  Settings: undefined;
};

/** A practice run shows the alert screens and sends nothing. */
type AlertParams = { isPractice?: boolean } | undefined;

export type RootStackParamList = {
  Welcome: undefined;
  VerifyCode: { phone: string; formattedPhone: string; resendAfterS: number };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AlertConfirm: AlertParams;
  AlertActive: AlertParams;
  IncomingAlert: { alertId: string };
  StopDetail: { cityId: string; stopId: string };
  Schedule: { cityId: string; routeId?: string; stopId?: string; destination?: string };
  StopSchedule: { cityId: string; routeId: string; directionId: string; stopId: string };
  StartTrip: { cityId: string; stopId: string };
  TripPrompt: undefined;
  AddContact: undefined;
  ContactMap: { userId: string };
  RateLocation: undefined;
  EditProfile: undefined;
  Readiness: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads the routes from this merged interface.
    interface RootParamList extends RootStackParamList {}
  }
}
