import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import { device } from '~/services/platform/device';

import { moveApp, settle } from './support/phone';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization');

it("gives the app's version, random bytes and the system's settings", async () => {
  getRandomValues.mockImplementation((bytes) => bytes.fill(7));
  await device.openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
  expect(device.appVersion).toBe('1.2.3');
  expect(device.randomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

it.each(['GB', null])('gives the region %s', (regionCode) => {
  getLocales.mockReturnValue([{ regionCode }, { regionCode: 'US' }]);
  expect(device.region()).toBe(regionCode);
});

it.each([true, false, null])(
  'reads a 24-hour setting of %s',
  (uses24hourClock) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);
    expect(device.uses24HourClock()).toBe(uses24hourClock === true);
  },
);

it('keeps the screen on until the last holder lets go', () => {
  const tags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => tags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => tags.delete(tag));

  const [first, second] = [device.keepScreenOn(), device.keepScreenOn()];
  first();
  expect(tags.size).toBe(1);
  second();
  expect(tags.size).toBe(0);
});

it('only logs it when Android has no activity to keep awake', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('No activity'));
  deactivateKeepAwake.mockRejectedValue(new Error('No activity'));
  device.keepScreenOn()();
  await settle();
  expect(console.warn).toHaveBeenCalledTimes(2);
});

it('reports the real background, and not a sheet over the app', () => {
  const changes = [];
  const cancel = device.onForegroundChange((inForeground) =>
    changes.push(inForeground),
  );
  ['inactive', 'active'].forEach(moveApp);
  expect(changes).toEqual([]);

  ['inactive', 'background', 'background', 'inactive', 'active'].forEach(
    moveApp,
  );
  cancel();
  moveApp('background');
  expect(changes).toEqual([false, true]);
});
