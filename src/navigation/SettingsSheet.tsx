import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AutoScreen } from '~/screens/auto/AutoScreen';
import { ContactScreen } from '~/screens/contact/ContactScreen';
import { OpenSourceScreen } from '~/screens/OpenSourceScreen';
import { SettingsScreen } from '~/screens/settings/SettingsScreen';

import type { SettingsRoutes } from './types';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsSheet() {
  return (
    // An iPhone's sheet starts below the status bar, so it has its own insets.
    <SafeAreaProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Auto">
          {() => <AutoScreen backTo="Settings" />}
        </Stack.Screen>
        <Stack.Screen name="Contact" component={ContactScreen} />
        <Stack.Screen name="OpenSource" component={OpenSourceScreen} />
      </Stack.Navigator>
    </SafeAreaProvider>
  );
}
