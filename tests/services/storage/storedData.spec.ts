import { setImmediate } from 'node:timers/promises';

import { DEFAULT_SETTINGS } from '~/domain/settings';

import { loadSampleDrives } from '../../../dev/sampleData/loadSampleDrives';
import { createMemoryStore } from '../../../dev/standIns/memoryStore';
import format1 from '../../fixtures/format-1.json';
import { launch } from '../../support/phone';

const storeOf = (records) =>
  createMemoryStore(
    new Map(
      Object.entries(records).map(([key, record]) => [
        key,
        JSON.stringify(record),
      ]),
    ),
  );

/** What the app holds, under the keys that it came from. */
function opened({ runtime, baseline, logs }) {
  return Object.fromEntries([
    ['settings', runtime.settings.getState().settings],
    ['baseline', baseline()],
    ...runtime.contacts
      .getState()
      .contacts.map((contact) => [`contact:${contact.id}`, contact]),
    ...logs().map((log) => [`trip:${log.trip.id}`, log]),
  ]);
}

const recordsBut = (lostKey) =>
  Object.fromEntries(
    Object.entries(format1)
      .filter(([key]) => key !== 'ledger' && key !== lostKey)
      .map(([key, { data }]) => [key, data]),
  );

// The fixture is what version 1.0 wrote. Never regenerate it.
test('format 1 opens whole', async () => {
  const phone = launch({ store: storeOf(format1) });
  await setImmediate();
  expect(opened(phone)).toEqual(recordsBut());
  expect(phone.trips().totalSec).toBe(format1.ledger.data.totalMs / 1000);
  expect(phone.notices()).toEqual([]);
});

describe.each([
  ['truncated', (text) => text.slice(0, text.length / 2), 'record_damaged'],
  ['a number', () => '7', 'record_damaged'],
  ['not text', () => undefined, 'record_damaged'],
  [
    'a list in place of its fields',
    () => '{"version":1,"data":[]}',
    'record_damaged',
  ],
  [
    'from a newer version',
    (text) => text.replace('"version":1', '"version":2'),
    'record_newer',
  ],
])('a record that is %s', (_, damage, notice) => {
  test.each(Object.keys(format1))(
    '%s is set aside, and costs no other',
    async (key) => {
      const store = storeOf(format1);
      const damaged = damage(store.get(key));
      store.set(key, damaged);

      const phone = launch({ store });
      await setImmediate();
      expect(phone.notices()).toEqual([notice]);
      expect(opened(phone)).toMatchObject(recordsBut(key));
      expect(store.get(`unreadable:1:${key}`)).toBe(damaged ?? '');

      const next = launch({ store });
      await setImmediate();
      expect(next.notices()).toEqual([]);
    },
  );
});

test('a key damaged twice keeps both copies', () => {
  const store = createMemoryStore();
  for (const text of ['first', 'second']) {
    store.set('settings', text);
    launch({ store });
  }
  expect(store.keys().map(store.get)).toEqual(['first', 'second']);
});

describe('with many trips', () => {
  function manyTrips() {
    const store = createMemoryStore();
    loadSampleDrives(store, new Date('2027-05-11T09:20'), 300);
    return store;
  }

  test('a launch and a drive read only the newest', async () => {
    const store = manyTrips();
    const get = jest.spyOn(store, 'get');
    const phone = launch({ store });
    await phone.drive().start();
    await phone.eyes(['open', 20]);
    phone.drive().end();
    expect(phone.trips().ids).toHaveLength(301);
    expect(
      get.mock.calls.filter(([key]) => key.startsWith('trip:')),
    ).toHaveLength(20);
  });

  test('an old damaged trip is set aside when History reaches it', async () => {
    const store = manyTrips();
    const oldestKey = store.keys().find((key) => key.startsWith('trip:'));
    store.set(oldestKey, '{');
    const phone = launch({ store });
    expect(phone.trips().read(phone.trips().ids.at(-1))).toBeNull();
    await setImmediate();
    expect(phone.notices()).toEqual(['record_damaged']);
    expect(phone.logs().filter(Boolean)).toHaveLength(299);
    expect(phone.trips().ids).toHaveLength(299);
  });
});

test('"Delete all data" leaves defaults, past the first run, and no phone number', () => {
  const store = storeOf({
    ...format1,
    'unreadable:1:contact:1': '+12025550199',
  });
  const phone = launch({ store });
  phone.runtime.deleteAllData();

  for (const app of [phone, launch({ store })]) {
    expect(opened(app)).toEqual({
      settings: { ...DEFAULT_SETTINGS, onboardingDone: true },
      baseline: expect.objectContaining({
        completedTrips: 0,
        offsetSec: 0,
        blinkP90Sec: 0.4,
      }),
    });
  }
  expect(store.keys().sort()).toEqual(['baseline', 'settings']);
});
