import { tap } from './support/actions';
import { openApp } from './support/app';
import { title } from './support/queries';

const firstRun = (status) =>
  openApp({
    settings: { onboardingDone: false },
    adjust: ({ camera }) => camera.permission.controls.setState({ status }),
  });

test('the camera is asked for only after the explanation, which shows once', async () => {
  const phone = await firstRun('unasked');
  expect(await phone.camera.permission.isGranted()).toBe(false);

  await tap('Allow camera');
  expect(await phone.camera.permission.isGranted()).toBe(true);
  expect(title()).toHaveTextContent('Nightjar');

  await phone.relaunch();
  expect(title()).toHaveTextContent('Nightjar');
});

test('a refused camera blocks every drive, until it is allowed in system settings', async () => {
  const phone = await firstRun('denied');
  await tap('Allow camera');
  await tap('Back to Home');
  await tap('Start drive');
  expect(title()).toHaveTextContent('The camera is blocked');

  await tap('Open system settings');
  expect(phone.device.controls.getState().systemSettingsVisits).toBe(1);
  await phone.setInSystemSettings(phone.camera, 'granted');
  expect(title()).toHaveTextContent('Nightjar');
  expect(phone.camera.isRunning()).toBe(false);
});
