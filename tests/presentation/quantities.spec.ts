import * as fc from 'fast-check';

import {
  countOf,
  durationLabel,
  elapsedLabel,
  keepUnits,
  percentLabel,
  secondsLabel,
  signedSecondsLabel,
} from '~/presentation/quantities';

import { check } from '../support/property';

test('counts agree with their noun', () => {
  expect([0, 1, 2, 5000].map((count) => countOf(count, 'drive'))).toEqual([
    'No drives',
    '1 drive',
    '2 drives',
    '5,000 drives',
  ]);
});

test('seconds are shown to a tenth, with a sign only for a change', () => {
  expect([2, 1.44, 1.45].map(secondsLabel)).toEqual([
    '2.0 s',
    '1.4 s',
    '1.5 s',
  ]);
  expect([0.1, -0.2, 0, -0].map(signedSecondsLabel)).toEqual([
    '+0.1 s',
    '−0.2 s',
    '0.0 s',
    '0.0 s',
  ]);
});

test.each([
  [-1, '0 s', '0:00'],
  [59.9, '59 s', '0:59'],
  [60, '1 min', '1:00'],
  [3599.9, '59 min', '59:59'],
  [7500, '2 h 05 min', '2:05:00'],
])(
  '%d s is a duration of "%s" and reads "%s" on the clock',
  (sec, duration, elapsed) => {
    expect(durationLabel(sec)).toBe(duration);
    expect(elapsedLabel(sec)).toBe(elapsed);
  },
);

test('the elapsed time can be read back to the second', () => {
  check(
    fc.property(fc.nat(48 * 3600), (sec) => {
      const parts = elapsedLabel(sec).split(':').map(Number);
      expect(parts.reduce((sum, part) => sum * 60 + part)).toBe(sec);
    }),
  );
});

test('a share is never rounded up, nor pulled down by a floating-point error', () => {
  expect([0.999, 1, 0.29, 0.57].map(percentLabel)).toEqual([
    '99%',
    '100%',
    '29%',
    '57%',
  ]);
});

test('a line can break anywhere but between a number and its unit', () => {
  expect(
    keepUnits('2 h 05 min at 9:00 PM, 0.3 s × 5, 3 hours').replaceAll(
      '\u00A0',
      '_',
    ),
  ).toBe('2_h 05_min at 9:00_PM, 0.3_s ×_5, 3 hours');
});
