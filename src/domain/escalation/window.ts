import { MINUTE_MS } from '../constants';
import type { Settings } from '../models';

/** Lasts for one drive, through every trip that it resumes as. */
export type Escalation = { windowEndsAt: number; batchClaimed: boolean };

export const NO_ESCALATION: Escalation = {
  windowEndsAt: -Infinity,
  batchClaimed: false,
};

export function openWindow(
  escalation: Escalation,
  settings: Settings,
  t: number,
): Escalation {
  return { ...escalation, windowEndsAt: t + settings.smsWindowMin * MINUTE_MS };
}

export function shouldEscalate(
  escalation: Escalation,
  settings: Settings,
  alertAt: number,
): boolean {
  return (
    settings.smsEnabled &&
    !escalation.batchClaimed &&
    alertAt < escalation.windowEndsAt
  );
}
