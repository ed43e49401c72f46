import { bandAt } from '~/domain/algorithm/timeBand';
import { createClock } from '~/services/platform/clock/clock';

import { moveApp, pass } from './support/phone';

const HOUR_MS = 3_600_000;

/** Moves the wall clock alone, as sleep does, or a change of its setting. */
const moveWallClock = (ms) => jest.setSystemTime(Date.now() + ms);

it('runs a timer when it is due, unless it was cancelled', async () => {
  const clock = createClock();
  const ran = [];
  clock.after(100, () => ran.push('kept'));
  clock.after(100, () => ran.push('cancelled'))();
  await pass(99);
  expect(ran).toEqual([]);
  await pass(1);
  expect(ran).toEqual(['kept']);
});

it.each([
  [
    'counts the hours that the phone slept',
    'background',
    8 * HOUR_MS,
    8 * HOUR_MS,
  ],
  ['never runs backwards', 'background', -HOUR_MS, 0],
  ['ignores a clock set forward mid-drive', 'inactive', HOUR_MS, 0],
])('%s', async (_, state, wallShiftMs, countedMs) => {
  const clock = createClock();
  const start = clock.monotonicMs();
  moveWallClock(HOUR_MS);
  moveApp(state);
  await pass(3_000);
  moveWallClock(wallShiftMs);
  moveApp('active');
  expect(clock.monotonicMs() - start).toBe(3_000 + countedMs);
});

describe('local time', () => {
  const systemSays = (face) =>
    jest.spyOn(Date.prototype, 'toLocaleTimeString').mockReturnValue(face);
  afterEach(() => systemSays('').mockRestore());

  it('agrees with a plain Date all day long', () => {
    const clock = createClock();
    for (let hour = 0; hour < 24; hour++) {
      jest.setSystemTime(new Date(2027, 0, 7, hour, 2 * hour));
      const now = clock.now();
      expect([now.getHours(), now.getMinutes(), +now]).toEqual([
        hour,
        2 * hour,
        Date.now(),
      ]);
    }
  });

  it.each([
    ['10:05:00\u202fPM', 22],
    ['12:05:00 AM', 0],
    ['12:05:00 pm', 12],
    ['22:05:00', 22],
    ['24:05:00', 0],
  ])('reads "%s"', (face, hours) => {
    systemSays(face);
    const now = createClock().now();
    expect([now.getHours(), now.getMinutes()]).toEqual([hours, 5]);
  });

  it("reaches a new time zone's band within a minute, asking once a minute", async () => {
    const clock = createClock();
    const format = systemSays('9:30:00 PM');
    expect([bandAt(clock.now()), bandAt(clock.now())]).toEqual([
      'evening',
      'evening',
    ]);
    expect(format).toHaveBeenCalledTimes(1);

    systemSays('10:31:00 PM');
    await pass(60_000);
    expect(bandAt(clock.now())).toBe('night');
  });
});
