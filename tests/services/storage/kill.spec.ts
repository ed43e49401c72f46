import { durationSec } from '~/domain/trips/measures';

import { createMemoryStore } from '../../../dev/standIns/memoryStore';
import { blinking, launch, NUMBERS } from '../../support/phone';

/** Copies the store after each write, with the time until which that copy stood. */
function recordEveryWrite(phone) {
  const { store, clock } = phone;
  const copies = [];
  for (const method of ['set', 'remove']) {
    const write = store[method];
    store[method] = (...args) => {
      write(...args);
      const sec = clock.monotonicMs() / 1000;
      if (copies.length > 0) copies.at(-1).untilSec = sec;
      copies.push({
        store: createMemoryStore(
          new Map(store.keys().map((key) => [key, store.get(key)])),
        ),
        untilSec: sec,
        alertCount: phone.view()?.alertCount,
        batches: phone.outbox().length,
      });
    };
  }
  return copies;
}

function launchInAuto() {
  return launch({
    settings: { sensitivity: 'auto', smsEnabled: true, includeLocation: true },
    contacts: NUMBERS,
    location: { lat: 1, lng: 2, afterSec: 4 },
  });
}

async function driveWithSms(phone) {
  await phone.drive().start();
  await phone.eyes(blinking(160));
  await phone.nodOff(1);
  await phone.nodOff(1);
  await phone.eyes(blinking(160));
  return phone.end().trip;
}

/** Launches twice, since the first launch may itself be followed by a kill. */
function relaunch(store) {
  launch({ store });
  const phone = launch({ store });
  const logs = phone.logs();
  expect(phone.trips().totalSec).toBeCloseTo(
    logs.reduce((sum, { trip }) => sum + durationSec(trip), 0),
  );
  for (const { trip, alerts } of logs) {
    expect(trip.state).not.toBe('active');
    expect(alerts.map(({ tripId }) => tripId)).toEqual(
      Array(trip.alertCount).fill(trip.id),
    );
  }
  return phone;
}

test('killed after any write of a drive, it loses at most 5 s and counts the trip once', async () => {
  const phone = launchInAuto();
  const copies = recordEveryWrite(phone);
  await driveWithSms(phone);
  const seen = new Set();

  for (const { store, untilSec, alertCount, batches } of copies) {
    const relaunched = relaunch(store);
    const trip = relaunched.logs()[0]?.trip;
    const completed = trip?.state === 'completed';
    expect(untilSec - (trip ? durationSec(trip) : 0)).toBeLessThan(5.001);
    expect(trip?.alertCount ?? 0).toBe(alertCount);
    expect(trip?.smsStatus === 'sent').toBe(batches === 1);
    expect(relaunched.baseline().completedTrips).toBe(Number(completed));
    expect(relaunched.baseline().recentP90Secs).toHaveLength(Number(completed));
    seen.add(trip && `${trip.state} ${trip.smsStatus}`);
  }
  expect([...seen]).toEqual([
    undefined,
    'interrupted none',
    'interrupted failed',
    'interrupted sent',
    'completed sent',
  ]);
});

test('killed after any write of a delete, the trip and its alerts are gone and the rest is whole', async () => {
  const phone = launchInAuto();
  const doomed = await driveWithSms(phone);
  const kept = await driveWithSms(phone);
  const copies = recordEveryWrite(phone);
  phone.trips().remove(doomed.id);

  expect(copies).toHaveLength(2);
  for (const { store } of copies) {
    const relaunched = relaunch(store);
    expect(relaunched.logs().map(({ trip }) => trip)).toEqual([kept]);
    expect(relaunched.baseline().completedTrips).toBe(2);
    expect(store.keys().map(store.get).join()).not.toContain(doomed.id);
  }
});

test('Home points to a killed trip on the next launch only', async () => {
  const phone = launch();
  await phone.drive().start();
  await phone.eyes(['open', 12]);

  const next = launch({ store: phone.store });
  expect(next.trips().read(next.trips().killedTripId).trip.interruption).toBe(
    'app_closed',
  );
  expect(launch({ store: phone.store }).trips().killedTripId).toBeNull();
});

test('a trip left active is closed even if the ledger is lost with it', async () => {
  const phone = launch();
  await phone.drive().start();
  await phone.eyes(['open', 12]);
  phone.store.remove('ledger');
  expect(relaunch(phone.store).trips().totalSec).toBe(10);
});
