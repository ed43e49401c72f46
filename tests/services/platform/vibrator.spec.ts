import { impactAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { createVibrator } from '~/services/platform/vibrator';

import { moveApp, settle } from './support/phone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
const vibrate = jest.spyOn(Vibration, 'vibrate');
const cancel = jest.spyOn(Vibration, 'cancel');

it('repeats a pattern that starts at once, until it is stopped', () => {
  const vibrator = createVibrator();
  vibrator.loop();
  expect(vibrate).toHaveBeenCalledWith([0, 700, 300], true);
  expect(cancel).not.toHaveBeenCalled();
  vibrator.stop();
  expect(cancel).toHaveBeenCalled();
});

it('lets no buzz or tap replace the pattern', () => {
  const vibrator = createVibrator();
  vibrator.loop();
  vibrator.buzz();
  vibrator.tap();
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(impactAsync).not.toHaveBeenCalled();

  vibrator.stop();
  vibrator.buzz();
  vibrator.tap();
  expect(vibrate).toHaveBeenLastCalledWith(800);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('starts the pattern again on returning to the app, unless it was stopped', () => {
  const vibrator = createVibrator();
  vibrator.loop();
  ['background', 'active'].forEach(moveApp);
  expect(vibrate).toHaveBeenCalledTimes(2);

  vibrator.stop();
  ['background', 'active'].forEach(moveApp);
  expect(vibrate).toHaveBeenCalledTimes(2);
});

it('only logs a tap on a phone that has no haptics', async () => {
  impactAsync.mockRejectedValueOnce(new Error('Unavailable'));
  createVibrator().tap();
  await settle();
  expect(console.warn).toHaveBeenCalledTimes(1);
});
