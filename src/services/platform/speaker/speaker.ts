import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { Sound, Speaker } from '~/services/types';

import alarm from '../../../../assets/sounds/alarm.wav';
import chime from '../../../../assets/sounds/chime.wav';
import stopped from '../../../../assets/sounds/stopped.wav';
import { warnThat } from '../warn';
import { createMediaVolume } from './mediaVolume';
import { createPlayback } from './playback';

const FILES: Record<Sound, number> = { alarm, chime, stopped };

/** `floor` is the least media volume. Even a soft warning must beat road noise. */
const LOUD = { floor: 0.9, gain: 1 };
const LEVELS_ONCE: Record<Sound, typeof LOUD> = {
  alarm: LOUD,
  stopped: { floor: 0.6, gain: 1 },
  chime: { floor: 0.6, gain: 0.5 },
};

const CHECK_EVERY_MS = 250;
/** Every sound is under 2 s long, so one that has not ended by now never will. */
const ONCE_LIMIT_MS = 5_000;

// Ducking lowers the driver's music, and leaves the session one that mixes: iOS
// lets no other kind start in the background or during a call.
const setAudioMode = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).catch(warnThat('The audio mode could not be set.'));

export function createSpeaker(): Speaker {
  const volume = createMediaVolume();
  let cutOff: (() => void) | null = null;
  setAudioMode();

  function stop() {
    cutOff?.();
    volume.restore();
  }

  /** Settles when the sound is over. A loop never rejects: it tries again. */
  const play = (sound: Sound, loop: boolean) =>
    new Promise<void>((resolve, reject) => {
      cutOff?.();
      // Other libraries reset iOS's shared session. Android keeps our mode, and
      // setting it there again could move a call to the loudspeaker.
      if (Platform.OS === 'ios') setAudioMode();

      function giveUp(error: unknown) {
        reject(error);
        stop();
      }

      const { floor, gain } = loop ? LOUD : LEVELS_ONCE[sound];
      const playback = createPlayback({
        file: FILES[sound],
        loop,
        gain,
        raiseVolume: () => volume.raiseTo(floor),
        onFinish: stop,
        onError: loop ? warnThat('The sound did not load.') : giveUp,
      });

      const checks = setInterval(playback.keepPlaying, CHECK_EVERY_MS);
      const limit = loop
        ? undefined
        : setTimeout(
            () => giveUp(new Error('The sound did not play.')),
            ONCE_LIMIT_MS,
          );
      cutOff = () => {
        cutOff = null;
        clearInterval(checks);
        clearTimeout(limit);
        resolve();
        playback.release();
      };
      playback.keepPlaying();
    });

  return {
    loop: (sound) => void play(sound, true),
    playOnce: (sound) => play(sound, false),
    stop,
  };
}
