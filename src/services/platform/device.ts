import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import type { Device } from '~/services/types';

import { onForegroundChange } from './foreground';
import { warnThat } from './warn';

let screenHolds = 0;

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  region: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  openSystemSettings: openSettings,
  keepScreenOn() {
    // With a tag each, one holder's release leaves another's hold in place.
    const tag = `hold-${++screenHolds}`;
    activateKeepAwakeAsync(tag).catch(warnThat('The screen may go to sleep.'));
    return () => {
      deactivateKeepAwake(tag).catch(warnThat('The screen may stay on.'));
    };
  },
  onForegroundChange,
};
