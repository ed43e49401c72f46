import { screen } from '@testing-library/react-native';

import { doubleTap, tap } from './support/actions';
import { openApp, openDrive } from './support/app';
import { title } from './support/queries';

async function openLastTrip() {
  await openApp({ sampleDrives: 2 });
  await tap('History');
  await tap(/3 alerts/);
}

test('a deleted trip is gone from the list, the totals and the chart', async () => {
  await openLastTrip();
  await tap('Delete trip');
  await doubleTap('Delete');
  expect(title()).toHaveTextContent('History');
  expect(screen.queryByText(/3 alerts/)).toBeNull();
  expect(screen.getByText(/^1 drive ·/)).toBeVisible();
  expect(
    screen.getByLabelText('Alerts per trip. No alerts in your last drive.'),
  ).toBeVisible();
});

test('a double tap on Back leaves one screen', async () => {
  await openLastTrip();
  await doubleTap('Back to History');
  expect(title()).toHaveTextContent('History');
});

test('after a kill, Home points once to the interrupted trip', async () => {
  const phone = await openDrive();
  await phone.eyes(['open', 6], ['closed', 2.2]);
  await phone.relaunch();
  await tap('See the summary');
  expect(
    screen.getByText('Nightjar was closed during the drive.'),
  ).toBeVisible();
  expect(screen.getByText(/not dismissed/)).toBeVisible();

  await tap('Done');
  expect(screen.queryByText('See the summary')).toBeNull();
});

test('History reads no more trips from a long past than from a short one', async () => {
  async function readsWith(sampleDrives) {
    const { store } = await openApp({
      sampleDrives,
      adjust: ({ store }) => jest.spyOn(store, 'get'),
    });
    await tap('History');
    return store.get.mock.calls.length;
  }
  expect(await readsWith(500)).toBe(await readsWith(50));
});
