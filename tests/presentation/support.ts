import { freshBaseline } from '~/domain/algorithm/baseline';

import { sampleTrip } from '../../dev/sampleData/sampleTrip';

export const calendar = {
  now: new Date(2027, 0, 7, 23, 10),
  uses24HourClock: false,
};
export const calendar24 = { ...calendar, uses24HourClock: true };

/** An hour on Auto from 10:41 last night, unless the story says otherwise. */
export function logOf({ start = new Date(2027, 0, 6, 22, 41), ...story } = {}) {
  return sampleTrip(
    { minutes: 60, ...story },
    start,
    'auto',
    freshBaseline(start),
    () => 0,
  );
}

export const tripOf = (story) => logOf(story).trip;
