import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import type { Device } from '~/services/types';

import { onForegroundChange } from './foreground';
import { keepScreenOn } from './keepScreenOn';

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  region: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  openSystemSettings: openSettings,
  keepScreenOn,
  onForegroundChange,
};
