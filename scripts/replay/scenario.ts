import { z } from 'zod';

import { CONTACTS, HOUR_MS } from '~/domain/constants';
import { baselineSchema, settingsSchema } from '~/domain/models';
import { toSeconds } from '~/domain/numbers';

export const MAX_DRIVE_HOURS = 48;
const seconds = z
  .number()
  .nonnegative()
  .max(toSeconds(MAX_DRIVE_HOURS * HOUR_MS));
const openness = z.number().nullable();

export type EyesShown =
  'open' | 'closed' | 'lost' | 'stalled' | [number | null, number | null];
export type EyeStep = [EyesShown, number] | { repeat: number; eyes: EyeStep[] };

const eyeStep: z.ZodType<EyeStep, EyeStep> = z.union(
  [
    z.tuple([
      z.union([
        z.enum(['open', 'closed', 'lost', 'stalled']),
        z.tuple([openness, openness]),
      ]),
      seconds.min(0.001),
    ]),
    z.strictObject({
      repeat: z.int().positive(),
      eyes: z.lazy(() => z.array(eyeStep).min(1)),
    }),
  ],
  'expected ["open", "closed", "lost", "stalled" or [left, right], seconds], or { repeat, eyes }',
);

const drive = z
  .strictObject({
    start: z.iso.datetime({
      local: true,
      offset: true,
      error: 'expected a time such as 2027-03-02T14:10',
    }),
    eyes: z.array(eyeStep).optional(),
    trace: z.string().optional(),
    fps: z.number().positive().max(240).default(10),
    dismissAfterSec: z.array(seconds.nullable()).min(1).default([2]),
    end: z.literal('kill').optional(),
    expect: z.unknown().optional(),
  })
  .refine(
    ({ eyes, trace }) => (eyes === undefined) !== (trace === undefined),
    'expected either "eyes" or "trace"',
  );

const given = z
  .strictObject({
    settings: settingsSchema
      .extend({
        customThresholds: z.partialRecord(
          z.enum(['low', 'medium', 'high']),
          z.number(),
        ),
      })
      .partial()
      .strict(),
    contacts: z.array(z.e164()).max(CONTACTS.max),
    baseline: baselineSchema
      .pick({ completedTrips: true, blinkP90Sec: true, offsetSec: true })
      .partial()
      .strict(),
    sms: z.enum(['works', 'fails', 'denied']),
    location: z.union(
      [
        z.literal('denied'),
        z.strictObject({ lat: z.number(), lng: z.number(), afterSec: seconds }),
      ],
      'expected "denied" or { lat, lng, afterSec }',
    ),
  })
  .partial();

const scenario = z.strictObject({
  about: z.string().optional(),
  given: given.default({}),
  drives: z.array(drive).min(1),
});

export type Given = z.infer<typeof given>;
export type DrivePlan = z.infer<typeof drive>;
export type Scenario = z.infer<typeof scenario>;

/** Throws one line that names the first field at fault. */
export function parseScenario(json: unknown): Scenario {
  const { data, error } = scenario.safeParse(json);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new Error(
    `${z.core.toDotPath(path) || 'not a { given, drives } scenario'}: ${message}`,
  );
}
