import { act, fireEvent, screen } from '@testing-library/react-native';

import { SMS_ON } from '../support/phone';
import { settle, tap } from './support/actions';
import { openApp } from './support/app';
import { button } from './support/queries';

async function openSettings(given) {
  const phone = await openApp(given);
  await tap('Settings');
  return phone;
}

const slider = () => screen.queryByLabelText('Alert threshold');

test('each level keeps its own value until it is reset, and Auto has no slider', async () => {
  await openSettings();
  await settle(() => fireEvent(slider(), 'valueChange', 3.9000000953));
  await tap('Increase threshold');
  await tap('Increase threshold');
  await tap('Auto', 'radio');
  expect(slider()).toBeNull();
  await tap('High', 'radio');
  expect(slider()).toHaveAccessibilityValue({ text: '1.2 s' });
  await tap('Medium', 'radio');
  await tap('Done');

  await tap('Medium · 4.0 s');
  await tap('Reset to preset');
  expect(slider()).toHaveAccessibilityValue({ text: '2.0 s' });
});

test.each([
  ['SMS escalation', 'sms', 'SMS permission is off'],
  ['Include location', 'locator', 'Location permission is off'],
])(
  '"%s" asks for its permission, and warns when that is withdrawn',
  async (name, service, warning) => {
    const phone = await openSettings();
    await phone.setInSystemSettings(phone[service], 'unasked');
    await tap(name, 'switch');
    expect(screen.getByRole('switch', { name })).toBeChecked();
    expect(screen.queryByText(warning)).toBeNull();

    await phone.setInSystemSettings(phone[service], 'denied');
    expect(screen.getByText(warning)).toBeVisible();
    expect(button('Open system settings')).toBeVisible();
  },
);

test('Home stops saying "SMS on" when the permission is withdrawn', async () => {
  const phone = await openApp(SMS_ON);
  expect(button('Emergency contacts')).toHaveTextContent(/SMS on/);
  await phone.setInSystemSettings(phone.sms, 'denied');
  expect(button('Emergency contacts')).toHaveTextContent(/Can't send/);
});

test('the volume test says when it cannot play, and stops when Settings closes', async () => {
  const { speaker } = await openSettings();
  const stop = jest.spyOn(speaker, 'stop');
  jest
    .spyOn(speaker, 'playOnce')
    .mockRejectedValueOnce(new Error('No audio.'))
    .mockReturnValue(new Promise(() => {}));
  await tap('Test alarm volume');
  expect(screen.getByText("Couldn't play the sound")).toBeVisible();

  await tap('Test alarm volume');
  expect(speaker.playOnce).toHaveBeenLastCalledWith('alarm');
  stop.mockClear();
  await tap('Done');
  expect(stop).toHaveBeenCalled();
});

test('the second half of a double tap cannot answer a question', async () => {
  await openSettings({ sampleDrives: 3 });
  for (const name of ['Delete all data', 'Delete'])
    await act(async () => fireEvent.press(button(name)));
  await settle();
  await tap('Cancel');
  await tap('Done');
  expect(button('History')).toHaveTextContent(/3 drives/);
});

test('"Delete all data" asks first, then leaves the driver on an empty Home', async () => {
  await openSettings({ ...SMS_ON, sampleDrives: 3 });
  await tap('Delete all data');
  await tap('Cancel');
  expect(button('Contact 1')).toBeVisible();

  await tap('Delete all data');
  await tap('Delete');
  expect(button('History')).toHaveTextContent(/No drives yet/);
  expect(button('Emergency contacts')).toHaveTextContent(
    /No contacts.*SMS off/,
  );
});
