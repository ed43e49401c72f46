import { z } from 'zod';

import {
  baselineSchema,
  contactSchema,
  settingsSchema,
  tripLogSchema,
} from '~/domain/models';

/** Raise it only with a migration: tests/fixtures holds every released format. */
const FORMAT_VERSION = 1;

/** A key that decides the type of its value. */
export type RecordKey<Value> = { name: string; schema: z.ZodType<Value> };

/** Lets a launch skip reading every trip. It can be rebuilt from them. */
const ledgerSchema = z.object({
  /** The trip that is running, or whose ending is not fully stored yet. */
  openTripId: z.uuid().nullable(),
  tripCount: z.int().nonnegative(),
  totalMs: z.int(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

function collection<Value>(prefix: string, schema: z.ZodType<Value>) {
  return {
    prefix,
    key: (id: string): RecordKey<Value> => ({ name: prefix + id, schema }),
  };
}

export const SETTINGS_KEY = { name: 'settings', schema: settingsSchema };
export const BASELINE_KEY = { name: 'baseline', schema: baselineSchema };
export const LEDGER_KEY = { name: 'ledger', schema: ledgerSchema };
export const CONTACT_KEYS = collection('contact:', contactSchema);
export const TRIP_KEYS = collection('trip:', tripLogSchema);
export const SET_ASIDE_PREFIX = 'unreadable:';

export type RecordFault = 'record_damaged' | 'record_newer';

const envelope = z.object({
  version: z.int().positive(),
  data: z.unknown().optional(),
});

export function encode(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decode<Value>(
  key: RecordKey<Value>,
  text: string,
): { value: Value } | { fault: RecordFault } {
  try {
    const { version, data } = envelope.parse(JSON.parse(text));
    return version > FORMAT_VERSION
      ? { fault: 'record_newer' }
      : { value: key.schema.parse(data) };
  } catch {
    return { fault: 'record_damaged' };
  }
}
