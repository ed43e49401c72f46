import { setImmediate } from 'node:timers/promises';

import { launch } from '../support/phone';

test('permissions withdrawn in system settings are noticed on the return to the app', async () => {
  const phone = launch();
  await setImmediate();
  expect(phone.runtime.access.getState()).toMatchObject({
    cameraGranted: true,
    smsReadiness: 'ready',
  });

  phone.camera.permission.controls.setState({ status: 'denied' });
  phone.sms.permission.controls.setState({ status: 'denied' });
  phone.device.setForeground(true);
  await setImmediate();
  expect(phone.runtime.access.getState()).toMatchObject({
    cameraGranted: false,
    smsReadiness: 'denied',
  });
});

test('a permission request that fails counts as a refusal', async () => {
  const phone = launch();
  phone.camera.permission.request = () =>
    Promise.reject(new Error('no activity'));
  expect(await phone.drive().start()).toBe('blocked');
});
