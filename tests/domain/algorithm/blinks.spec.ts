import * as fc from 'fast-check';

import {
  beginStudy,
  concludeStudy,
  studyEyes,
} from '~/domain/algorithm/lesson';

import { blinkingLids } from '../../support/blinkingLids';
import { check } from '../../support/property';

function study(lidAt, fps, seconds) {
  let result = beginStudy(0);
  for (let frame = 0; frame < fps * seconds; frame += 1) {
    const t = Math.round((frame * 1000) / fps);
    result = studyEyes(result, t, lidAt(t));
  }
  return result;
}

const learnedMs = (lidAt, fps) =>
  1000 * concludeStudy(study(lidAt, fps, 120), Infinity).blinkP90Sec;

/** The blinks found in these readings, 100 ms apart, amid open eyes. */
const blinksIn = (readings) =>
  study(
    (t) => readings[t / 100 - 20] ?? (t / 100 - 20 in readings ? null : 1),
    10,
    5,
  ).blinksMs;

test('both ends of a blink are placed between samples', () => {
  expect(blinksIn([0.6, 0, 0.2])[0]).toBeCloseTo(50 + 200 + 75);
});

test.each([
  ['a flicker that stays above half', [0.6, 0.55]],
  ['a closure of 0.8 s', [0, 0, 0, 0, 0, 0, 0, 0]],
  ['a blink that was partly unseen', [0, null, 0]],
  ['a look down that touches below half', [0.45, 0.65, 0.55, 0.45, 0.45, 0.6]],
  ['lids that drift down and back', [0.75, 0.7, 0.6, 0.5, 0.45, 0.6]],
  ['a blink that runs into a look down', [0.05, 0.5, 0.55, 0.6, 0.7, 0.75]],
])('%s is no blink', (_, readings) => {
  expect(blinksIn(readings)).toEqual([]);
});

test('at 10 fps every blink of 0.2 to 0.7 s is timed within 45 ms, at any open level', () =>
  check(
    fc.property(
      fc.integer({ min: 200, max: 700 }),
      fc.double({ min: 0.55, max: 1, noNaN: true }),
      (ms, level) => {
        const lidAt = blinkingLids([ms]);
        const { blinksMs } = study((t) => level * lidAt(t), 10, 62);
        expect(blinksMs).toHaveLength(40);
        for (const measured of blinksMs)
          expect(Math.abs(measured - ms)).toBeLessThan(45);
      },
    ),
  ));

test('the same blinks at 10 and 30 fps learn values within 45 ms', () =>
  check(
    fc.property(
      fc.array(fc.integer({ min: 200, max: 500 }), {
        minLength: 1,
        maxLength: 12,
      }),
      (lengthsMs) => {
        const lidAt = blinkingLids(lengthsMs);
        expect(
          Math.abs(learnedMs(lidAt, 10) - learnedMs(lidAt, 30)),
        ).toBeLessThan(45);
      },
    ),
    40,
  ));
