import * as fc from 'fast-check';

import { freshBaseline, learnFromTrip } from '~/domain/algorithm/baseline';
import { explainAuto } from '~/domain/algorithm/threshold';
import { bandOfHour } from '~/domain/algorithm/timeBand';
import { DEFAULT_SETTINGS, withThreshold } from '~/domain/settings';

import { check, tenths } from '../../support/property';

const now = new Date();
const explain = (baseline, band, mediumSec = 2) =>
  explainAuto(
    withThreshold(DEFAULT_SETTINGS, 'medium', mediumSec),
    { ...freshBaseline(now), ...baseline },
    band,
  );

test('the bands change at 6, 18 and 22', () => {
  const day = Array.from({ length: 24 }, (_, hour) => bandOfHour(hour)[0]).join(
    '',
  );
  expect(day).toBe('nnnnnnddddddddddddeeeenn');
});

test("before five trips it is the driver's Medium by band, with no offset", () => {
  expect(
    explain(
      { completedTrips: 4, blinkP90Sec: 0.2, offsetSec: 0.4 },
      'evening',
      3,
    ),
  ).toMatchObject({
    kind: 'learning',
    sec: 2.7,
    baseSec: 3,
    offsetSec: 0,
    limit: null,
  });
});

test.each([
  [0.313, -0.2, 'evening', 1.229, null],
  [0.19, 0, 'night', 0.8, 'floor'],
  [0.2, 0, 'night', 0.8, null],
  [0.78, 0.5, 'day', 4, 'ceiling'],
  [0.78, 0.5, 'night', 3.52, null],
])(
  'blinks of %d s with offset %d by %s give %d s',
  (blinkP90Sec, offsetSec, band, sec, limit) => {
    expect(
      explain({ completedTrips: 5, blinkP90Sec, offsetSec }, band),
    ).toMatchObject({ kind: 'learned', sec, limit });
  },
);

test('it stays within 0.8 to 4.0 s, and is never more lenient later in the day', () =>
  check(
    fc.property(
      fc.record({
        completedTrips: fc.nat(9),
        blinkP90Sec: fc.double({ min: 0, max: 2, noNaN: true }),
        offsetSec: tenths(-0.5, 0.5),
      }),
      tenths(-3, 9),
      (baseline, mediumSec) => {
        const ladder = [
          0.8,
          ...['night', 'evening', 'day'].map(
            (band) => explain(baseline, band, mediumSec).sec,
          ),
          4,
        ];
        expect(ladder).toEqual([...ladder].sort((a, b) => a - b));
      },
    ),
    500,
  ));

test.each([
  [0.1, 0.8],
  [2.3000000001, 2.3],
  [7, 4],
])('a custom %d s is kept as %d s', (asked, kept) => {
  expect(
    withThreshold(DEFAULT_SETTINGS, 'low', asked).customThresholds,
  ).toEqual({ low: kept, medium: 2, high: 1.2 });
});

test('the baseline is the median of the last ten trips', () => {
  const after = (p90s) =>
    p90s.reduce(
      (baseline, blinkP90Sec, id) =>
        learnFromTrip(
          baseline,
          { id, lesson: { outcome: 'learned', blinkP90Sec } },
          now,
        ),
      freshBaseline(now),
    );
  expect(after([0.25, 0.7, 0.27]).blinkP90Sec).toBe(0.27);
  expect(after([...Array(20).fill(0.5), ...Array(6).fill(0.3)])).toMatchObject({
    completedTrips: 26,
    blinkP90Sec: 0.3,
  });
});
