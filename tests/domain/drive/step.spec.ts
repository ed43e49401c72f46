import * as fc from 'fast-check';

import { freshBaseline } from '~/domain/algorithm/baseline';
import { startDrive } from '~/domain/drive/lifecycle';
import { step } from '~/domain/drive/step';
import { viewOf } from '~/domain/drive/view';
import { DEFAULT_SETTINGS, withThreshold } from '~/domain/settings';

import { check, tenths } from '../../support/property';

const wall = new Date('2027-05-11T09:20');

function begin(thresholdSec = 2) {
  const settings = withThreshold(DEFAULT_SETTINGS, 'medium', thresholdSec);
  return startDrive(
    { settings, baseline: freshBaseline(wall), contactCount: 0 },
    { t: 0, wall },
  ).drive;
}

const sampleAt = (t, open) => ({
  type: 'sample',
  sample: { t, leftOpen: open, rightOpen: open, faceFound: true },
});

const happenings = fc.array(
  fc.tuple(
    fc.oneof(
      { weight: 9, arbitrary: fc.integer({ min: 30, max: 900 }) },
      fc.integer({ min: 900, max: 12_000 }),
    ),
    fc.constantFrom(
      0,
      0,
      0,
      0,
      0.4,
      1,
      null,
      'tick',
      'dismiss',
      'tap',
      'left_foreground',
    ),
  ),
  { maxLength: 80, size: 'max' },
);

function play(script, onStep) {
  let drive = begin(1.2);
  let t = 0;
  for (const [gapMs, what] of script) {
    t += gapMs;
    const event = typeof what === 'string' ? { type: what } : sampleAt(t, what);
    const snapshot = JSON.stringify(drive);
    const outcome = step(drive, event, { t, wall });
    expect(JSON.stringify(drive)).toBe(snapshot);
    onStep({ before: drive, event, t, ...outcome });
    drive = outcome.drive;
  }
}

test('at any frame timing, the alarm comes on the first sample at the threshold', () =>
  check(
    fc.property(
      tenths(0.8, 4),
      fc.infiniteStream(fc.integer({ min: 16, max: 1000 })),
      (thresholdSec, gaps) => {
        let drive = begin(thresholdSec);
        for (let t = 0; !drive.alarm; t += gaps.next().value) {
          drive = step(drive, sampleAt(t, 0.1), { t, wall }).drive;
          expect(drive.alarm !== null).toBe(
            t >= Math.round(thresholdSec * 1000),
          );
        }
      },
    ),
  ));

test('samples that arrive late, after a tick, still add up to a closure', () => {
  let drive = begin();
  for (let t = 0; t <= 2000; t += 100) {
    const now = { t: t + 1200, wall };
    drive = step(
      step(drive, { type: 'tick' }, now).drive,
      sampleAt(t, 0),
      now,
    ).drive;
  }
  expect(drive.alarm.firedAt).toBe(2000);
});

test('only a dismissal stops the alarm, and nothing sounds over it', () =>
  check(
    fc.property(happenings, (script) =>
      play(script, ({ before, event, drive, effects }) => {
        if (!before.alarm || event.type === 'dismiss') return;
        expect(drive.alarm).toBe(before.alarm);
        expect(effects.filter(({ type }) => type === 'signal')).toEqual([]);
      }),
    ),
  ));

test('"watching" always means an eye was read within the last second', () =>
  check(
    fc.property(happenings, (script) => {
      let readAt = -Infinity;
      play(script, ({ event, t, drive }) => {
        if (event.type === 'sample')
          readAt = event.sample.leftOpen === null ? -Infinity : t;
        if (event.type === 'left_foreground') readAt = -Infinity;
        expect(viewOf(drive, t).status === 'watching').toBe(t - readAt <= 1000);
      });
    }),
  ));

test('the state stops growing once the fresh minutes are over', () => {
  let drive = begin();
  const sizes = [];
  for (let t = 0; t <= 7_200_000; t += 200) {
    drive = step(drive, sampleAt(t, t % 4000 < 600 ? 0 : 1), { t, wall }).drive;
    if (t > 0 && t % 1_800_000 === 0) sizes.push(JSON.stringify(drive).length);
  }
  expect(Math.max(...sizes) - sizes[0]).toBeLessThan(20);
});
