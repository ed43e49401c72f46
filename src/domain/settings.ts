import { THRESHOLD } from './constants';
import type { Level, Settings } from './models';
import { clamp, toTenths } from './numbers';

export const DEFAULT_SETTINGS: Settings = {
  sensitivity: 'medium',
  customThresholds: THRESHOLD.presetSec,
  smsEnabled: false,
  smsWindowMin: 10,
  includeLocation: false,
  onboardingDone: false,
};

export function withThreshold(
  settings: Settings,
  level: Level,
  sec: number,
): Settings {
  const bounded = clamp(toTenths(sec), THRESHOLD.minSec, THRESHOLD.maxSec);
  return {
    ...settings,
    customThresholds: { ...settings.customThresholds, [level]: bounded },
  };
}
