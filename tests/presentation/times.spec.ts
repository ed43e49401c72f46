import {
  hourLabel,
  monthLabel,
  recentMoment,
  timeLabel,
} from '~/presentation/times';

import { calendar, calendar24 } from './support';

test("times follow the phone's 12- or 24-hour setting", () => {
  const time = new Date(2027, 0, 7, 0, 5);
  expect([timeLabel(time, calendar), hourLabel(22, calendar)]).toEqual([
    '12:05 AM',
    '10 PM',
  ]);
  expect([timeLabel(time, calendar24), hourLabel(22, calendar24)]).toEqual([
    '00:05',
    '22:00',
  ]);
});

test.each([
  ['2027-01-07T00:00', 'Today, 12:00 AM'],
  ['2027-01-06T23:59', 'Yesterday, 11:59 PM'],
  ['2027-01-05T23:59', 'Jan 5, 11:59 PM'],
  ['2026-12-31T08:00', 'Dec 31, 2026, 8:00 AM'],
  // The clock was set back after this drive.
  ['2027-01-08T08:00', 'Jan 8, 8:00 AM'],
])('a drive at %s was "%s"', (time, words) => {
  expect(recentMoment(new Date(time), calendar)).toBe(words);
});

test('a month names its year only when it is another', () => {
  expect(monthLabel(new Date(2027, 0, 1), calendar)).toBe('January');
  expect(monthLabel(new Date(2026, 0, 1), calendar)).toBe('January 2026');
});
