import { createSeats, possibleDrivers, seatDriver } from '~/vision/seats';

import { startCamera } from './support/camera';

// The driver is asleep and the passenger awake, so "open" is the wrong person.
const CAB = { width: 640, height: 480, x: 0.3, size: 0.8, lidOpen: 0 };
const BESIDE = { x: 0.75, y: 0.44, size: 0.7 };
const BEHIND = { x: 0.62, y: 0.4, size: 0.5 };
const LEANING_IN = { x: 0.72, y: 0.44, size: 1.2 };

describe.each([
  ['beside', BESIDE],
  ['behind', BEHIND],
])('with a passenger %s', (_, passenger) => {
  test.each([0.3, 0.7])(
    'the driver is read on either side of the picture (%d)',
    async (x) => {
      const { show } = await startCamera();
      const seat = x < 0.5 ? passenger : { ...passenger, x: 1 - passenger.x };
      expect(await show({ ...CAB, x, passenger: seat }, 4)).toBe('closed');
    },
  );

  test('a driver who is lost is waited for, however long', async () => {
    const { show } = await startCamera();
    await show({ ...CAB, passenger }, 1);
    expect(await show({ ...CAB, passenger, present: false }, 25)).toBe(
      'no_face',
    );
    await show({ ...CAB, passenger }, 0.6);
    expect(await show({ ...CAB, passenger })).toBe('closed');
  });
});

test('someone behind, who shows only once the driver has slumped, is not watched', async () => {
  const { show } = await startCamera();
  await show(CAB, 12);
  const passenger = { ...BEHIND, x: 0.58 };
  expect(await show({ ...CAB, passenger, present: false }, 10)).toBe('no_face');
});

test('a passenger who leans towards the phone does not take over', async () => {
  const { show } = await startCamera();
  await show({ ...CAB, passenger: BESIDE }, 15);
  expect(await show({ ...CAB, passenger: LEANING_IN }, 10)).toBe('closed');
  expect(await show({ ...CAB, passenger: LEANING_IN, present: false }, 2)).toBe(
    'no_face',
  );
});

test('a large face that was seen once does not let a passenger in', () => {
  const [driver, passenger, phantom] = [
    [0, 200],
    [250, 170],
    [-250, 300],
  ].map(([x, width]) => ({ x, y: 0, width, height: width, angle: 0 }));
  const seats = createSeats();
  seatDriver(seats, driver, [driver, passenger, phantom], 0);
  expect(possibleDrivers(seats, [passenger], 60_000)).toEqual([]);
  expect(possibleDrivers(seats, [passenger, driver], 60_000)).toEqual([driver]);
});

test('a driver who gets in after the passenger takes over', async () => {
  const { show } = await startCamera();
  expect(await show({ ...CAB, passenger: BEHIND, present: false }, 2)).toBe(
    'open',
  );
  expect(await show({ ...CAB, passenger: BEHIND }, 9)).toBe('open,closed');
});

test('a phone that is moved from the hand to a far mount finds the driver again', async () => {
  const { show } = await startCamera();
  await show({ size: 1.8 }, 2);
  await show({ present: false }, 2);
  expect(await show({ size: 0.6 }, 4)).toBe('no_face,open');
});
