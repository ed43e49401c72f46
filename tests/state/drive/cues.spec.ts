import { blinking, startDriving } from '../../support/phone';

const unreadable = (phone, reason) =>
  phone.camera.emit({
    t: phone.clock.monotonicMs(),
    leftOpen: null,
    rightOpen: null,
    faceFound: false,
    reason,
  });

describe('unseen', () => {
  test('a look over the shoulder passes in silence', async () => {
    const phone = await startDriving();
    await phone.eyes(['open', 2], ['lost', 3]);
    expect(phone.view().banner).toBeNull();
    await phone.eyes(['open', 1]);
    expect(phone.cueSecs('unseen')).toEqual([]);
    expect(phone.end().trip.faceLostSec).toBe(3);
  });

  test.each([
    ['lost', 'no_face'],
    [[null, null], 'eyes_hidden'],
    ['stalled', 'camera_paused'],
  ])('%s frames show %s until the eyes are back', async (shown, banner) => {
    const phone = await startDriving();
    await phone.eyes(['open', 2], [shown, 4]);
    expect(phone.view().banner).toBe(banner);
    expect(phone.cueSecs('unseen')).toHaveLength(1);
    await phone.eyes(['open', 0.1]);
    expect(phone.view().banner).toBeNull();
  });

  test('before the first reading, the cause shows at once and holds long enough to read', async () => {
    const phone = await startDriving();
    const banners = [];
    for (const [waitMs, reason] of [
      [100, 'too_small'],
      [100, 'too_dark'],
      [900, 'too_dark'],
    ]) {
      phone.clock.advance(waitMs);
      unreadable(phone, reason);
      banners.push(phone.view().banner);
    }
    expect(banners).toEqual(['too_small', 'too_small', 'too_dark']);
    expect(phone.cueSecs('unseen')).toEqual([]);
  });

  test('chimes thin out, until the eyes are seen for an unbroken minute', async () => {
    const phone = await startDriving();
    await phone.eyes(
      ['lost', 380],
      ['open', 50],
      ['lost', 10],
      ['open', 61],
      ['lost', 5],
    );
    expect(phone.cueSecs('unseen').map(Math.round)).toEqual([
      3, 33, 63, 363, 504,
    ]);
  });

  test('waits for the alarm to be dismissed', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 3], ['open', 1], ['lost', 8]);
    expect(phone.cueSecs('unseen')).toEqual([]);
    phone.drive().dismissAlarm();
    expect(phone.cueSecs('unseen')).toEqual([12]);
  });
});

describe('slump', () => {
  test('rings in place of the chime until the eyes are back, and is no alert', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 0.8], ['lost', 6]);
    expect([phone.looping(), phone.vibrating(), phone.view().banner]).toEqual([
      'chime',
      true,
      'slump',
    ]);
    await phone.eyes(['open', 0.1]);
    expect([phone.looping(), phone.vibrating()]).toEqual([null, false]);
    expect([phone.cueSecs('slump'), phone.cueSecs('unseen')]).toEqual([
      [2],
      [],
    ]);
    expect(phone.end().trip).toMatchObject({
      alertCount: 0,
      cues: [{ kind: 'slump' }],
    });
  });

  test('a tap silences it for good, and the banner then names the loss', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 1], ['lost', 2]);
    phone.drive().tap();
    await phone.eyes(['lost', 5]);
    expect([phone.looping(), phone.view().banner]).toEqual([null, 'no_face']);
    expect(phone.cueSecs('slump')).toHaveLength(1);
  });

  test('still comes at the longest threshold, after the closure has lapsed', async () => {
    const phone = await startDriving({
      settings: { customThresholds: { medium: 4 } },
    });
    await phone.eyes(['closed', 0.5], ['lost', 5]);
    expect(phone.cueSecs('slump')).toEqual([4]);
  });

  test('a blink into a head turn is none', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 0.4], ['lost', 9]);
    expect(phone.cueSecs('slump')).toEqual([]);
  });

  test('under a ringing alarm is stored, and not played', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 3], ['lost', 3]);
    expect(phone.looping()).toBe('alarm');
    expect(phone.end().trip.cues).toMatchObject([{ kind: 'slump' }]);
  });

  test('rings on after the falling tone when the frames stop too', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 1], ['stalled', 15]);
    expect([phone.cueSecs('slump'), phone.cueSecs('stopped')]).toEqual([
      [2],
      [11],
    ]);
    expect([phone.looping(), phone.vibrating()]).toEqual(['chime', true]);
  });
});

describe('break', () => {
  test('comes when slow blinks add up to 2 s, and then every 15 minutes', async () => {
    const phone = await startDriving();
    await phone.eyes(blinking(16, 0.5));
    expect(phone.view().banner).toBe('break');
    await phone.eyes(blinking(1000, 0.5), ['open', 61]);
    expect(phone.cueSecs('break')).toEqual([14.5, 914.5]);
    expect(phone.view().banner).toBeNull();
    expect(phone.end().trip.cues).toMatchObject([
      { kind: 'break' },
      { kind: 'break' },
    ]);
  });

  test.each([
    [
      'one long closure',
      [
        ['closed', 2.5],
        ['open', 1],
      ],
    ],
    [
      'slow blinks spread over minutes',
      [
        {
          repeat: 9,
          eyes: [
            ['closed', 0.6],
            ['open', 25],
          ],
        },
      ],
    ],
  ])('does not come from %s', async (_, steps) => {
    const phone = await startDriving({ settings: { sensitivity: 'low' } });
    await phone.eyes(...steps);
    expect(phone.cueSecs('break')).toEqual([]);
  });

  test('does not count closures that raised an alert', async () => {
    const phone = await startDriving();
    await phone.nodOff();
    await phone.eyes(blinking(8, 0.5));
    expect(phone.cueSecs('break')).toEqual([]);
  });
});
