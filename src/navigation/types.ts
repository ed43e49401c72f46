import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RootRoutes = {
  Welcome: undefined;
  Home: undefined;
  CameraBlocked: undefined;
  Drive: undefined;
  TripSummary: { tripId: string; from: 'Drive' | 'Home' | 'History' };
  History: undefined;
  Auto: undefined;
  SettingsSheet: NavigatorScreenParams<SettingsRoutes> | undefined;
};

/** The screens that slide inside the Settings sheet. */
export type SettingsRoutes = {
  Settings: { section: 'sms' } | undefined;
  Auto: undefined;
  Contact: { contactId?: string };
  OpenSource: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
export type SettingsNavigation = NativeStackNavigationProp<SettingsRoutes>;

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;
export type SettingsScreenProps<Name extends keyof SettingsRoutes> =
  NativeStackScreenProps<SettingsRoutes, Name>;
