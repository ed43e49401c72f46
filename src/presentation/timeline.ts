import type { AlertEvent, TripLog } from '~/domain/models';
import { clamp, toSeconds } from '~/domain/numbers';
import { durationSec } from '~/domain/trips/measures';

import type { Badge } from './message';
import { dotted, durationLabel, secondsLabel } from './quantities';
import { smsBadge } from './smsReport';
import { timeLabel, type Calendar } from './times';

export type TimelineEntry = {
  kind: 'alert' | 'slump' | 'break';
  /** How far into the trip, from 0 to 1. */
  position: number;
  time: string;
  detail: string;
  badge: Badge | null;
};

const CUES = {
  slump: 'Slump · eyes closed, then out of view',
  break: 'Break advised · blinks were slowing',
};

function alertDetail({
  closureSec,
  dismissDelaySec: delay,
}: AlertEvent): string {
  return dotted(
    `Closed ${secondsLabel(closureSec)}`,
    delay === null
      ? 'not dismissed'
      : `dismissed in ${(delay < 60 ? secondsLabel : durationLabel)(delay)}`,
  );
}

/** A trip's alerts, slumps and break advice, in the order they came. */
export function timelineOf(
  { trip, alerts }: TripLog,
  calendar: Calendar,
): TimelineEntry[] {
  const sms = smsBadge(trip);
  const totalSec = durationSec(trip);
  const secInto = (at: string) =>
    toSeconds(Date.parse(at) - Date.parse(trip.startedAt));

  return [
    ...alerts.map((alert) => ({
      kind: 'alert' as const,
      at: alert.firedAt,
      detail: alertDetail(alert),
      badge: alert.triggeredSms ? sms : null,
    })),
    ...trip.cues.map((cue) => ({
      ...cue,
      detail: CUES[cue.kind],
      badge: null,
    })),
  ]
    .sort((a, b) => secInto(a.at) - secInto(b.at))
    .map(({ at, ...entry }) => ({
      ...entry,
      time: timeLabel(at, calendar),
      position: totalSec > 0 ? clamp(secInto(at) / totalSec, 0, 1) : 0,
    }));
}
