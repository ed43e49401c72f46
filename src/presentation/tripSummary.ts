import type { Interruption, Trip } from '~/domain/models';
import {
  durationSec,
  seenShare,
  verdictOf,
  type Verdict,
} from '~/domain/trips/measures';

import type { Message } from './message';
import {
  countOf,
  dotted,
  durationLabel,
  percentLabel,
  secondsLabel,
  tenths,
} from './quantities';
import { timeLabel, weekdayAndDate, type Calendar } from './times';

const INTERRUPTIONS: Record<Interruption, string> = {
  app_closed: 'Nightjar was closed during the drive.',
  left_foreground: 'Nightjar left the screen, which stops the camera.',
  camera_stopped:
    'The camera stopped sending pictures. A call or another app may have taken it.',
  camera_failed: 'An error stopped the camera or the eye reader.',
};

const VERDICTS: Record<Verdict, Message> = {
  alerts: {
    tone: 'error',
    icon: 'warning',
    title: 'Your eyes stayed closed',
    detail: 'That is a sign of drowsiness. Only rest helps.',
  },
  clear: {
    tone: 'good',
    icon: 'checkmark-circle',
    title: 'A clear drive',
    detail: 'Nightjar saw no sign of drowsiness.',
  },
  slump: {
    tone: 'warning',
    icon: 'warning',
    title: 'Your head may have dropped',
    detail:
      'Your eyes closed and then left the view. Rest before you drive on.',
  },
  break: {
    tone: 'warning',
    icon: 'cafe',
    title: 'Your blinks slowed',
    detail:
      'That is an early sign of tiredness. Take a break before you drive on.',
  },
  mostly_unseen: {
    tone: 'warning',
    icon: 'eye-off',
    title: 'Your eyes were mostly unseen',
    detail:
      'Nightjar could have missed a closure. Check the mount and the light.',
  },
};

export const KILLED_TRIP: Message = {
  tone: 'warning',
  icon: 'pause-circle',
  title: 'Your last drive was interrupted',
  detail: INTERRUPTIONS.app_closed,
};

/** What the figures alone would not say. An interrupted trip is never good news. */
export function tripHeadlines(trip: Trip): Message[] {
  const findings = [VERDICTS[verdictOf(trip)]];
  if (!trip.interruption) return findings;
  return [
    {
      ...KILLED_TRIP,
      title: 'Drive interrupted',
      detail: INTERRUPTIONS[trip.interruption],
    },
    ...findings.filter(({ tone }) => tone !== 'good'),
  ];
}

export function tripEnds(trip: Trip, calendar: Calendar): [string, string] {
  return [
    timeLabel(trip.startedAt, calendar),
    timeLabel(trip.endedAt ?? trip.lastKnownAt, calendar),
  ];
}

export function tripSpan(trip: Trip, calendar: Calendar): string {
  return dotted(
    weekdayAndDate(trip.startedAt, calendar),
    tripEnds(trip, calendar).join(' to '),
  );
}

export function thresholdSpan({
  thresholdSec,
  finalThresholdSec,
}: Trip): string {
  const end = secondsLabel(finalThresholdSec);
  return secondsLabel(thresholdSec) === end
    ? end
    : `${tenths(thresholdSec)} to ${end}`;
}

export function eyesSeenLabel(trip: Trip): string {
  return percentLabel(seenShare(trip));
}

/** The line under a trip's date in a list. */
export function tripDigest(trip: Trip): string {
  return dotted(
    durationLabel(durationSec(trip)),
    countOf(trip.alertCount, 'alert'),
    trip.state === 'interrupted'
      ? 'Interrupted'
      : verdictOf(trip) === 'mostly_unseen' && 'Mostly unseen',
  );
}
