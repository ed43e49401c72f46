import { MINUTE_MS, SECOND_MS, TIME_BANDS } from '../constants';
import type { TimeBand } from '../models';

export function bandOfHour(localHour: number): TimeBand {
  const { day, evening, night } = TIME_BANDS;
  if (localHour < day.fromHour || localHour >= night.fromHour) return 'night';
  return localHour < evening.fromHour ? 'day' : 'evening';
}

export function bandAt(time: Date): TimeBand {
  return bandOfHour(time.getHours());
}

/**
 * Names the local hour that `time` is in. It changes at every full hour, the
 * repeated one at the end of daylight saving included, and with the time zone.
 */
export function localHourKey(time: Date): string {
  const intoHourMs =
    time.getMinutes() * MINUTE_MS +
    time.getSeconds() * SECOND_MS +
    time.getMilliseconds();
  return `${time.getHours()}@${time.getTime() - intoHourMs}`;
}
