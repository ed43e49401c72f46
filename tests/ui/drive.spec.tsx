import { fireEvent, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { SMS_ON } from '../support/phone';
import { doubleTap, holdEndDrive, settle, tap } from './support/actions';
import { openApp, openDrive } from './support/app';
import { announcements, button, title } from './support/queries';

const cover = () => screen.queryByTestId('picture-cover');

test('a drive goes from a double tap, through an alert, to one trip', async () => {
  const phone = await openApp();
  await doubleTap('Start drive');
  expect(phone.device.controls.getState().screenKeptOn).toBe(true);

  await phone.eyes(['open', 1], ['closed', 2.2]);
  expect(screen.getAllByRole('button')).toEqual([button("I'm awake")]);
  await tap("I'm awake");
  expect(phone.speaker.controls.getState().looping).toBeNull();

  await holdEndDrive();
  expect(title()).toHaveTextContent('Trip summary');
  expect(screen.getByLabelText('Alerts: 1')).toBeVisible();
  expect(phone.device.controls.getState().screenKeptOn).toBe(false);

  await tap('Done');
  expect(button('History')).toHaveTextContent(/1 drive/);
});

test('Drive says "Watching" only while it reads an eye', async () => {
  const { eyes } = await openDrive();
  expect(title()).toHaveTextContent('Starting…');

  await eyes([[0.1, null], 0.3]);
  expect(title()).toHaveTextContent('Watching');
  expect(screen.getByLabelText('Left eye: Closed')).toBeVisible();
  expect(screen.getByLabelText('Right eye: Not seen')).toBeVisible();

  await eyes(['lost', 0.1]);
  expect(title()).toHaveTextContent('Not watching');
});

test('a stopped camera leaves no frozen picture and no running clock, and resumes with no tap', async () => {
  const { eyes } = await openDrive();
  await eyes(['open', 5.5], ['stalled', 60]);
  expect(cover()).toBeVisible();
  expect(screen.getByLabelText('Elapsed: 0:05')).toBeVisible();

  await eyes(['open', 1]);
  expect(cover()).toBeNull();
  expect(title()).toHaveTextContent('Watching');
});

test('Dim outlasts an alert, and lifts when it is too dark to see', async () => {
  const { camera, clock, eyes } = await openDrive();
  await tap('Dim', 'switch');
  await eyes(['closed', 2.2], ['open', 1]);
  await tap("I'm awake");
  expect(cover()).toBeVisible();

  await settle(() => {
    for (let frame = 0; frame < 35; frame++) {
      clock.advance(100);
      camera.emit({
        t: clock.monotonicMs(),
        faceFound: false,
        reason: 'too_dark',
      });
    }
  });
  expect(screen.getByText('Too dark')).toBeVisible();
  expect(cover()).toBeNull();
});

test('a tap anywhere silences a slump', async () => {
  const { eyes, speaker } = await openDrive();
  await eyes(['closed', 1], ['lost', 1.5]);
  expect(speaker.controls.getState().looping).toBe('chime');
  await tap('Silence the chime');
  expect(speaker.controls.getState().looping).toBeNull();
});

test.each(['accessibilityTap', 'accessibilityAction'])(
  "a plain tap does not end a drive, but a screen reader's %s does",
  async (event) => {
    const { camera } = await openDrive();
    await tap('End drive');
    expect(camera.isRunning()).toBe(true);
    await settle(() => fireEvent(button('End drive'), event));
    expect(title()).toHaveTextContent('Trip summary');
  },
);

test('a failed camera ends in a summary that says so and offers a new start', async () => {
  const { camera, eyes } = await openDrive();
  await eyes(['open', 2]);
  await settle(camera.fail);
  expect(announcements()).toEqual([
    expect.stringMatching(/^Drive interrupted/),
  ]);
  await tap('Start drive');
  expect(title()).toHaveTextContent('Starting…');
});

test('a ringing alarm comes back with remounted screens', async () => {
  const phone = await openDrive();
  await phone.eyes(['closed', 2.2]);
  await phone.remount();
  await tap("I'm awake");
  expect(screen.getByLabelText('Alerts: 1')).toBeVisible();
});

test("an iPhone's text waits for the dismissal, and Drive shows how it went", async () => {
  const { eyes, sms } = await openDrive(SMS_ON);
  sms.controls.setState({ delivery: 'composer' });
  await eyes(['closed', 2.2]);
  await tap("I'm awake");
  await eyes(['closed', 2.2]);
  expect(screen.getByText('Message ready for 2 contacts')).toBeVisible();

  await tap("I'm awake");
  await settle(() => sms.controls.getState().sheet.close(false));
  expect(screen.getByText('Message cancelled')).toBeVisible();
  expect(announcements().at(-1)).toBe('Message not sent. Message cancelled');
});

test('banners and alerts are announced, and nothing talks over an alert', async () => {
  const { eyes } = await openDrive();
  await eyes(
    ['open', 1],
    ['lost', 4],
    ['open', 1],
    ['closed', 2.2],
    ['stalled', 11],
  );
  expect(announcements()).toEqual([
    'Face not found. Point the phone at your face.',
    'Wake up. Pull over as soon as it is safe.',
  ]);
  await tap("I'm awake");
  expect(announcements().at(-1)).toMatch(/^Not watching/);
});

test('a minute of open eyes renders only the clock, and nothing renders the camera', async () => {
  const Preview = jest.fn(() => null);
  const { eyes } = await openDrive({
    adjust: ({ camera }) => Object.assign(camera, { Preview }),
  });
  await eyes(['open', 1]);

  const [texts, views] = [Text, View].map(({ prototype }) =>
    jest.spyOn(prototype, 'render'),
  );
  await eyes({
    repeat: 30,
    eyes: [
      [[0.9, 0.8], 1],
      [[0.6, 1], 1],
    ],
  });
  // The clock is one view that holds a label and a value.
  expect(views).toHaveBeenCalledTimes(60);
  expect(texts).toHaveBeenCalledTimes(120);
  expect(
    [...new Set(views.mock.contexts)].map(({ props }) => props['aria-label']),
  ).toEqual(['Elapsed: 1:01']);

  await tap('Dim', 'switch');
  await eyes(['lost', 4], ['closed', 2.2]);
  await tap("I'm awake");
  expect(Preview).toHaveBeenCalledTimes(1);
});
