import { isSameMonth } from 'date-fns';

import { timeOfId } from '~/domain/ids';
import type { Trip } from '~/domain/models';
import type { ColorName } from '~/theme/colors';

import { countOf, dotted, durationLabel } from './quantities';
import { dateLabel, monthLabel, type Calendar } from './times';
import { tripHeadlines } from './tripSummary';

export const NO_DRIVES = 'No drives yet';

export function driveCountLabel(count: number): string {
  return count === 0 ? NO_DRIVES : countOf(count, 'drive');
}

export function historyTotals(count: number, totalSec: number): string {
  return dotted(countOf(count, 'drive'), durationLabel(totalSec));
}

/** Where a row stands in its month. It looks at two neighbours and reads no trip. */
export function placeInMonth(
  ids: string[],
  index: number,
  calendar: Calendar,
): { heading: string | null; last: boolean } {
  const start = timeOfId(ids[index]);
  const sharesMonth = (other?: string) =>
    other !== undefined && isSameMonth(timeOfId(other), start);
  return {
    heading: sharesMonth(ids[index - 1]) ? null : monthLabel(start, calendar),
    last: !sharesMonth(ids[index + 1]),
  };
}

/** Zero, a round number at or above `most`, and its half, which is whole too. */
function axisTicks(most: number): number[] {
  if (most === 0) return [0];
  const unit = 10 ** Math.floor(Math.log10(Math.max(1, most / 2)));
  const half = unit * Math.ceil(most / 2 / unit);
  return [0, half, 2 * half];
}

/** Green is only for a drive that its summary calls clear. */
function barColor(trip: Trip): ColorName {
  if (trip.alertCount > 0) return 'errorMark';
  return tripHeadlines(trip)[0].tone === 'good' ? 'goodMark' : 'outline';
}

/** `trips` is oldest first, and not empty. */
export function alertsChart(trips: Trip[], calendar: Calendar) {
  const dateOf = ({ startedAt }: Trip) => dateLabel(startedAt, calendar);
  const worst = trips.reduce((a, b) => (a.alertCount > b.alertCount ? a : b));
  const total = trips.reduce((sum, { alertCount }) => sum + alertCount, 0);
  const span = trips.length === 1 ? 'drive' : countOf(trips.length, 'drive');
  const summary = `${countOf(total, 'alert')} in your last ${span}`;
  const peak =
    total > 0 && trips.length > 1
      ? ` The most was ${worst.alertCount}, on ${dateOf(worst)}.`
      : '';

  return {
    bars: trips.map((trip) => ({
      id: trip.id,
      alerts: trip.alertCount,
      color: barColor(trip),
    })),
    ticks: axisTicks(worst.alertCount),
    dates: [...new Set([trips[0], trips[trips.length - 1]].map(dateOf))],
    summary,
    description: `Alerts per trip. ${summary}.${peak}`,
  };
}
