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

describe('the screen', () => {
  let activity;

  // As in the library's Kotlin, only the first tag flags the window.
  beforeEach(() => {
    const tags = new Set();
    activity = { staysOn: false };
    activateKeepAwakeAsync.mockImplementation(async (tag) => {
      if (tags.size === 0) activity.staysOn = true;
      tags.add(tag);
    });
    deactivateKeepAwake.mockImplementation(async (tag) => {
      if (!activity) throw new Error('No activity');
      if (tags.delete(tag) && tags.size === 0) activity.staysOn = false;
    });
  });

  it('stays on until the last holder lets go', () => {
    const [first, second] = [device.keepScreenOn(), device.keepScreenOn()];
    first();
    expect(activity.staysOn).toBe(true);
    second();
    expect(activity.staysOn).toBe(false);
  });

  it('stays on in a new activity after Android destroyed one mid-drive', async () => {
    const release = device.keepScreenOn();
    activity = null;
    release();
    await settle();

    activity = { staysOn: false };
    const releaseAgain = device.keepScreenOn();
    expect(activity.staysOn).toBe(true);
    releaseAgain();
  });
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
