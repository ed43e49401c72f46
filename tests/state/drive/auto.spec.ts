import { TZDate } from '@date-fns/tz';
import * as fc from 'fast-check';

import { durationSec } from '~/domain/trips/measures';

import { blinking, startDriving } from '../../support/phone';
import { check } from '../../support/property';

const settings = { sensitivity: 'auto' };
const LEARNED = {
  settings,
  baseline: { completedTrips: 5, blinkP90Sec: 0.4, offsetSec: 0 },
};
const thresholdSec = (phone) => phone.view().threshold.sec;

describe('what a trip teaches', () => {
  test.each([
    ['learned', 1, [blinking(300)]],
    ['too_short', 0, [blinking(296)]],
    ['few_blinks', 1, [blinking(76), ['open', 230]]],
    ['tired', 1, [blinking(280), blinking(20, 0.6)]],
    ['interrupted', 0, [blinking(320), ['stalled', 11]]],
  ])('%s', async (outcome, completedTrips, steps) => {
    const phone = await startDriving();
    await phone.eyes(...steps);
    expect(phone.end().trip.lesson.outcome).toBe(outcome);
    expect(phone.baseline()).toMatchObject({
      completedTrips,
      blinkP90Sec: outcome === 'learned' ? 0.258 : 0.4,
    });
  });

  test.each([
    [1.5, 'learned'],
    [1.6, 'tired'],
  ])(
    'an early alert dismissed in %d s leaves it %s',
    async (delaySec, outcome) => {
      const phone = await startDriving();
      await phone.nodOff(delaySec);
      await phone.eyes(blinking(300));
      expect(phone.end().trip.lesson.outcome).toBe(outcome);
    },
  );

  test('nothing after the first 20 minutes changes it', async () => {
    const phone = await startDriving();
    await phone.eyes(blinking(100), ['open', 1100], blinking(200, 0.6));
    await phone.nodOff(6);
    expect(phone.end().trip.lesson).toEqual({
      outcome: 'learned',
      blinkP90Sec: 0.258,
    });
  });

  test('a reset keeps the trips, and deleting a trip keeps the baseline', async () => {
    const phone = await startDriving(LEARNED);
    phone.trips().remove(phone.end().trip.id);
    expect(phone.baseline().completedTrips).toBe(5);
    await phone.drive().start();
    await phone.nodOff(1);
    phone.end();
    phone.runtime.baseline.getState().reset();
    expect(phone.baseline()).toMatchObject({
      completedTrips: 0,
      offsetSec: 0,
      recentP90Secs: [],
    });
    expect(phone.logs()).toHaveLength(1);
  });
});

describe('dismissals', () => {
  test('a quick one is stored at once and used from the next full hour', async () => {
    const phone = await startDriving({ ...LEARNED, at: '2027-05-11T09:59' });
    await phone.nodOff(1);
    expect([phone.baseline().offsetSec, thresholdSec(phone)]).toEqual([0.1, 2]);
    await phone.eyes(['open', 60]);
    expect(phone.end().trip).toMatchObject({
      thresholdSec: 2,
      finalThresholdSec: 2.1,
      offsetChangeSec: 0.1,
    });
  });

  test('a slow one tightens at once, whatever quick ones are waiting', async () => {
    const phone = await startDriving(LEARNED);
    for (const delaySec of [1, 1, 1, 6]) await phone.nodOff(delaySec);
    expect([phone.baseline().offsetSec, thresholdSec(phone)]).toEqual([
      0.2, 1.9,
    ]);
  });

  test('outside Auto they move nothing', async () => {
    const phone = await startDriving({ baseline: LEARNED.baseline });
    await phone.nodOff(6);
    expect([phone.baseline().offsetSec, thresholdSec(phone)]).toEqual([0, 2]);
  });

  test('in any order they keep the limits, and a slow one never relaxes', () =>
    check(
      fc.asyncProperty(
        fc.array(fc.constantFrom(0.5, 1, 3, 5.5, 7), {
          maxLength: 20,
          size: 'max',
        }),
        fc.double({ min: 0.1, max: 0.8, noNaN: true }),
        fc.nat(7),
        async (delaysSec, blinkP90Sec, completedTrips) => {
          const phone = await startDriving({
            settings,
            baseline: { completedTrips, blinkP90Sec },
          });
          for (const delaySec of delaysSec) {
            const before = {
              sec: thresholdSec(phone),
              offsetSec: phone.baseline().offsetSec,
            };
            await phone.nodOff(delaySec);
            expect(thresholdSec(phone)).toBeLessThanOrEqual(before.sec);
            expect(thresholdSec(phone)).toBeGreaterThanOrEqual(0.8);
            expect(Math.abs(phone.baseline().offsetSec)).toBeLessThanOrEqual(
              0.5,
            );
            if (delaySec > 5)
              expect(phone.baseline().offsetSec).toBeLessThanOrEqual(
                before.offsetSec,
              );
          }
        },
      ),
      25,
    ));
});

describe('the clock', () => {
  async function driveIn(place, at) {
    const adjust = ({ clock }) => {
      const { now } = clock;
      clock.now = () => new TZDate(now().getTime(), place.zone);
    };
    return startDriving({ ...LEARNED, at, adjust });
  }

  test.each([
    ['dusk', '2027-05-11T17:59:30+05:30', 'Asia/Kolkata', 2, 1.89],
    ['midnight', '2027-05-11T23:59:30-04:00', 'America/New_York', 1.6, 1.68],
    ['dawn', '2027-05-11T05:59:30+05:45', 'Asia/Kathmandu', 1.6, 2.1],
    [
      'the hour that daylight saving skips',
      '2027-03-14T01:59:30-05:00',
      'America/New_York',
      1.6,
      1.68,
    ],
    [
      'the hour that daylight saving repeats',
      '2027-11-07T01:59:30-04:00',
      'America/New_York',
      1.6,
      1.68,
    ],
  ])('%s recomputes the threshold', async (_, at, zone, before, after) => {
    const phone = await driveIn({ zone }, at);
    await phone.nodOff(1);
    await phone.eyes(['open', 25]);
    expect(thresholdSec(phone)).toBe(before);
    await phone.eyes(['open', 5]);
    expect(thresholdSec(phone)).toBe(after);
  });

  test('a new time zone picks its band without waiting for the hour', async () => {
    const place = { zone: 'America/Chicago' };
    const phone = await driveIn(place, '2027-05-11T21:20:00-05:00');
    expect(thresholdSec(phone)).toBe(1.8);
    place.zone = 'America/New_York';
    await phone.eyes(['open', 1]);
    expect(thresholdSec(phone)).toBe(1.6);
  });

  test('set back mid-closure, it moves the band and no timer or duration', async () => {
    const phone = await startDriving({ ...LEARNED, at: '2027-05-11T18:20' });
    await phone.eyes(['closed', 1]);
    phone.clock.setWallTime(new Date('2027-05-11T15:00'));
    await phone.nodOff(3);
    const { trip, alerts } = phone.end();
    expect(trip).toMatchObject({
      timeBand: 'evening',
      thresholdSec: 1.8,
      finalThresholdSec: 2,
    });
    expect([durationSec(trip), alerts[0].dismissDelaySec]).toEqual([5, 3]);
  });
});
