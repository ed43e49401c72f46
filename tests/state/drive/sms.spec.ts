import { setImmediate } from 'node:timers/promises';

import * as fc from 'fast-check';

import { smsText } from '~/domain/escalation/message';

import { launch, NUMBERS, SMS_ON, startDriving } from '../../support/phone';
import { check } from '../../support/property';

const TEXT =
  'Drowsiness alert: the driver using this app has had repeated fatigue alerts and may need help.';
const located = (location) => ({
  ...SMS_ON,
  settings: { smsEnabled: true, includeLocation: true },
  location,
});
const fixAfter = (afterSec) =>
  located({ lat: 48.8583701, lng: -2.2944813, afterSec });

/** Leaves the second alarm ringing. */
async function nodOffTwice(options, controls = {}, betweenSec = 5) {
  const phone = await startDriving(options);
  phone.sms.controls.setState(controls);
  await phone.nodOff();
  await phone.eyes(['open', betweenSec - 2], ['closed', 2.1], ['open', 0.1]);
  return phone;
}

test('a second alert texts every contact, once', async () => {
  const phone = await nodOffTwice(SMS_ON);
  expect(phone.drive().sms).toMatchObject({
    pending: null,
    smsStatus: 'sent',
    smsReached: 2,
  });
  phone.drive().dismissAlarm();
  await phone.nodOff();
  const { trip, alerts } = phone.end();
  expect(phone.outbox()).toMatchObject([{ numbers: NUMBERS, text: TEXT }]);
  expect(alerts.map(({ triggeredSms }) => triggeredSms)).toEqual([
    false,
    true,
    false,
  ]);
  expect(trip.smsSentAt).toBe(alerts[1].firedAt);
});

test.each([
  [299.9, 1],
  [300, 0],
])('%d s into a 5 minute window sends %d', async (betweenSec, batches) => {
  const phone = await nodOffTwice(
    { ...SMS_ON, settings: { smsEnabled: true, smsWindowMin: 5 } },
    {},
    betweenSec,
  );
  expect(phone.outbox()).toHaveLength(batches);
});

test('neither the window nor the sent flag carries over to the next drive', async () => {
  const phone = await nodOffTwice(SMS_ON);
  phone.drive().dismissAlarm();
  phone.end();
  await phone.drive().start();
  await phone.nodOff();
  expect([phone.outbox().length, phone.drive().sms]).toEqual([1, null]);
  await phone.nodOff();
  expect(phone.outbox()).toHaveLength(2);
});

test.each([
  ['SMS is off', { contacts: NUMBERS }, {}, ['none', null, 0]],
  [
    'there are no contacts',
    { ...SMS_ON, contacts: [] },
    {},
    ['skipped_no_contacts', null, 0],
  ],
  [
    'permission is refused',
    { ...SMS_ON, sms: 'denied' },
    {},
    ['failed', 'denied', 0],
  ],
  [
    'a SIM chooser would open',
    SMS_ON,
    { network: 'no_default_sim' },
    ['failed', 'no_default_sim', 0],
  ],
  [
    'there is no service',
    SMS_ON,
    { network: 'no_service' },
    ['failed', 'no_service', 0],
  ],
  [
    'one contact is reached',
    SMS_ON,
    { network: 'reaches_one' },
    ['sent', 'no_service', 1],
  ],
  [
    'the sender throws',
    {
      ...SMS_ON,
      adjust: ({ sms }) => (sms.send = () => Promise.reject(new Error())),
    },
    {},
    ['failed', 'error', 0],
  ],
])('when %s, the trip says so', async (_, options, controls, expected) => {
  const { trip } = (await nodOffTwice(options, controls)).end();
  expect([trip.smsStatus, trip.smsFailure, trip.smsReached]).toEqual(expected);
});

