import { addMinutes, startOfDay, subDays } from 'date-fns';

import { freshBaseline, learnFromTrip } from '~/domain/algorithm/baseline';
import { AUTO } from '~/domain/constants';
import { toTenths } from '~/domain/numbers';
import {
  BASELINE_KEY,
  LEDGER_KEY,
  TRIP_KEYS,
} from '~/services/storage/records';
import { createRecordStore } from '~/services/storage/recordStore';
import { createTripArchive } from '~/services/storage/tripArchive';
import type { KeyValueStore } from '~/services/types';

import { sampleTrip, type Story } from './sampleTrip';

/** A commuter's fortnight, newest first, which repeats into the past. */
const FORTNIGHT: (Story & { daysAgo: number })[] = [
  {
    daysAgo: 1,
    hour: 21,
    minutes: 106,
    cues: [[44, 'break']],
    alerts: [
      [52, 1.2],
      [91, 3],
      [98, 5.6],
    ],
    sms: { reached: 2, failure: null },
  },
  { daysAgo: 1, hour: 7.5, minutes: 33 },
  { daysAgo: 2, hour: 18, minutes: 12, interrupted: true },
  { daysAgo: 3, hour: 22.5, minutes: 55, alerts: [[41, 1.1]] },
  { daysAgo: 4, hour: 7.5, minutes: 31 },
  { daysAgo: 6, hour: 13.5, minutes: 120, unseenShare: 0.62 },
  { daysAgo: 7, hour: 17, minutes: 4 },
  {
    daysAgo: 9,
    hour: 4.5,
    minutes: 74,
    cues: [
      [14, 'break'],
      [58, 'slump'],
    ],
    alerts: [
      [49, 2.4],
      [55, 3.8],
    ],
    sms: { reached: 0, failure: 'no_service' },
  },
  { daysAgo: 11, hour: 7.5, minutes: 34 },
  { daysAgo: 12, hour: 19, minutes: 68, cues: [[57, 'break']] },
  { daysAgo: 14, hour: 17, minutes: 38 },
];
const FORTNIGHT_DAYS = 14;

/** Replaces the stored trips, and what Auto has learned, with sample ones. */
export function loadSampleDrives(
  store: KeyValueStore,
  now: Date,
  count: number,
): void {
  const records = createRecordStore(store, console.warn);
  records.ids(TRIP_KEYS).forEach((id) => records.remove(TRIP_KEYS.key(id)));
  records.remove(LEDGER_KEY);

  // Seeded, so that screenshots come out the same each time.
  let seed = 7;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;

  let baseline = freshBaseline(now);
  const archive = createTripArchive(records, (trip) => {
    const offsetSec = toTenths(baseline.offsetSec + trip.offsetChangeSec);
    baseline = { ...learnFromTrip(baseline, trip, now), offsetSec };
  });

  for (let index = count - 1; index >= 0; index -= 1) {
    const story = FORTNIGHT[index % FORTNIGHT.length];
    const daysAgo =
      story.daysAgo + FORTNIGHT_DAYS * Math.floor(index / FORTNIGHT.length);
    const start = addMinutes(
      startOfDay(subDays(now, daysAgo)),
      60 * story.hour + Math.round(40 * random()),
    );
    const mode =
      baseline.completedTrips < AUTO.tripsToLearn ? 'medium' : 'auto';
    archive.open(sampleTrip(story, start, mode, baseline, random));
  }
  records.write(BASELINE_KEY, baseline);
}
