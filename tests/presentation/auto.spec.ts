import * as fc from 'fast-check';

import { freshBaseline } from '~/domain/algorithm/baseline';
import { explainAuto, explainThreshold } from '~/domain/algorithm/threshold';
import { bandAt } from '~/domain/algorithm/timeBand';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { blinkChart, dayCurve } from '~/presentation/autoCharts';
import { autoReasons, autoStatus, limitNote } from '~/presentation/autoReasons';
import { chipLabel } from '~/presentation/chip';

import { check, tenths } from '../support/property';
import { calendar, calendar24 } from './support';

const AUTO = { ...DEFAULT_SETTINGS, sensitivity: 'auto' };
const learning = {
  ...freshBaseline(calendar.now),
  completedTrips: 4,
  offsetSec: 0.3,
};
const learned = (blinkP90Sec, offsetSec = 0) => ({
  ...learning,
  completedTrips: 5,
  blinkP90Sec,
  recentP90Secs: [blinkP90Sec],
  offsetSec,
});
const atNight = (baseline) => explainAuto(AUTO, baseline, 'night');
const anyBlink = fc.integer({ min: 100, max: 800 }).map((ms) => ms / 1000);

test('the chip gives the level and its value, or how far Auto has learned', () => {
  expect(chipLabel(explainThreshold(DEFAULT_SETTINGS, learning, 'night'))).toBe(
    'Medium · 2.0 s',
  );
  expect(chipLabel(atNight(learning))).toBe('Auto · learning 4/5');
  expect(chipLabel(atNight(learned(0.34, 0.1)))).toBe('Auto · 1.4 s');
});

test('the reasons are the terms of the threshold in use', () => {
  const terms = (baseline) =>
    autoReasons(atNight(baseline), baseline, calendar).map(
      ({ title, value }) => `${title} ${value}`,
    );
  expect(terms(learned(0.34, 0.1))).toEqual([
    'Your blinks 1.7 s',
    'Your dismissals +0.1 s',
    'Night × 0.8',
  ]);
  expect(terms(learning)).toEqual([
    'Your Medium value 2.0 s',
    'Your dismissals 0.0 s',
    'Night × 0.8',
  ]);
});

test('Auto claims no blinks that it has not measured', () => {
  const baseline = { ...learning, completedTrips: 5 };
  expect(autoStatus(atNight(baseline), baseline)).toMatch(/^Waiting/);
  expect(autoReasons(atNight(baseline), baseline, calendar)[0].detail).toMatch(
    /^Not measured yet/,
  );
});

test('a limit is named only when it holds the threshold', () => {
  const noteAt = (baseline) =>
    limitNote(explainAuto(AUTO, baseline, 'day'))?.title;
  expect(noteAt(learned(0.1))).toBe('Held at the 0.8 s limit');
  expect(noteAt(learned(0.79, 0.5))).toBe('Held at the 4.0 s limit');
  expect(noteAt(learned(0.16))).toBeUndefined();
});

test("the day's curve puts its dot on the threshold that a drive would use now", () => {
  check(
    fc.property(
      anyBlink,
      tenths(-0.5, 0.5),
      fc.nat(47),
      (blink, offset, halfHours) => {
        const baseline = learned(blink, offset);
        const time = new Date(2027, 0, 7, 0, 30 * halfHours);
        const { steps, now } = dayCurve(AUTO, baseline, {
          ...calendar,
          now: time,
        });
        expect(
          steps.filter(({ from, to }) => from <= now && now < to),
        ).toMatchObject([
          {
            band: bandAt(time),
            sec: explainThreshold(AUTO, baseline, bandAt(time)).sec,
          },
        ]);
      },
    ),
    300,
  );
});

test("the day's curve is spoken in the phone's own hours", () => {
  expect(dayCurve(AUTO, learned(0.4), calendar24).description).toBe(
    'Through the day: 2.0 s from 06:00 to 18:00, 1.8 s from 18:00 to 22:00, 1.6 s from 22:00 to 06:00.',
  );
});

test('the blink chart keeps every drive inside it', () => {
  check(
    fc.property(
      fc.array(anyBlink, { minLength: 1 }),
      anyBlink,
      (recentP90Secs, blinkP90Sec) => {
        const { points } = blinkChart({ recentP90Secs, blinkP90Sec });
        expect(Math.max(...points.map(Math.abs))).toBeLessThanOrEqual(1);
      },
    ),
  );
});

test('the blink chart does not blow noise up into a trend', () => {
  const { points } = blinkChart({
    recentP90Secs: [0.34, 0.345],
    blinkP90Sec: 0.34,
  });
  expect(points).toEqual([0, expect.closeTo(0.1)]);
});
