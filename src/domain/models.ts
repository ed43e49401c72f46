import { z } from 'zod';

import { AUTO, SMS, THRESHOLD } from './constants';

const id = z.uuid();
const time = z.iso.datetime();
const seconds = z.number().nonnegative();
const count = z.int().nonnegative();
const threshold = z.number().min(THRESHOLD.minSec).max(THRESHOLD.maxSec);

const sensitivity = z.enum(['auto', 'low', 'medium', 'high']);
export type Sensitivity = z.infer<typeof sensitivity>;
export type Level = Exclude<Sensitivity, 'auto'>;

const timeBand = z.enum(['day', 'evening', 'night']);
export type TimeBand = z.infer<typeof timeBand>;

export const settingsSchema = z.object({
  sensitivity,
  customThresholds: z.object({
    low: threshold,
    medium: threshold,
    high: threshold,
  }),
  smsEnabled: z.boolean(),
  smsWindowMin: z.literal(SMS.windowsMin),
  includeLocation: z.boolean(),
  onboardingDone: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const contactSchema = z.object({
  id,
  name: z.string().min(1),
  phone: z.e164(),
  createdAt: time,
});
export type Contact = z.infer<typeof contactSchema>;

const smsFailure = z.enum([
  'denied',
  'no_sim',
  'no_default_sim',
  'no_service',
  'cancelled',
  // The platform has not said that the text went out.
  'unconfirmed',
  'error',
]);
export type SmsFailure = z.infer<typeof smsFailure>;

const interruption = z.enum([
  'app_closed',
  'left_foreground',
  'camera_stopped',
  'camera_failed',
]);
export type Interruption = z.infer<typeof interruption>;

/** What a finished trip taught Auto. The last three count as a trip. */
const lesson = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.enum(['interrupted', 'too_short', 'tired', 'few_blinks']),
  }),
  z.object({ outcome: z.literal('learned'), blinkP90Sec: seconds }),
]);
export type Lesson = z.infer<typeof lesson>;

const tripSchema = z.object({
  id,
  startedAt: time,
  endedAt: time.nullable(),
  /** The last sample stored, which is the end if the app dies. */
  lastKnownAt: time,
  state: z.enum(['active', 'completed', 'interrupted']),
  interruption: interruption.nullable(),
  mode: sensitivity,
  timeBand,
  thresholdSec: threshold,
  finalThresholdSec: threshold,
  alertCount: count,
  longestClosureSec: seconds,
  faceLostSec: seconds,
  /** The cues that belong on the trip's timeline. */
  cues: z.array(z.object({ kind: z.enum(['slump', 'break']), at: time })),
  smsStatus: z.enum(['none', 'sent', 'failed', 'skipped_no_contacts']),
  smsSentAt: time.nullable(),
  /** Why some or all contacts were not reached. */
  smsFailure: smsFailure.nullable(),
  smsRecipients: count,
  smsReached: count,
  lesson: lesson.nullable(),
  /** How far this trip's dismissals moved Auto's offset. */
  offsetChangeSec: z.number(),
});
export type Trip = z.infer<typeof tripSchema>;

const alertSchema = z.object({
  id,
  tripId: id,
  firedAt: time,
  closureSec: seconds,
  dismissedAt: time.nullable(),
  dismissDelaySec: seconds.nullable(),
  triggeredSms: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertSchema>;

/** Stored as one value, so that no kill can part a trip from its alerts. */
export const tripLogSchema = z.object({
  trip: tripSchema,
  alerts: z.array(alertSchema),
});
export type TripLog = z.infer<typeof tripLogSchema>;

export const baselineSchema = z.object({
  completedTrips: count,
  blinkP90Sec: seconds,
  /** The P90s that `blinkP90Sec` is the median of, oldest first. */
  recentP90Secs: z.array(seconds),
  offsetSec: z.number().min(-AUTO.maxOffsetSec).max(AUTO.maxOffsetSec),
  /** The last trip counted, so that a relaunch cannot count it again. */
  lastTripId: id.nullable(),
  updatedAt: time,
});
export type AutoBaseline = z.infer<typeof baselineSchema>;

export type Coordinates = { lat: number; lng: number };

/** The platform's word on a batch. `failure` is null only if all were reached. */
export type SmsResult = { reached: number; failure: SmsFailure | null };
