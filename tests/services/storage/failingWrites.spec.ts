import { blinking, launch, SMS_ON } from '../../support/phone';

/** Returns the function that mends the store. */
function breakWrites(store) {
  const working = { ...store };
  const full = () => {
    throw new Error('no space left');
  };
  Object.assign(store, { set: full, remove: full, wipe: full });
  return () => Object.assign(store, working);
}

test('the alarm and the SMS work, and all is stored once writes do', async () => {
  const phone = launch(SMS_ON);
  const mend = breakWrites(phone.store);
  await phone.drive().start();
  await phone.nodOff(1);
  await phone.eyes(blinking(300), ['closed', 3]);
  expect([phone.looping(), phone.outbox().length, phone.notices()]).toEqual([
    'alarm',
    1,
    ['write_failed'],
  ]);

  phone.drive().dismissAlarm();
  const log = phone.end();
  phone.runtime.settings.getState().update({ sensitivity: 'high' });
  expect(log.trip).toMatchObject({
    state: 'completed',
    alertCount: 2,
    smsStatus: 'sent',
  });

  mend();
  phone.clock.advance(5000);
  const relaunched = launch({ store: phone.store });
  expect(phone.notices()).toEqual([]);
  expect(relaunched.logs()).toEqual([log]);
  expect(relaunched.baseline().completedTrips).toBe(1);
  expect(relaunched.runtime.settings.getState().settings.sensitivity).toBe(
    'high',
  );
});

test('a dismissed error does not come back with every failed write', async () => {
  const phone = launch();
  breakWrites(phone.store);
  await phone.drive().start();
  phone.runtime.notices.getState().dismiss('write_failed');
  await phone.eyes(['open', 20]);
  expect(phone.notices()).toEqual([]);
});

test('a failed "Delete all data" does not pretend', () => {
  const phone = launch(SMS_ON);
  breakWrites(phone.store);
  expect(phone.runtime.deleteAllData()).toBe(false);
  expect(phone.notices()).toEqual(['wipe_failed']);
  expect(phone.runtime.contacts.getState().contacts).toHaveLength(2);
});
