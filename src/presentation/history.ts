import { isSameMonth } from 'date-fns';

import { timeOfId } from '~/domain/ids';
import type { Trip } from '~/domain/models';
import { verdictOf } from '~/domain/trips/measures';

import { countOf, dotted, durationLabel } from './quantities';
import { dateLabel, monthLabel, type Calendar } from './times';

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

/** A round number at or above `most`, whose half is whole too. */
function axisTop(most: number): number {
  const half = Math.max(1, most / 2);
  const unit = 10 ** Math.floor(Math.log10(half));
  return 2 * unit * Math.ceil(half / unit);
}

function describe(trips: Trip[], worst: Trip, calendar: Calendar): string {
  const total = trips.reduce((sum, { alertCount }) => sum + alertCount, 0);
  const span = trips.length === 1 ? 'drive' : countOf(trips.length, 'drive');
  const summary = `Alerts per trip. ${countOf(total, 'alert')} in your last ${span}.`;
  return total === 0 || trips.length === 1
    ? summary
    : `${summary} The most was ${worst.alertCount}, on ${dateLabel(worst.startedAt, calendar)}.`;
}

/** `trips` is oldest first, and not empty. */
export function alertsChart(trips: Trip[], calendar: Calendar) {
  const worst = trips.reduce((a, b) => (a.alertCount > b.alertCount ? a : b));
  const dates = [trips[0], trips[trips.length - 1]].map(({ startedAt }) =>
    dateLabel(startedAt, calendar),
  );
  return {
    bars: trips.map((trip) => ({
      id: trip.id,
      alerts: trip.alertCount,
      clear: verdictOf(trip) === 'clear' && !trip.interruption,
    })),
    top: axisTop(worst.alertCount),
    dates: [...new Set(dates)],
    description: describe(trips, worst, calendar),
  };
}
