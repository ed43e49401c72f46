import { startOfMinute } from 'date-fns';

import { SECOND_MS } from '~/domain/constants';
import type { Calendar } from '~/presentation/times';

import { useClockValue } from './useClockValue';
import { useRuntime } from './useRuntime';

/** Current to the minute. */
export function useCalendar(): Calendar {
  const { device } = useRuntime().services;
  const minute = useClockValue(
    (clock) => startOfMinute(clock.now()).getTime(),
    SECOND_MS,
  );
  return { now: new Date(minute), uses24HourClock: device.uses24HourClock() };
}
