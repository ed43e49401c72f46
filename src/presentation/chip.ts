import type { ThresholdReading } from '~/domain/algorithm/threshold';
import { AUTO } from '~/domain/constants';
import type { Sensitivity, TimeBand } from '~/domain/models';

import type { Badge } from './message';
import { dotted, secondsLabel } from './quantities';

export const SENSITIVITY_NAMES: Record<Sensitivity, string> = {
  auto: 'Auto',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const BAND_BADGES: Record<TimeBand, Required<Badge>> = {
  day: { tone: 'auto', label: 'Day', icon: 'sunny' },
  evening: { tone: 'auto', label: 'Evening', icon: 'partly-sunny' },
  night: { tone: 'auto', label: 'Night', icon: 'moon' },
};

export function chipLabel(reading: ThresholdReading): string {
  return dotted(
    SENSITIVITY_NAMES[reading.kind === 'fixed' ? reading.level : 'auto'],
    reading.kind === 'learning'
      ? `learning ${reading.completedTrips}/${AUTO.tripsToLearn}`
      : secondsLabel(reading.sec),
  );
}

export function chipBadge(reading: ThresholdReading): Badge {
  const label = chipLabel(reading);
  return reading.kind === 'fixed'
    ? { tone: 'neutral', icon: 'timer-outline', label }
    : { ...BAND_BADGES[reading.band], label };
}

export function modeBadge(mode: Sensitivity): Badge {
  return {
    tone: mode === 'auto' ? 'auto' : 'neutral',
    label: SENSITIVITY_NAMES[mode],
  };
}
