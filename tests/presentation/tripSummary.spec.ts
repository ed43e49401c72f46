import * as fc from 'fast-check';

import { lessonLine } from '~/presentation/lesson';
import { timelineOf } from '~/presentation/timeline';
import {
  thresholdSpan,
  tripDigest,
  tripHeadlines,
  tripSpan,
} from '~/presentation/tripSummary';

import { check } from '../support/property';
import { calendar, logOf, tripOf } from './support';

const minute = fc.nat(70);
const anyStory = fc.record({
  minutes: fc.integer({ min: 1, max: 60 }),
  alerts: fc.array(fc.tuple(minute, fc.constant(2)), { maxLength: 1 }),
  cues: fc.array(fc.tuple(minute, fc.constantFrom('slump', 'break')), {
    maxLength: 2,
  }),
  unseenShare: fc.constantFrom(0, 0.4, 0.6),
  interrupted: fc.boolean(),
});

describe('headlines', () => {
  test.each([
    [{}, ['A clear drive']],
    [{ alerts: [[5, 2]] }, ['Your eyes stayed closed']],
    [{ cues: [[30, 'break']] }, ['Your blinks slowed']],
    [{ cues: [[30, 'slump']] }, ['Your head may have dropped']],
    [{ interrupted: true }, ['Drive interrupted']],
    [
      { interrupted: true, unseenShare: 0.9 },
      ['Drive interrupted', 'Your eyes were mostly unseen'],
    ],
  ])('%j says %j', (story, titles) => {
    expect(tripHeadlines(tripOf(story)).map(({ title }) => title)).toEqual(
      titles,
    );
  });

  test('a drive is good news exactly when it was finished, seen and uneventful', () => {
    check(
      fc.property(anyStory, (story) => {
        const { alerts, cues, unseenShare, interrupted } = story;
        expect(
          tripHeadlines(tripOf(story)).some(({ tone }) => tone === 'good'),
        ).toBe(
          alerts.length + cues.length === 0 &&
            unseenShare < 0.5 &&
            !interrupted,
        );
      }),
      300,
    );
  });
});

test('a trip gives its start and end, and both thresholds only if they read differently', () => {
  expect(tripSpan(tripOf({ minutes: 112 }), calendar)).toBe(
    'Wed, Jan 6 · 10:41 PM to 12:33 AM',
  );
  expect(thresholdSpan({ thresholdSec: 1.53, finalThresholdSec: 1.36 })).toBe(
    '1.5 to 1.4 s',
  );
  expect(thresholdSpan({ thresholdSec: 1.44, finalThresholdSec: 1.36 })).toBe(
    '1.4 s',
  );
});

test('a row does not let "No alerts" stand alone when Nightjar was not watching', () => {
  expect(
    [{}, { unseenShare: 0.6 }, { interrupted: true }]
      .map(tripOf)
      .map(tripDigest),
  ).toEqual([
    '1 h 00 min · No alerts',
    '1 h 00 min · No alerts · Mostly unseen',
    '1 h 00 min · No alerts · Interrupted',
  ]);
});

describe('the timeline', () => {
  test('puts alerts among cues, and marks the one that sent the text', () => {
    const log = logOf({
      alerts: [
        [15, 3],
        [45, 90],
      ],
      cues: [[30, 'break']],
      sms: { reached: 2, failure: null },
    });
    expect(timelineOf(log, calendar)).toMatchObject([
      {
        time: '10:56 PM',
        position: 0.25,
        detail: 'Closed 2.6 s · dismissed in 3.0 s',
        badge: null,
      },
      { kind: 'break', position: 0.5 },
      {
        detail: 'Closed 31.6 s · dismissed in 1 min',
        badge: { label: 'SMS sent' },
      },
    ]);
  });

  test('says when an alert was never dismissed', () => {
    const log = logOf({ minutes: 0, alerts: [[0, 3]] });
    log.alerts[0].dismissDelaySec = null;
    expect(timelineOf(log, calendar)).toMatchObject([
      { position: 0, detail: 'Closed 2.6 s · not dismissed' },
    ]);
  });

  test('keeps every event in order and on the track', () => {
    check(
      fc.property(anyStory, (story) => {
        const positions = timelineOf(logOf(story), calendar).map(
          ({ position }) => position,
        );
        const track = [0, ...positions, 1];
        expect(positions).toHaveLength(story.alerts.length + story.cues.length);
        expect(track).toEqual(track.toSorted((a, b) => a - b));
      }),
    );
  });
});

test.each([
  [{ outcome: 'learned', blinkP90Sec: 0.341 }, 0, /^Counted.*under 0\.34 s\.$/],
  [
    { outcome: 'few_blinks' },
    0.2,
    /^Counted.*Too few blinks.*relaxed Auto by 0\.2 s/,
  ],
  [{ outcome: 'tired' }, -0.1, /^Counted.*tired.*tightened Auto by 0\.1 s/],
  [{ outcome: 'too_short' }, 0, /^Too short.*5 minutes/],
  [null, 0, /^Not counted/],
])(
  'the lesson %j with an offset change of %d gets its line',
  (lesson, offsetChangeSec, words) => {
    const { title, detail } = lessonLine({ lesson, offsetChangeSec });
    expect(`${title} ${detail}`).toMatch(words);
  },
);
