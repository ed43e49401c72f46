import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Locator } from '~/services/types';

/** A navigation app's fix is there at once. 10 s is under 300 m at 100 km/h. */
const RECENT_FIX = { maxAge: 10_000, requiredAccuracy: 100 };
const NEW_FIX = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };

export const locator: Locator = {
  permission: {
    isGranted: async () => (await getForegroundPermissionsAsync()).granted,
    request: async () => (await requestForegroundPermissionsAsync()).granted,
  },
  async locate() {
    try {
      const { coords } =
        (await getLastKnownPositionAsync(RECENT_FIX)) ??
        (await getCurrentPositionAsync(NEW_FIX));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Both calls reject, without a prompt, when denied or switched off.
      return null;
    }
  },
};
