import 'react-native-gesture-handler/jestSetup';

import { act, render, screen } from '@testing-library/react-native';

import { App } from '~/App';

import { loadSampleDrives } from '../../../dev/sampleData/loadSampleDrives';
import { createSimulatedServices } from '../../../dev/standIns/simulatedServices';
import { footageOfSteps } from '../../../scripts/replay/footage';
import { setUpPhone, storeGiven } from '../../../scripts/replay/given';
import { settle, tap } from './actions';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

/** The whole app on a simulated phone, past its first run. */
export async function openApp({
  at = '2027-05-11T09:20',
  sampleDrives = 0,
  adjust = undefined,
  ...given
} = {}) {
  const services = createSimulatedServices(new Date(at));
  const { camera, clock } = services;
  if (sampleDrives) loadSampleDrives(services.store, clock.now(), sampleDrives);
  storeGiven(services, {
    ...given,
    settings: { onboardingDone: true, ...given.settings },
  });
  setUpPhone(services, given);
  adjust?.(services);

  async function mount(process) {
    render(<App services={process} />);
    await settle();
  }
  await mount(services);

  return {
    ...services,
    /** Shows the camera each step, and draws after every frame as a phone would. */
    async eyes(...steps) {
      const { samples, lengthMs } = footageOfSteps(steps, 10);
      const startMs = clock.monotonicMs();
      const reach = (ms) => clock.advance(startMs + ms - clock.monotonicMs());
      for (const sample of samples) {
        act(() => {
          reach(sample.t);
          camera.emit({ ...sample, t: clock.monotonicMs() });
        });
      }
      await settle(() => reach(lengthMs));
    },
    /** Mounts the screens anew in the same process, as Android may. */
    async remount() {
      screen.unmount();
      await mount(services);
    },
    /** A new process, which has only what was stored. */
    async relaunch() {
      screen.unmount();
      await mount(createSimulatedServices(clock.now(), services.store));
    },
    /** Changes a permission in the system's settings, and comes back. */
    setInSystemSettings: ({ permission }, status) =>
      settle(() => {
        permission.controls.setState({ status });
        services.device.setForeground(true);
      }),
  };
}

export async function openDrive(given = {}) {
  const phone = await openApp(given);
  await tap('Start drive');
  return phone;
}
