import { format } from 'date-fns';

import { toSeconds } from '~/domain/numbers';
import { durationSec, seenShare } from '~/domain/trips/measures';

import type { DriveResult } from './playScenario';

const seconds = (value: number) => `${value.toFixed(1)} s`;

export function timelineOf({
  trip,
  alerts,
  cues,
  messages,
  chip,
}: DriveResult): string {
  const secOf = (time: string) =>
    toSeconds(Date.parse(time) - Date.parse(trip.startedAt));
  const events = [
    ...alerts.map((alert) => ({
      sec: secOf(alert.firedAt),
      text: `ALERT, eyes closed for ${seconds(alert.closureSec)} in all`,
    })),
    ...alerts.flatMap(({ dismissedAt }) =>
      dismissedAt ? { sec: secOf(dismissedAt), text: 'dismissed' } : [],
    ),
    ...cues.map(({ sec, cue }) => ({ sec, text: `${cue} cue` })),
    ...messages.map(({ sec, numbers, text }) => ({
      sec,
      text: `SMS to ${numbers.join(', ')}: ${text}`,
    })),
    {
      sec: durationSec(trip),
      text: trip.interruption
        ? `interrupted (${trip.interruption})`
        : trip.state,
    },
  ].sort((a, b) => a.sec - b.sec);

  return [
    `${format(trip.startedAt, 'yyyy-MM-dd HH:mm')}  ${trip.mode}, ${trip.timeBand}, threshold ${seconds(trip.thresholdSec)}`,
    ...events.map(({ sec, text }) => `${seconds(sec).padStart(10)}  ${text}`),
    `  Alerts ${trip.alertCount}, longest closure ${seconds(trip.longestClosureSec)}, eyes seen ${Math.round(100 * seenShare(trip))}%, SMS ${trip.smsStatus}`,
    `  For Auto: ${trip.lesson?.outcome}. Chip: ${chip}`,
  ].join('\n');
}
