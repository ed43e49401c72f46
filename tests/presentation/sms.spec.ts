import { smsText } from '~/domain/escalation/message';
import { reportAtClaim, reportOf } from '~/domain/escalation/status';
import { spoken } from '~/presentation/message';
import { smsBadge, smsOutcome, smsProgress } from '~/presentation/smsReport';
import {
  contactsDigest,
  messagePreview,
  smsSetupBadge,
} from '~/presentation/smsSetup';

test.each([
  [2, null, 'good', 'SMS sent', 'Message sent to 2 contacts'],
  [
    1,
    'no_service',
    'warning',
    'SMS sent',
    'Sent to 1 of 2 contacts. No mobile service',
  ],
  [
    0,
    'denied',
    'error',
    'SMS failed',
    'Message not sent. Allow SMS in Settings',
  ],
  [
    0,
    'cancelled',
    'error',
    'SMS failed',
    'Message not sent. Message cancelled',
  ],
  [
    0,
    'unconfirmed',
    'error',
    'SMS failed',
    'Message not confirmed. The phone never said that it went out',
  ],
])(
  'a text that reached %d of 2 (%s) says so',
  (reached, failure, tone, label, words) => {
    const report = reportOf(2, { reached, failure });
    expect(spoken(smsOutcome(report))).toBe(words);
    expect(smsBadge(report)).toMatchObject({ tone, label });
  },
);

test('a text on its way is called neither sent nor failed', () => {
  const titleWhile = (pending) =>
    smsProgress({ ...reportAtClaim(1), pending }).title;
  expect(titleWhile('sending')).toBe('Sending to 1 contact…');
  expect(titleWhile('ready')).toBe('Message ready for 1 contact');
});

test('a text with no one to go to is explained, and gets no mark in History', () => {
  expect(spoken(smsOutcome(reportAtClaim(0)))).toBe(
    'Message skipped. No emergency contacts',
  );
  expect(smsBadge(reportAtClaim(0))).toBeNull();
});

test.each([
  [false, 0, 'denied', 'SMS off', 'No contacts'],
  [true, 2, 'ready', 'SMS on', '2 contacts'],
  [true, 0, 'ready', "Can't send", 'No contacts · Add one'],
  [true, 1, 'denied', "Can't send", '1 contact · SMS permission is off'],
  [true, 1, 'no_sim', "Can't send", "1 contact · This phone can't send texts"],
  [
    true,
    1,
    'no_default_sim',
    "Can't send",
    '1 contact · No SIM is chosen for texts',
  ],
])(
  'with SMS %s, %d contacts and a sender that is %s, Home says "%s"',
  (enabled, contactCount, readiness, label, digest) => {
    const setup = { enabled, contactCount, readiness };
    expect([smsSetupBadge(setup).label, contactsDigest(setup)]).toEqual([
      label,
      digest,
    ]);
  },
);

test('the preview is the real text, with no made-up place', () => {
  expect(messagePreview(false)).toBe(smsText(null));
  expect(messagePreview(true)).toBe(
    `${smsText(null)} Location: https://maps.google.com/?q=…`,
  );
});
