import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { App } from '~/App';

import { createMemoryStore } from '../standIns/memoryStore';
import { createSimulatedServices } from '../standIns/simulatedServices';

/** The app on a simulated phone, with no models and no panel, for a test to put into any state. */
export function createScriptedPhone(start: Date, stored: [string, string][]) {
  const services = createSimulatedServices(
    start,
    createMemoryStore(new Map(stored)),
  );
  // A browser has no system text size, so each new window size is given one.
  const display = { fontScale: 1 };
  Dimensions.addEventListener('change', ({ window }) =>
    Object.assign(window, display),
  );

  return {
    services,
    display,
    launch: () => registerRootComponent(() => <App services={services} />),
  };
}