describe('location', () => {
  test.each([
    [
      'a fix in time adds the link',
      fixAfter(9.5),
      `${TEXT} Location: https://maps.google.com/?q=48.85837,-2.29448`,
    ],
    ['a late fix is not waited for', fixAfter(10.5), TEXT],
    ['a refusal leaves the link out', located('denied'), TEXT],
    [
      'a locator that throws does too',
      {
        ...fixAfter(1),
        adjust: ({ locator }) =>
          (locator.locate = () => Promise.reject(new Error())),
      },
      TEXT,
    ],
  ])('%s', async (_, options, text) => {
    const phone = await nodOffTwice(options);
    expect(phone.looping()).toBe('alarm');
    await phone.eyes(['open', 10]);
    expect(phone.outbox()).toMatchObject([{ text }]);
  });

  test('the longest link fits one SMS', () => {
    expect(
      smsText({ lat: -89.123456789, lng: -179.123456789 }).length,
    ).toBeLessThanOrEqual(160);
  });

  test('a kill during the wait leaves the batch unconfirmed', async () => {
    const { store } = await nodOffTwice(fixAfter(5));
    expect(launch({ store }).logs()[0].trip).toMatchObject({
      smsStatus: 'failed',
      smsFailure: 'unconfirmed',
    });
  });

  test('a late result goes to its own trip, not to the next drive', async () => {
    const phone = await nodOffTwice(fixAfter(5));
    phone.drive().dismissAlarm();
    phone.end();
    await phone.drive().start();
    await phone.eyes(['open', 6]);
    await setImmediate();
    expect(phone.drive().sms).toBeNull();
    phone.end();
    expect(phone.logs().map(({ trip }) => trip.smsStatus)).toEqual([
      'sent',
      'none',
    ]);
  });

  test('a late result does not bring a deleted trip back', async () => {
    const phone = await nodOffTwice(fixAfter(5));
    phone.drive().dismissAlarm();
    phone.trips().remove(phone.end().trip.id);
    await phone.eyes(['stalled', 6]);
    expect(launch({ store: phone.store }).logs()).toEqual([]);
  });
});

describe('a composer', () => {
  test.each([
    [true, 'sent', null],
    [false, 'failed', 'cancelled'],
  ])(
    'opens after the dismissal, and Send = %s gives %s',
    async (sent, smsStatus, smsFailure) => {
      const phone = await nodOffTwice(SMS_ON, { delivery: 'composer' });
      expect([
        phone.drive().sms.pending,
        phone.sms.controls.getState().sheet,
      ]).toEqual(['ready', null]);
      phone.drive().dismissAlarm();
      await phone.eyes(['open', 1]);
      phone.sms.controls.getState().sheet.close(sent);
      await phone.eyes(['open', 1]);
      expect(phone.drive().sms).toMatchObject({
        pending: null,
        smsStatus,
        smsFailure,
      });
    },
  );

  test('does not open over an alarm that began while it waited for a fix', async () => {
    const phone = await nodOffTwice(fixAfter(5), { delivery: 'composer' });
    phone.drive().dismissAlarm();
    await phone.eyes(['closed', 9]);
    expect(phone.sms.controls.getState().sheet).toBeNull();
    phone.drive().dismissAlarm();
    await phone.eyes(['open', 0.1]);
    expect(phone.sms.controls.getState().sheet.numbers).toEqual(NUMBERS);
  });
});

test("no drive sends twice, and no trip says sent without the sender's word", async () => {
  const act = fc.oneof(
    { weight: 5, arbitrary: fc.constant(['closed', 2.5]) },
    { weight: 5, arbitrary: fc.constant('dismiss') },
    {
      weight: 3,
      arbitrary: fc.tuple(
        fc.constantFrom('open', 'lost', 'stalled'),
        fc.integer({ min: 1, max: 14 }),
      ),
    },
  );
  const statusesSeen = new Set();

  await check(
    fc.asyncProperty(
      fc.array(act, { minLength: 6, maxLength: 30, size: 'max' }),
      fc.record({
        delivery: fc.constantFrom('unattended', 'composer'),
        network: fc.constantFrom(
          'works',
          'reaches_one',
          'no_service',
          'no_sim',
        ),
      }),
      fc.nat(14),
      fc.boolean(),
      async (acts, controls, fixSec, killed) => {
        const phone = await startDriving(fixAfter(fixSec));
        phone.sms.controls.setState(controls);
        phone.sms.controls.subscribe(({ sheet }) =>
          sheet?.close(fixSec % 3 > 0),
        );
        const send = jest.spyOn(phone.sms, 'send');
        for (const step of acts)
          await (step === 'dismiss'
            ? phone.drive().dismissAlarm()
            : phone.eyes(step));
        if (!killed) {
          phone.drive().end();
          await phone.eyes(['stalled', 15]);
        }

        const logs = launch({ store: phone.store }).logs();
        const confirmed = phone
          .outbox()
          .filter(({ result }) => result.reached > 0);
        expect(send.mock.calls.length).toBeLessThanOrEqual(1);
        expect(
          logs
            .flatMap(({ alerts }) => alerts)
            .filter((alert) => alert.triggeredSms).length,
        ).toBeLessThanOrEqual(1);
        expect(
          logs.filter(({ trip }) => trip.smsStatus === 'sent'),
        ).toHaveLength(confirmed.length);
        logs.forEach(({ trip }) =>
          statusesSeen.add(trip.smsFailure ?? trip.smsStatus),
        );
      },
    ),
    200,
  );
  expect([...statusesSeen].sort()).toEqual([
    'cancelled',
    'no_service',
    'no_sim',
    'none',
    'sent',
    'unconfirmed',
  ]);
});
