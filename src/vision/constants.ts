// Every tunable of the pipeline. docs/vision.md explains them. A "span" is the
// distance between the eyes' outer corners.

/** The side of each model's square input, in pixels. */
export const INPUT = { detector: 128, trunk: 192, eyes: 64 } as const;

/** Each crop's size against the box of what it holds. */
export const MARGIN = { face: 1.5, eye: 1.35 } as const;

export const SEARCH = {
  /** Generous, because the mesh has the last word on what is a face. */
  minLogit: -0.5,
  /** A face that was just lost is usually back at once. */
  eagerMs: 1000,
  /** After that, every third frame, so that an empty seat is cheap. */
  everyMs: 250,
  /** How often to look for other people while the driver is tracked. */
  surveyEveryMs: 3000,
  /** How often the detector must vouch for a face that the mesh doubts. */
  vouchEveryMs: 500,
} as const;

export const SEATS = {
  /** The width of a detected face's crop. */
  faceSpans: 2.35,
  /** A face under this share of another's width sits in another row. */
  sameRowShare: 0.75,
  /** Leaning towards the phone for a moment is not the driver's usual size. */
  growMs: 30_000,
  /** A passenger who looks out of the window is still there. */
  rememberMs: 60_000,
  /** The choice of driver holds for as long as it has lasted, within these. */
  minPatienceMs: 5000,
  maxPatienceMs: 20_000,
} as const;

export const TRACK = {
  /** The mesh of a face that keeps still is reused for two more frames. */
  reuseMs: 250,
  /** A change of this share of the face's contrast is a movement. */
  stillShare: 0.35,
  /** A face this share of the crop off its centre is meshed once more. */
  offCentreShare: 0.12,
  /** A face that shrinks to this share in one frame is someone behind. */
  minShrink: 0.6,
  /** The mesh would hold on upside down when the picture is turned upright. */
  maxLeanRadians: 2,
  /** A face in plain view scores over 20. */
  sureLogit: 12,
} as const;

export const LIGHT = {
  /** The middle of a face crop, which holds no window or hair. */
  meteredShare: 0.45,
  /** A darker face is brightened to this grey level. */
  targetLevel: 128,
  /** With no face found, a cab under this grey level is the likely cause. */
  darkLevel: 32,
  /** A camera smooths a dark picture, so a clean one is trusted no further. */
  minNoise: 2,
  /** Clarity is contrast over noise, times the span in pixels. */
  readableClarity: 80,
  /** Light on the limit would flicker in and out, and never raise the banner. */
  recoveryMargin: 1.3,
  /** Under this clarity single readings begin to stray. */
  steadyClarity: 300,
} as const;

export const VISIBLE = {
  minSpanPx: 26,
  /** The nose begins to hide the far eye, whose lids are then invented. */
  farEyeDegrees: 25,
  turnedAwayDegrees: 58,
  /** Half an eye's width, in spans. */
  edgeSpans: 0.15,
  /** Eye sockets under this share of the cheeks' brightness are dark lenses. */
  lensShare: 0.48,
  /** Even a shut eye's socket varies by more than this share of its brightness. */
  blankShare: 0.06,
  /** Glare burns part of a socket out, far beyond the cheeks' brightness. */
  glareLevel: 248,
  glareTimes: 1.3,
} as const;

/** Gaps between the lids, against an eye's usual width. */
export const LIDS = {
  eyeWidthSpans: 0.3,
  /** What the model gives for lids that touch. */
  shutGap: 0.06,
  /** A typical open eye. Wider eyes are held to no stricter standard. */
  typicalGap: 0.29,
  /** No eyes are taken for narrower, so that shut ones always read as closed. */
  narrowestGap: 0.18,
  /** A smaller gap may be a shut eye, and teaches nothing. */
  learnFromGap: 0.15,
  /** Few, so that narrow eyes are learned before any threshold is reached. */
  firstReadings: 3,
  /** Ten seconds' worth. */
  blockReadings: 100,
  /** No blink keeps the eyes shut for more. */
  blinkReadings: 4,
  /** Lids move together, so eyes this near their mean differ only by error. */
  errorGap: 0.03,
  /** Openness is 0.5 at this share of the way from shut to open. */
  halfOpenShare: 0.53,
  steepness: 9,
} as const;

export const GRIN = {
  mouthSpans: { from: 0.6, full: 0.72 },
  /** A full grin narrows open eyes by this share. */
  narrowing: 0.22,
} as const;

export const BOW = {
  degrees: { from: 24, full: 36 },
  /** Seen from above, brows and lashes pass for a gap this wide. */
  falseGap: 0.08,
} as const;

/** ML Kit's documented limits for telling open eyes from closed. */
export const PLATFORM_DETECTOR = { maxYawDegrees: 18, minFacePx: 100 } as const;
