import { blinking, launch, startDriving } from '../../support/phone';

describe('starting', () => {
  test('without the camera, no trip is made', async () => {
    const phone = launch();
    phone.camera.permission.controls.setState({ status: 'denied' });
    expect(await phone.drive().start()).toBe('blocked');
    expect(phone.view()).toBeNull();
    expect(phone.store.keys()).toEqual(['settings']);
  });

  test('a double tap starts one trip', async () => {
    const phone = launch();
    await Promise.all([phone.drive().start(), phone.drive().start()]);
    await phone.drive().start();
    phone.end();
    expect(phone.logs()).toHaveLength(1);
    expect(phone.camera.isRunning()).toBe(false);
  });

  test('it says "watching" only while it reads the eyes', async () => {
    const phone = await startDriving();
    expect(phone.view().status).toBe('starting');
    await phone.eyes([[null, null], 0.5]);
    expect(phone.view().status).toBe('not_watching');
    await phone.eyes([[0.9, 0.1], 0.5]);
    expect(phone.view()).toMatchObject({
      status: 'watching',
      leftEye: 'open',
      rightEye: 'closed',
    });
    await phone.eyes(['stalled', 1.3]);
    expect(phone.view()).toMatchObject({
      status: 'not_watching',
      leftEye: 'unseen',
    });
  });

  test('a minute of open eyes changes nothing that a screen reads', async () => {
    const phone = await startDriving();
    await phone.eyes(['open', 1]);
    const changed = jest.fn();
    phone.runtime.drive.subscribe(changed);
    phone.runtime.trips.subscribe(changed);
    await phone.eyes(['open', 60]);
    expect(changed).not.toHaveBeenCalled();
  });
});

describe('a closure', () => {
  test.each([
    ['low', 3],
    ['medium', 2],
    ['high', 1.2],
  ])('on %s rings on the frame that reaches %d s', async (sensitivity, sec) => {
    const phone = await startDriving({ settings: { sensitivity } });
    await phone.eyes(['open', 1], ['closed', sec]);
    expect(phone.looping()).toBeNull();
    await phone.eyes(['closed', 0.1]);
    expect(phone.looping()).toBe('alarm');
    expect(phone.vibrating()).toBe(true);
  });

  test.each([
    ['ordinary blinks', [blinking(120, 0.3)]],
    ['a long wink', [[[0.9, 0], 9]]],
    [
      'two closures parted by one open frame',
      [
        ['closed', 1],
        [[0.5, 0.1], 0.1],
        ['closed', 1],
      ],
    ],
    [
      'narrow eyes that blink',
      [
        {
          repeat: 30,
          eyes: [
            [[0.35, 0.45], 2],
            ['closed', 0.3],
          ],
        },
      ],
    ],
    [
      'narrow eyes that blink and drop frames',
      [
        {
          repeat: 9,
          eyes: [
            ['closed', 0.1],
            [[0.4, 0.4], 0.8],
            ['lost', 0.1],
            [[0.4, 0.4], 0.8],
          ],
        },
      ],
    ],
    ['values outside 0 to 1', [[[-0.1, NaN], 9]]],
    [
      'blinks on both sides of a stall',
      [
        ['closed', 0.2],
        ['stalled', 2],
        ['closed', 0.2],
      ],
    ],
    [
      'closures on both sides of a long loss',
      [
        ['closed', 0.4],
        ['lost', 3.5],
        ['closed', 1],
      ],
    ],
  ])('is not made of %s', async (_, steps) => {
    const phone = await startDriving({ settings: { sensitivity: 'high' } });
    await phone.eyes(['open', 1], ...steps, ['open', 1]);
    expect(phone.end().trip.alertCount).toBe(0);
  });

  test.each([
    [
      'lids that flutter',
      [
        ['closed', 0.3],
        [[0.4, 0.4], 0.6],
        ['closed', 2],
      ],
      2,
    ],
    [
      'lids that barely part',
      [
        ['closed', 0.6],
        [[0.35, 0.35], 2],
      ],
      2,
    ],
    ['one readable eye', [[[0.1, null], 3]], 2],
    [
      'dropped frames, which pause it',
      [
        ['closed', 1.5],
        ['lost', 0.4],
        ['closed', 1],
      ],
      2.4,
    ],
  ])('carries through %s', async (_, steps, alertSec) => {
    const phone = await startDriving();
    await phone.eyes(...steps);
    const { trip, alerts } = phone.end();
    expect(
      alerts.map(
        ({ firedAt }) => Date.parse(firedAt) - Date.parse(trip.startedAt),
      ),
    ).toEqual([alertSec * 1000]);
  });

  test('ignores samples from the past', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 1]);
    for (const t of [200, NaN])
      phone.camera.emit({ t, leftOpen: 1, rightOpen: 1, faceFound: true });
    await phone.eyes(['closed', 1.1]);
    expect(phone.looping()).toBe('alarm');
  });
});

describe('the alarm', () => {
  test('rings on through open eyes and further closures until dismissed', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 6], ['open', 20], ['closed', 4], ['open', 1]);
    expect(phone.looping()).toBe('alarm');
    phone.drive().dismissAlarm();
    expect([phone.looping(), phone.vibrating()]).toEqual([null, false]);
    expect(phone.end()).toMatchObject({
      trip: { alertCount: 1, longestClosureSec: 6 },
      alerts: [{ closureSec: 6, dismissDelaySec: 29 }],
    });
  });

  test('comes again a whole threshold after a dismissal with eyes shut', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 3]);
    phone.drive().dismissAlarm();
    await phone.eyes(['closed', 2]);
    expect(phone.looping()).toBeNull();
    await phone.eyes(['closed', 0.1]);
    expect(phone.view()).toMatchObject({ alarmRinging: true, alertCount: 2 });
  });

  test('is not silenced by a tap or by ending the drive', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 3]);
    phone.drive().tap();
    phone.drive().end();
    expect(phone.looping()).toBe('alarm');
    phone.drive().dismissAlarm();
    expect(phone.drive()).toMatchObject({
      view: null,
      finishedTripId: phone.trips().ids[0],
    });
    expect(phone.logs()[0].alerts[0].dismissDelaySec).toBe(1);
  });

  test('starts, and shows, before the alert is written', async () => {
    const phone = await startDriving();
    await phone.eyes(['closed', 2]);
    const atWrite = [];
    phone.store.set = () =>
      atWrite.push([phone.looping(), phone.view().alarmRinging]);
    await phone.eyes(['closed', 0.1]);
    expect(atWrite).toEqual([['alarm', true]]);
  });

  const broken = () => {
    throw new Error('broken');
  };

  test('vibrates and shows when the speaker fails, and says so', async () => {
    const phone = await startDriving();
    Object.assign(phone.speaker, { loop: broken, stop: broken });
    await phone.eyes(['closed', 3]);
    expect([phone.vibrating(), phone.view().alarmRinging]).toEqual([
      true,
      true,
    ]);
    expect(phone.notices()).toEqual(['sound_failed']);
    phone.drive().dismissAlarm();
    expect(phone.vibrating()).toBe(false);
  });

  test('sounds and shows when the vibrator fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const phone = await startDriving();
    phone.vibrator.loop = broken;
    await phone.eyes(['closed', 3]);
    expect([phone.looping(), phone.view().alarmRinging]).toEqual([
      'alarm',
      true,
    ]);
  });
});
