import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { App } from '~/App';

import { loadSampleDrives } from '../../../dev/sampleData/loadSampleDrives';
import { createSimulatedServices } from '../../../dev/standIns/simulatedServices';
import { footageOfSteps } from '../../../scripts/replay/footage';
import { setUpPhone, storeGiven } from '../../../scripts/replay/given';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

/** Runs `action`, then lets promises, transitions and the form's delay finish. */
export async function settle(action = () => {}) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

export const button = (name) => screen.getByRole('button', { name });
export const title = () => screen.getAllByRole('heading')[0];
export const announcements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

export const tap = (name, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role, { name })));

/** Both taps land before the screen has had time to change. */
export async function doubleTap(name) {
  const target = button(name);
  await act(async () => {
    fireEvent.press(target);
    await jest.advanceTimersByTimeAsync(50);
    fireEvent.press(target);
  });
  await settle();
}

export const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const holdEndDrive = () =>
  settle(() => fireGestureHandler(getByGestureTestId('end-drive')));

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
