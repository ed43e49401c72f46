import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Vibration } from 'react-native';

import { drawDriver } from '../../../dev/drawnDriver/drawDriver';
import { cameraFrame, mlKitFace } from '../../native/support/frames';
import { audio } from './support/audio';
import { native } from './support/camera';
import { isAndroid, moveApp, pass } from './support/phone';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const hasSmsModule = process.env.EXPO_OS === 'android';
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name === 'UnattendedSms' && hasSmsModule
        ? {}
        : expo.requireNativeModule(name),
  };
});
jest.mock('expo-contacts', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** With an empty cache, Jest compiles the whole app inside the test. */
const COLD_START_MS = 300_000;

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => pass(100));
}

async function film(seconds, look, faces) {
  const picture = drawDriver(look);
  native.detectFaces.mockReturnValue(faces);
  for (let i = 0; i < seconds * 10; i++) {
    await act(() => {
      native.output.onFrame(cameraFrame(picture));
      return pass(100);
    });
  }
}

async function sleepThroughAnAlarm() {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  await film(0.5, {}, [mlKitFace()]);
  expect(screen.getByText('Watching')).toBeOnTheScreen();

  await film(2.2, { lidOpen: 0 }, [
    mlKitFace({ leftEyeOpenProbability: 0, rightEyeOpenProbability: 0 }),
  ]);
  expect(audio.heard()).toEqual(['alarm']);
  expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);

  await press("I'm awake");
  expect(audio.heard()).toEqual([]);
}

it(
  'takes a new user through a drive, with only the native modules replaced',
  async () => {
    jest.requireActual('../../../index');
    const [[Root]] = registerRootComponent.mock.calls;
    render(<Root />);
    await act(() => pass(100));

    await press('Allow camera');
    await press('Start drive');
    expect(native.running).toBe(true);
    expect(native.createFaceDetector).toHaveBeenCalledTimes(isAndroid ? 1 : 0);

    // On iOS a face takes the real models, which the compiled worklet's test runs.
    if (isAndroid) await sleepThroughAnAlarm();

    await film(4, { present: false }, []);
    expect(screen.getByText('Face not found')).toBeOnTheScreen();
    expect(audio.heard()).toEqual(['chime']);

    await act(async () => moveApp('background'));
    expect(audio.heard()).toEqual(['stopped']);
    expect(native.running).toBe(false);
  },
  COLD_START_MS,
);
