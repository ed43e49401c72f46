import { durationSec } from '~/domain/trips/measures';

import { SMS_ON, startDriving } from '../../support/phone';

test('frames that stop end the trip audibly, at its last sample', async () => {
  const phone = await startDriving();
  await phone.eyes(['open', 8], ['stalled', 12]);
  expect(phone.cueSecs('stopped')).toEqual([18]);
  expect(phone.vibrator.controls.getState().buzzes).toBe(1);
  expect(phone.view()).toMatchObject({
    status: 'not_watching',
    banner: 'stopped',
    tripStopMs: 7900,
  });
  const [{ trip }] = phone.logs();
  expect(trip).toMatchObject({
    state: 'interrupted',
    interruption: 'camera_stopped',
  });
  expect(durationSec(trip)).toBe(7.9);
});

test('a camera that never starts is reported too', async () => {
  const phone = await startDriving();
  await phone.eyes(['stalled', 11]);
  expect([phone.cueSecs('unseen'), phone.cueSecs('stopped')]).toEqual([
    [3.25],
    [10],
  ]);
});

test('a glance at another app sounds at once, and the trip goes on', async () => {
  const phone = await startDriving();
  await phone.eyes(['open', 4]);
  phone.device.setForeground(false);
  expect(phone.cueSecs('stopped')).toEqual([4]);
  expect(phone.view().status).toBe('not_watching');
  phone.clock.freezeFor(6000);
  phone.device.setForeground(true);
  await phone.eyes(['open', 4]);
  expect(phone.view().status).toBe('watching');
  phone.end();
  expect(phone.logs()).toMatchObject([
    { trip: { state: 'completed', faceLostSec: 6.1 } },
  ]);
});

async function takeCall(phone, minutes) {
  phone.device.setForeground(false);
  phone.clock.freezeFor(minutes * 60_000);
  await phone.eyes(['open', 2]);
}

test('after a call, watching resumes as a new trip with the SMS window and the sent flag', async () => {
  const phone = await startDriving(SMS_ON);
  for (let call = 0; call < 3; call += 1) {
    await phone.nodOff();
    await takeCall(phone, 4);
    expect(phone.view()).toMatchObject({
      status: 'watching',
      banner: null,
      alertCount: 0,
    });
  }
  phone.end();
  expect(
    phone.logs().map(({ trip }) => [trip.interruption, trip.smsStatus]),
  ).toEqual([
    ['left_foreground', 'none'],
    ['left_foreground', 'sent'],
    ['left_foreground', 'none'],
    [null, 'none'],
  ]);
  expect(phone.outbox()).toHaveLength(1);
});

test('after more than 30 minutes, the summary shows instead', async () => {
  const phone = await startDriving();
  await phone.eyes(['open', 4]);
  await takeCall(phone, 31);
  expect(phone.drive()).toMatchObject({
    view: null,
    finishedTripId: phone.trips().ids[0],
  });
  expect(phone.logs()).toHaveLength(1);
  expect(phone.camera.isRunning()).toBe(false);
});

test('a fatal error ends the drive with the falling tone', async () => {
  const phone = await startDriving();
  await phone.eyes(['open', 4]);
  phone.camera.fail();
  expect(phone.cueSecs('stopped')).toEqual([4]);
  expect(phone.view()).toBeNull();
  expect(phone.logs()[0].trip.interruption).toBe('camera_failed');
});

test('a source that is broken from the start is let go of', async () => {
  const cancel = jest.fn();
  const start = (listener) => {
    listener.onFatal();
    return cancel;
  };
  const phone = await startDriving({
    adjust: ({ camera }) => (camera.eyes = { start }),
  });
  expect(phone.view()).toBeNull();
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('the alarm rings through a fatal error, and the tone follows the dismissal', async () => {
  const phone = await startDriving();
  await phone.eyes(['closed', 3]);
  phone.device.setForeground(false);
  phone.camera.fail();
  await phone.eyes(['stalled', 20]);
  expect([phone.looping(), phone.cueSecs('stopped')]).toEqual(['alarm', []]);
  phone.drive().dismissAlarm();
  expect(phone.cueSecs('stopped')).toEqual([23]);
  expect(phone.view()).toBeNull();
});

test('a dismissal after a resume is stored with the trip that raised the alert', async () => {
  const phone = await startDriving();
  await phone.eyes(['closed', 3], ['stalled', 15], ['closed', 4]);
  phone.drive().dismissAlarm();
  phone.end();
  expect(
    phone
      .logs()
      .map(({ alerts }) => alerts.map((alert) => alert.dismissDelaySec)),
  ).toEqual([[20], []]);
});
