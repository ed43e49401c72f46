import type { AutoReading } from '~/domain/algorithm/threshold';
import { AUTO, LEARNING, MINUTE_MS, TIME_BANDS } from '~/domain/constants';
import type { AutoBaseline, Sensitivity, TimeBand } from '~/domain/models';
import type { IconName } from '~/theme/icons';

import { BAND_BADGES, SENSITIVITY_NAMES } from './chip';
import { MIN_TRIP_LABEL } from './lesson';
import type { Message } from './message';
import {
  blinkLabel,
  countOf,
  secondsLabel,
  signedSecondsLabel,
} from './quantities';
import { hourLabel, type Calendar } from './times';

type Reason = { icon: IconName; title: string; detail: string; value: string };

const NEXT_BAND: Record<TimeBand, TimeBand> = {
  day: 'evening',
  evening: 'night',
  night: 'day',
};

export const WHAT_COUNTS = `A drive counts when it lasts ${MIN_TRIP_LABEL} or more and you end it yourself, at any sensitivity.`;

export const HOW_BLINKS_ARE_LEARNED = `Auto times your blinks in the first ${LEARNING.freshMs / MINUTE_MS} minutes of a drive, and only when you seem fresh.`;

export function autoOffNote(sensitivity: Sensitivity): Message | null {
  if (sensitivity === 'auto') return null;
  return {
    tone: 'auto',
    icon: 'sparkles',
    title: `You are using ${SENSITIVITY_NAMES[sensitivity]}`,
    detail: 'Auto still learns. This is what it would do.',
  };
}

export function autoStatus(
  { kind, completedTrips }: AutoReading,
  { recentP90Secs: { length } }: AutoBaseline,
): string {
  if (kind === 'learning')
    return `Learning your blinks: ${countOf(AUTO.tripsToLearn - completedTrips, 'drive')} to go.`;
  return length === 0
    ? 'Waiting for a drive with enough fresh blinks.'
    : `Learned from ${countOf(length, 'recent drive')}.`;
}

export function bandHours(band: TimeBand, calendar: Calendar): string {
  return [band, NEXT_BAND[band]]
    .map((edge) => hourLabel(TIME_BANDS[edge].fromHour, calendar))
    .join(' to ');
}

function baseReason(
  { kind, baseSec }: AutoReading,
  { blinkP90Sec, recentP90Secs }: AutoBaseline,
): Reason {
  const value = secondsLabel(baseSec);
  if (kind === 'learning')
    return {
      icon: 'timer-outline',
      title: 'Your Medium value',
      detail: 'Used until Auto knows your blinks',
      value,
    };

  const blinks =
    recentP90Secs.length > 0 ? '9 in 10 are under' : 'Not measured yet, so';
  return {
    icon: 'eye-outline',
    title: 'Your blinks',
    detail: `${blinks} ${blinkLabel(blinkP90Sec)}, × ${AUTO.blinkMultiple}`,
    value,
  };
}

/** The three terms of the threshold, in the order they are applied. */
export function autoReasons(
  reading: AutoReading,
  baseline: AutoBaseline,
  calendar: Calendar,
): Reason[] {
  const { kind, band, bandFactor, offsetSec } = reading;
  return [
    baseReason(reading, baseline),
    {
      icon: 'hand-left-outline',
      title: 'Your dismissals',
      detail:
        kind === 'learning'
          ? `Noted now, applied after ${AUTO.tripsToLearn} drives`
          : 'Quick ones relax it, slow ones tighten it',
      value: signedSecondsLabel(offsetSec),
    },
    {
      icon: BAND_BADGES[band].icon,
      title: BAND_BADGES[band].label,
      detail: `${bandFactor < 1 ? 'Stricter' : 'Unchanged'} from ${bandHours(band, calendar)}`,
      value: `× ${bandFactor.toFixed(1)}`,
    },
  ];
}

export function limitNote({ limit, sec }: AutoReading): Message | null {
  if (!limit) return null;
  return {
    tone: 'auto',
    icon: 'lock-closed',
    title: `Held at the ${secondsLabel(sec)} limit`,
    detail:
      limit === 'floor'
        ? 'Any shorter, and an ordinary blink could set off the alarm.'
        : 'Any longer, and the alarm would come too late.',
  };
}
