import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { DisplayProvider } from '~/components/DisplayProvider';
import { RuntimeContext } from '~/hooks/useRuntime';
import { BackButtonGuard } from '~/navigation/BackButtonGuard';
import { RootNavigator } from '~/navigation/RootNavigator';
import { CrashScreen } from '~/screens/CrashScreen';
import type { Services } from '~/services/types';
import { createRuntime, type Runtime } from '~/state/runtime';
import { fonts } from '~/theme/fonts';

// Android can mount the app anew in a process that is still running. A drive,
// and its alarm, must then come back with the screens.
const runtimes = new WeakMap<Services, Runtime>();

function runtimeFor(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}

export function App({ services }: { services: Services }) {
  const runtime = runtimeFor(services);
  const [fontsLoaded, fontError] = useFonts(fonts);
  if (!fontsLoaded && !fontError) return null;

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <BackButtonGuard />
          <DisplayProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              // The camera went down with the screens.
              onError={() => runtime.drive.getState().abort()}
            >
              <RootNavigator />
            </ErrorBoundary>
          </DisplayProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
