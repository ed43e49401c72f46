// Every tunable of the rules. docs/rules.md and docs/auto.md explain them.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const THRESHOLD = {
  minSec: 0.8,
  maxSec: 4,
  stepSec: 0.1,
  presetSec: { low: 3, medium: 2, high: 1.2 },
} as const;

export const EYES = {
  closedBelow: 0.3,
  openFrom: 0.5,
  /** Nobody knows what the eyes did in a longer gap between samples. */
  maxGapMs: SECOND_MS,
} as const;

export const CLOSURE = {
  /** Less closed time than this may be one blink of narrow eyes. */
  certainMs: 500,
  /** Half-open readings for this long end such a blink. */
  halfOpenLimitMs: SECOND_MS,
  /** Unseen time pauses a closure for this long, then ends it. */
  maxPauseMs: 3 * SECOND_MS,
} as const;

export const UNSEEN_CUE = {
  /** Longer than a look over the shoulder. */
  afterMs: 3 * SECOND_MS,
  repeatMs: 30 * SECOND_MS,
  /** After this many chimes the driver knows, so they become reminders. */
  promptChimes: 3,
  reminderMs: 5 * MINUTE_MS,
  /** Unbroken sight for this long makes the next loss news again. */
  forgetAfterMs: MINUTE_MS,
  /** A banner stays long enough to be read when the cause flickers. */
  bannerHoldMs: SECOND_MS,
} as const;

/** A shorter loss is a dropped frame or two, not a dropped head. */
export const SLUMP_MIN_UNSEEN_MS = 500;

export const BREAK_CUE = {
  /** A rested blink keeps the eyes closed for less. */
  slowBlinkMs: 400,
  minBlinks: 2,
  totalMs: 2 * SECOND_MS,
  windowMs: MINUTE_MS,
  repeatMs: 15 * MINUTE_MS,
  /** Long enough for the driver to find a safe moment to glance. */
  bannerMs: MINUTE_MS,
} as const;

export const DRIVE = {
  /** How often the timed rules are checked when no samples come. */
  tickMs: 250,
  stopAfterMs: 10 * SECOND_MS,
  /** Covers a long call, so that nobody has to tap at speed. */
  resumeWithinMs: 30 * MINUTE_MS,
  /** The most that a killed app loses. */
  saveEveryMs: 5 * SECOND_MS,
} as const;

/** Below this share of the drive seen, "no alerts" is not good news. */
export const MOSTLY_SEEN_SHARE = 0.5;

export const AUTO = {
  tripsToLearn: 5,
  minTripMs: 5 * MINUTE_MS,
  blinkMultiple: 5,
  offsetStepSec: 0.1,
  maxOffsetSec: 0.5,
  /** A quicker dismissal suggests a false alarm. */
  quickDismissalSec: 1.5,
  /** A slower dismissal suggests real sleep. */
  slowDismissalSec: 5,
} as const;

/** In the order of the day, each from its local hour until the next. */
export const TIME_BANDS = {
  day: { fromHour: 6, factor: 1 },
  evening: { fromHour: 18, factor: 0.9 },
  night: { fromHour: 22, factor: 0.8 },
} as const;

export const BLINK = {
  /** Shares of the driver's open level. */
  edgeShare: 0.8,
  dipShare: 0.5,
  /** Four frames. The bottom of a shorter blink often falls between two. */
  shapeSeenMs: 400,
  /** A longer lid movement is a closure. */
  maxMs: 800,
  openLevelWindowMs: MINUTE_MS,
} as const;

export const LEARNING = {
  /** Tired blinks are longer, and learning them would relax the alarm. */
  freshMs: 20 * MINUTE_MS,
  minBlinks: 20,
  blinkQuantile: 0.9,
  /** The median of this many trips shrugs off one odd drive. */
  rememberedTrips: 10,
} as const;

export const SMS = {
  windowsMin: [5, 10, 15],
  locationLimitMs: 10 * SECOND_MS,
  /** About a metre, and short enough to keep the text inside one SMS. */
  coordinateDecimals: 5,
} as const;

export const CONTACTS = {
  max: 10,
  maxNameLength: 50,
  minDigits: 7,
  maxDigits: 15,
} as const;
