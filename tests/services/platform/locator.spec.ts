import * as Location from 'expo-location';

import { locator } from '~/services/platform/locator';

jest.mock('expo-location');
beforeEach(() => jest.resetAllMocks());

const fixAt = (latitude, longitude) => ({ coords: { latitude, longitude } });

it('takes a recent fix without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(51.5, -0.12));
  expect(await locator.locate()).toEqual({ lat: 51.5, lng: -0.12 });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({
    maxAge: 10_000,
    requiredAccuracy: 100,
  });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it("asks for an accurate fix otherwise, without Android's settings dialog", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(0, 0));
  expect(await locator.locate()).toEqual({ lat: 0, lng: 0 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it.each([
  ['it is denied', 'getLastKnownPositionAsync'],
  ['it is switched off or has no fix', 'getCurrentPositionAsync'],
])('gives no location, and no prompt, when %s', async (_, call) => {
  jest.mocked(Location)[call].mockRejectedValue(new Error('Unavailable'));
  expect(await locator.locate()).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it.each(['granted', 'denied', 'undetermined'])(
  'reads a permission that is %s',
  async (status) => {
    const granted = status === 'granted';
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status,
      granted,
    });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      status,
      granted,
    });

    expect(await locator.permission.isGranted()).toBe(granted);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(await locator.permission.request()).toBe(granted);
  },
);
