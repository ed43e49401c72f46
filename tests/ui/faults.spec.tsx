import { screen } from '@testing-library/react-native';
import { createStore, useStore } from 'zustand';

import { settle, tap } from './support/actions';
import { openApp, openDrive } from './support/app';
import { announcements, button, title } from './support/queries';

function fail() {
  throw new Error('Broken for the test.');
}

describe('when a screen crashes during a drive', () => {
  async function openFragileDrive() {
    // React logs what a boundary catches.
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = createStore(() => false);
    const Preview = () => (useStore(broken) ? fail() : null);
    const phone = await openDrive({
      adjust: ({ camera }) => Object.assign(camera, { Preview }),
    });
    async function crash() {
      await settle(() => broken.setState(true));
      log.mockRestore();
    }
    return { ...phone, crash };
  }

  test('the driver hears and reads that nothing is watching, and the trip is kept', async () => {
    const { camera, crash, eyes, speaker } = await openFragileDrive();
    await eyes(['open', 3]);
    await crash();
    expect(announcements()).toEqual([
      expect.stringMatching(/^Nightjar is not watching/),
    ]);
    expect(speaker.controls.getState().playedOnce).toEqual(['stopped']);
    expect(camera.isRunning()).toBe(false);

    await tap('Start again');
    expect(button(/Today/)).toHaveTextContent(/Interrupted/);
  });

  test.each([
    ['alarm', [['closed', 2.2]]],
    [
      'chime',
      [
        ['closed', 1],
        ['lost', 1.5],
      ],
    ],
  ])('a ringing %s goes on until "I\'m awake"', async (sound, steps) => {
    const { crash, eyes, speaker } = await openFragileDrive();
    await eyes(...steps);
    await crash();
    expect(speaker.controls.getState().looping).toBe(sound);

    await tap("I'm awake");
    expect(speaker.controls.getState().looping).toBeNull();
    expect(button('Start again')).toBeVisible();
  });
});

test('a failing write is shown, the drive goes on, and the notice clears itself', async () => {
  const { eyes, store } = await openDrive();
  const set = jest.spyOn(store, 'set').mockImplementation(fail);
  await eyes(['open', 6]);
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
  expect(title()).toHaveTextContent('Watching');

  set.mockRestore();
  await eyes(['open', 6]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a damaged record is mentioned until the notice is dismissed', async () => {
  await openApp({ adjust: ({ store }) => store.set('baseline', '{') });
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be read/);
  await tap('Dismiss');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Settings stays open and says so when the data could not be deleted', async () => {
  await openApp({
    adjust: ({ store }) => Object.assign(store, { wipe: fail }),
  });
  await tap('Settings');
  await tap('Delete all data');
  await tap('Delete');
  expect(title()).toHaveTextContent('Settings');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't delete/);
});
