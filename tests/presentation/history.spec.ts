import * as fc from 'fast-check';

import { alertsChart, placeInMonth } from '~/presentation/history';

import { check } from '../support/property';
import { calendar, tripOf } from './support';

const chartOf = (...counts) =>
  alertsChart(
    counts.map((alertCount, day) => ({
      ...tripOf({ start: new Date(2027, 0, day + 1) }),
      alertCount,
    })),
    calendar,
  );

test('the axis holds every bar on whole ticks, and the tallest reaches halfway', () => {
  check(
    fc.property(fc.integer({ min: 1, max: 3000 }), (most) => {
      const { ticks } = chartOf(0, most);
      expect(ticks.every(Number.isInteger)).toBe(true);
      expect(ticks).toEqual([0, ticks[2] / 2, ticks[2]]);
      expect(most).toBeGreaterThanOrEqual(ticks[1]);
      expect(most).toBeLessThanOrEqual(ticks[2]);
    }),
  );
});

test.each([
  [[1], [0, 1, 2], ['Jan 1'], '1 alert in your last drive.'],
  [[0, 0, 0], [0], ['Jan 1', 'Jan 3'], 'No alerts in your last 3 drives.'],
  [
    [1, 200, 0],
    [0, 100, 200],
    ['Jan 1', 'Jan 3'],
    '201 alerts in your last 3 drives. The most was 200, on Jan 2.',
  ],
])('the chart of %j is drawn and spoken', (counts, ticks, dates, words) => {
  expect(chartOf(...counts)).toMatchObject({
    ticks,
    dates,
    description: `Alerts per trip. ${words}`,
  });
});

test('only a clear drive is green', () => {
  const stories = [
    {},
    { alerts: [[5, 2]] },
    { unseenShare: 0.6 },
    { cues: [[30, 'break']] },
    { interrupted: true },
  ];
  const { bars } = alertsChart(stories.map(tripOf), calendar);
  expect(bars.map(({ color }) => color)).toEqual([
    'goodMark',
    'errorMark',
    'outline',
    'outline',
    'outline',
  ]);
});

test('rows are grouped by month, and the same month of another year is apart', () => {
  const ids = [
    '2027-01-06T12:00',
    '2027-01-01T00:00',
    '2026-12-31T23:59',
    '2025-12-01T12:00',
  ].map((time) => tripOf({ start: new Date(time) }).id);
  expect(ids.map((_, index) => placeInMonth(ids, index, calendar))).toEqual([
    { heading: 'January', last: false },
    { heading: null, last: true },
    { heading: 'December 2026', last: true },
    { heading: 'December 2025', last: true },
  ]);
});
