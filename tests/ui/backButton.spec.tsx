import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { holdEndDrive, settle, tap, type } from './support/actions';
import { openApp, openDrive } from './support/app';
import { button, title } from './support/queries';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);
jest.replaceProperty(Platform, 'OS', 'android');
const exitApp = jest.spyOn(BackHandler, 'exitApp');

const pressBack = () =>
  settle(() => DeviceEventEmitter.emit('hardwareBackPress'));

test("Android's back button neither leaves a drive nor silences its alarm", async () => {
  const { eyes, speaker } = await openDrive();
  await pressBack();
  await eyes(['closed', 2.2]);
  await pressBack();
  expect(button("I'm awake")).toBeVisible();
  expect(speaker.controls.getState().looping).toBe('alarm');
  expect(exitApp).not.toHaveBeenCalled();
});

test('after a drive it leads Home, and then out of the app', async () => {
  await openDrive();
  await holdEndDrive();
  await pressBack();
  expect(title()).toHaveTextContent('Nightjar');
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('it asks before it loses typed text', async () => {
  await openApp();
  await tap('Settings');
  await tap('Add contact');
  await type('Name', 'Depot');
  await pressBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot');

  await pressBack();
  await tap('Discard');
  expect(title()).toHaveTextContent('Settings');
});
