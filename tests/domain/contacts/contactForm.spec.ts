import * as fc from 'fast-check';

import { contactFormSchema } from '~/domain/contacts/contactForm';
import { formatPhone, parsePhone } from '~/domain/contacts/phoneNumber';

import { check } from '../../support/property';

const NUMBER = '+12025550142';

test.each([
  ['(202) 555-0142', 'US', NUMBER],
  ['202.555.0142', 'US', NUMBER],
  ['1 202 555 0142', 'US', NUMBER],
  ['\u202A(202) 555-0142\u202C', 'US', NUMBER],
  ['202\u00A0555\u202F0142\n', 'US', NUMBER],
  ['202\u2011555\u20130142', 'US', NUMBER],
  ['＋１（２０２）５５５－０１４２', 'US', NUMBER],
  ['٢٠٢٥٥٥٠١٤٢', 'US', NUMBER],
  ['tel:+1-202-555-0142', 'US', NUMBER],
  ['(+1) 202 555 0142', 'DE', NUMBER],
  ['+1 202 555 0142', null, NUMBER],
  ['001 202 555 0142', 'GB', NUMBER],
  ['+44 (0)7700 900123', 'US', '+447700900123'],
  ['011 44 7700 900123', 'US', '+447700900123'],
  ['07700 900123', 'GB', '+447700900123'],
])('%j in %s is %s', (text, region, phone) => {
  expect(parsePhone(text, region)).toEqual({ phone });
});

test.each([
  [' ', 'US', /Enter a phone number/],
  ['12ab', 'US', /no letters/],
  ['+1 202 555 0142ab', 'US', /no letters/],
  ['202 555 0142 x12', 'US', /extension/],
  ['202 555 0142,,12', 'US', /extension/],
  ['911', 'US', /too short/],
  ['555-0142', 'US', /too short/],
  ['555-0142', 'CA', /too short/],
  ['900 1234', 'GB', /too short/],
  ['+44 900 1234', 'US', /too short/],
  ['5550 1234', 'AU', /too short/],
  ['+1 555 0142', 'US', /too short/],
  ['+49 30 12', 'US', /too short/],
  ['2025550142202555', 'US', /too long/],
  ['+49 3012 3456 7890 12', 'US', /too long/],
  ['+999 202 555 0142', 'US', /country code/],
  ['202 555 0142', null, /country code/],
  ['202 555 0142', '419', /country code/],
  ['202 555 0142, 202 555 0187', 'US', /one number/],
])('%j in %s is refused with its cause', (text, region, problem) => {
  expect(parsePhone(text, region)).toEqual({
    problem: expect.stringMatching(problem),
  });
});

test('whatever is accepted is E.164, and its display form reads back the same', () =>
  check(
    fc.property(
      fc.stringMatching(/^\+?[0-9]{3}[ -]?[0-9]{2,13}$/),
      fc.constantFrom('US', 'GB', 'DE', 'IT', 'IN'),
      (text, region) => {
        const { phone } = parsePhone(text, region);
        fc.pre(phone !== undefined);
        expect(phone).toMatch(/^\+[1-9]\d{6,14}$/);
        expect(parsePhone(formatPhone(phone), 'FR')).toEqual({ phone });
      },
    ),
    300,
  ));

describe('the form', () => {
  const submit = (name, phone = NUMBER, others = []) => {
    const { data, error } = contactFormSchema('US', others).safeParse({
      name,
      phone,
    });
    return data ?? error.issues[0].message;
  };

  test.each([
    ['  Night\n desk ', 'Night desk'],
    ['配車係', '配車係'],
    ['🚚'.repeat(50), '🚚'.repeat(50)],
    ['<b>"Depot"</b>', '<b>"Depot"</b>'],
  ])('keeps the name %j', (typed, name) => {
    expect(submit(typed)).toEqual({ name, phone: NUMBER });
  });

  test.each([
    [' \u200B ', 'Enter a name.'],
    ['a'.repeat(51), 'A name has at most 50 characters.'],
  ])('refuses the name %j', (typed, problem) => {
    expect(submit(typed)).toBe(problem);
  });

  test('refuses a stored number in another spelling', () => {
    expect(
      submit('Depot', '202.555.0142', [{ name: 'Home', phone: NUMBER }]),
    ).toBe('This number is already saved for Home.');
  });
});
