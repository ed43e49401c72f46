import { audio, volumeStep } from './support/audio';
import { isAndroid, pass, settle } from './support/phone';

import { createSpeaker } from '~/services/platform/speaker/speaker';

async function ringing() {
  const speaker = createSpeaker();
  speaker.loop('alarm');
  await settle();
  return speaker;
}

function expectLoudAlarm() {
  expect(audio.heard()).toEqual(['alarm']);
  expect(audio.loudness()).toBeGreaterThan(0.85);
  expect(audio.player.loop).toBe(true);
}

describe('the alarm is heard', () => {
  it('at once, before any promise settles', () => {
    createSpeaker().loop('alarm');
    expect(audio.heard()).toEqual(['alarm']);
  });

  it('with the volume at zero', async () => {
    audio.volume = 0;
    await ringing();
    expectLoudAlarm();
  });

  it('in silent mode, on iOS also after another library reset the session', async () => {
    audio.silentSwitch = true;
    const speaker = createSpeaker();
    if (!isAndroid) audio.mode = {};
    speaker.loop('alarm');
    await settle();
    expectLoudAlarm();
    expect(audio.setMode).toHaveBeenCalledTimes(isAndroid ? 1 : 2);
  });

  it('after losing the audio focus, with no timer running', async () => {
    await ringing();
    audio.player.pause();
    await settle();
    expectLoudAlarm();
  });

  it('at full strength under a navigation prompt', async () => {
    await ringing();
    audio.player.volume /= 2;
    audio.player.report({});
    await settle();
    expectLoudAlarm();
  });

  it('after a Bluetooth drop pauses it unannounced and lands on a muted speaker', async () => {
    await ringing();
    audio.player.currentStatus.playing = false;
    audio.volume = 0;
    await pass(250);
    expectLoudAlarm();
  });

  it("in the background, on Android under the library's playback service", async () => {
    await ringing();
    expect(audio.mode.shouldPlayInBackground).toBe(true);
    expect(audio.player.holdsService).toBe(isAndroid);
  });

  it('when it is muted in the background, with no timer running', async () => {
    await ringing();
    audio.volume = 0;
    audio.player.report({});
    await settle();
    expectLoudAlarm();
  });

  it('as soon as a call lets go of the audio session', async () => {
    audio.sessionRefused = true;
    await ringing();
    await pass(20_000);
    audio.sessionRefused = false;
    await pass(250);
    expectLoudAlarm();
  });

  it('after the file fails to load twice', async () => {
    audio.loadsToFail = 2;
    await ringing();
    expect(audio.heard()).toEqual([]);
    await pass(500);
    expectLoudAlarm();
  });

  it('after its player dies, with no timer running', async () => {
    await ringing();
    audio.player.die();
    await settle();
    expectLoudAlarm();
  });

  it('after a player could not even be made', async () => {
    jest.spyOn(audio, 'createPlayer').mockImplementationOnce(() => {
      throw new Error('Out of memory');
    });
    await ringing();
    await pass(250);
    expectLoudAlarm();
  });

  it('when the mode, the volume and the service all refuse', async () => {
    audio.setMode.mockRejectedValue(new Error('Busy'));
    jest.spyOn(audio, 'getVolume').mockRejectedValue(new Error('Busy'));
    audio.serviceRefused = true;
    await ringing();
    expect(audio.heard()).toEqual(['alarm']);
  });

  it("straight after a dismissal, and the driver's volume still comes back", async () => {
    audio.volume = volumeStep(2);
    const speaker = await ringing();
    speaker.stop();
    speaker.loop('alarm');
    await settle();
    expectLoudAlarm();

    speaker.stop();
    await settle();
    expect(audio.volume).toBeCloseTo(volumeStep(2));
  });

  it('over a chime, whose late end does not stop it', async () => {
    const speaker = createSpeaker();
    const chime = speaker.playOnce('chime');
    audio.player.finish();
    speaker.loop('alarm');
    await expect(chime).resolves.toBeUndefined();
    await pass(60_000);
    expectLoudAlarm();
  });
});

describe('a dismissed alarm', () => {
  it('leaves no player that the system could resume, and no timer', async () => {
    const speaker = await ringing();
    speaker.stop();
    await settle();
    expect(audio.players.size).toBe(0);
    expect(audio.player.released).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('gives back every volume step that the driver can have chosen', async () => {
    for (let step = 0; step <= 15; step++) {
      audio.volume = volumeStep(step);
      const speaker = await ringing();
      expect(audio.volume).toBeGreaterThanOrEqual(volumeStep(step));
      await pass(1_000);
      speaker.stop();
      await settle();
      expect(audio.volume).toBeCloseTo(volumeStep(step));
    }
  });
});

describe('a sound played once', () => {
  it.each(['chime', 'stopped', 'alarm'])(
    '%s is heard at volume zero, which then comes back',
    async (sound) => {
      audio.volume = 0;
      const played = createSpeaker().playOnce(sound);
      await settle();
      expect(audio.heard()).toEqual([sound]);
      expect(audio.player.loop).toBe(false);

      audio.player.finish();
      await played;
      await settle();
      expect(audio.volume).toBe(0);
      expect(audio.players.size).toBe(0);
    },
  );

  it('is soft for the chime, and as loud as a loop for the volume test', async () => {
    async function loudness(method, sound) {
      audio.volume = 0;
      createSpeaker()[method](sound);
      await settle();
      return audio.loudness();
    }
    const loud = await loudness('loop', 'alarm');
    expect(await loudness('playOnce', 'alarm')).toBe(loud);
    expect(await loudness('loop', 'chime')).toBe(loud);
    expect(await loudness('playOnce', 'chime')).toBeLessThan(loud / 2);
  });

  it('plays on when the call that hides the app takes the focus too', async () => {
    createSpeaker().playOnce('stopped');
    audio.player.pause();
    await settle();
    expect(audio.heard()).toEqual(['stopped']);
  });

  it('rejects when the file does not load', async () => {
    audio.loadsToFail = 1;
    await expect(createSpeaker().playOnce('alarm')).rejects.toThrow(
      'Source error',
    );
    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects when the system never lets it play', async () => {
    audio.sessionRefused = true;
    const outcome = createSpeaker().playOnce('alarm').catch(String);
    await pass(5_000);
    expect(await outcome).toMatch('did not play');
    expect(audio.players.size).toBe(0);
  });
});
