import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useRuntime } from '~/hooks/useRuntime';
import { AutoScreen } from '~/screens/auto/AutoScreen';
import { CameraBlockedScreen } from '~/screens/CameraBlockedScreen';
import { DriveScreen } from '~/screens/drive/DriveScreen';
import { HistoryScreen } from '~/screens/history/HistoryScreen';
import { HomeScreen } from '~/screens/home/HomeScreen';
import { TripSummaryScreen } from '~/screens/summary/TripSummaryScreen';
import { WelcomeScreen } from '~/screens/WelcomeScreen';
import type { Runtime } from '~/state/runtime';
import { palettes, type Scheme } from '~/theme/colors';
import { useScheme } from '~/theme/useTheme';

import { SettingsSheet } from './SettingsSheet';
import type { RootRoutes } from './types';
import { useDriveRouting } from './useDriveRouting';

const Stack = createNativeStackNavigator<RootRoutes>();

function navigationTheme(scheme: Scheme): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: { ...base.colors, background: palettes[scheme].screen },
  };
}

function firstRoute({ drive, settings }: Runtime): keyof RootRoutes {
  if (drive.getState().view) return 'Drive';
  return settings.getState().settings.onboardingDone ? 'Home' : 'Welcome';
}

export function RootNavigator() {
  const runtime = useRuntime();
  const container = useDriveRouting();
  const theme = navigationTheme(useScheme());

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={firstRoute(runtime)}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="CameraBlocked" component={CameraBlockedScreen} />
        <Stack.Screen
          name="Drive"
          component={DriveScreen}
          options={{ animation: 'fade', orientation: 'all' }}
        />
        <Stack.Screen name="TripSummary" component={TripSummaryScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Auto">
          {() => <AutoScreen backTo="Home" />}
        </Stack.Screen>
        <Stack.Screen
          name="SettingsSheet"
          component={SettingsSheet}
          options={{ presentation: 'modal' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
