import { screen } from '@testing-library/react-native';

import { settle, tap } from './support/actions';
import { openApp, openDrive } from './support/app';
import { button } from './support/queries';

const LEARNED_AT_DUSK = {
  at: '2027-05-11T17:59:58',
  settings: { sensitivity: 'auto' },
  baseline: { completedTrips: 5, blinkP90Sec: 0.4 },
};

test('the chip on Home follows the hour, and the Auto screen agrees', async () => {
  const { clock } = await openApp(LEARNED_AT_DUSK);
  expect(button('Auto · 2.0 s')).toBeVisible();
  await settle(() => clock.advance(3000));
  await tap('Auto · 1.8 s');
  expect(screen.getByText('Why 1.8 s')).toBeVisible();
});

test('the chip on Drive follows the hour', async () => {
  const { eyes } = await openDrive(LEARNED_AT_DUSK);
  expect(screen.getByText('Auto · 2.0 s')).toBeVisible();
  await eyes(['open', 3]);
  expect(screen.getByText('Auto · 1.8 s')).toBeVisible();
});

test('a reset starts the learning again and keeps the history', async () => {
  await openApp({ sampleDrives: 11 });
  await tap('Settings');
  await tap('How Auto decides');
  await tap('Use Auto');
  await tap('Reset Auto learning');
  await tap('Reset');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 0,
    max: 5,
  });

  await tap('Back to Settings');
  await tap('Done');
  expect(button('Auto · learning 0/5')).toBeVisible();
  expect(button('History')).toHaveTextContent(/11 drives/);
});
