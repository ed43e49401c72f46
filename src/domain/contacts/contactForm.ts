import { z } from 'zod';

import { CONTACTS } from '../constants';
import type { Contact } from '../models';
import { parsePhone } from './phoneNumber';

export type ContactDraft = Pick<Contact, 'name' | 'phone'>;

const name = z
  .string()
  .transform((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
  .refine((text) => /[^\p{Cf}\p{Cc}\s]/u.test(text), 'Enter a name.')
  .refine(
    (text) => [...text].length <= CONTACTS.maxNameLength,
    `A name has at most ${CONTACTS.maxNameLength} characters.`,
  );

/**
 * Turns what was typed into a draft to save. `others` is every stored contact
 * but the one being edited.
 */
export function contactFormSchema(region: string | null, others: Contact[]) {
  const phone = z.string().transform((text, context) => {
    const parsed = parsePhone(text, region);
    const twin = others.find((other) => other.phone === parsed.phone);
    if (parsed.phone && !twin) return parsed.phone;
    context.addIssue(
      parsed.problem ?? `This number is already saved for ${twin?.name}.`,
    );
    return z.NEVER;
  });
  return z.object({ name, phone });
}
