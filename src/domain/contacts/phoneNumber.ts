import {
  getExampleNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type PhoneNumber,
} from 'libphonenumber-js';
import mobileExamples from 'libphonenumber-js/mobile/examples';

import { CONTACTS } from '../constants';

const PROBLEMS = {
  EMPTY: 'Enter a phone number.',
  LETTERS: 'A phone number has no letters.',
  EXTENSION: 'A text cannot reach an extension. Remove it.',
  NOT_A_NUMBER: 'Enter one number, with only digits, spaces and + ( ) - .',
  INVALID_COUNTRY: 'Start with + and a known country code.',
  TOO_SHORT: 'This number is too short. Include the area code.',
  TOO_LONG: 'This number is too long. For another country, start with +.',
  INVALID_LENGTH: 'This number has the wrong count of digits for its country.',
};

export type ParsedPhone =
  { phone: string; problem?: never } | { phone?: never; problem: string };

/**
 * Short service numbers make "555-0142" a possible length in Canada, and its
 * like in Britain, India and Australia, though no text would reach it.
 */
function lacksDigits(number: PhoneNumber): boolean {
  const [country] = number.getPossibleCountries();
  const mobile = country && getExampleNumber(country, mobileExamples);
  return (
    !!mobile && !number.isValid() && number.number.length < mobile.number.length
  );
}

/** Reads a number as people type, paste or store it, and gives its E.164 form. */
export function parsePhone(input: string, region: string | null): ParsedPhone {
  // Pasted numbers carry direction marks, full-width digits or a link's prefix.
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(tel|sms): ?/i, '')
    .replace(/^\(\+/, '+(');
  if (text === '') return { problem: PROBLEMS.EMPTY };

  const options = {
    defaultCountry: region && isSupportedCountry(region) ? region : undefined,
    extract: false,
  };
  const parsed = parsePhoneNumberFromString(text, options);
  if (parsed?.ext) return { problem: PROBLEMS.EXTENSION };
  if (/\p{L}/u.test(text)) return { problem: PROBLEMS.LETTERS };

  const digitCount = (parsed?.number ?? text).match(/\p{Nd}/gu)?.length ?? 0;
  if (digitCount < CONTACTS.minDigits) return { problem: PROBLEMS.TOO_SHORT };
  if (parsed && digitCount > CONTACTS.maxDigits)
    return { problem: PROBLEMS.TOO_LONG };

  const lengthProblem = validatePhoneNumberLength(text, options);
  if (!parsed?.isPossible() || lengthProblem)
    return { problem: PROBLEMS[lengthProblem ?? 'INVALID_LENGTH'] };
  return lacksDigits(parsed)
    ? { problem: PROBLEMS.TOO_SHORT }
    : { phone: parsed.number };
}

/** What is wrong with a number, if no further digit could mend it. */
export function lastingProblem({ problem }: ParsedPhone): string | undefined {
  const { LETTERS, EXTENSION, TOO_LONG } = PROBLEMS;
  return [LETTERS, EXTENSION, TOO_LONG].find((lasting) => lasting === problem);
}

/** `+12025550142` as `+1 202 555 0142`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
