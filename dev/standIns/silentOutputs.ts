import { createStore } from 'zustand/vanilla';

import type { Sound, Speaker, Vibrator } from '~/services/types';

/** A speaker that only notes what it was asked to play. */
export function createSilentSpeaker() {
  const controls = createStore<{ looping: Sound | null; playedOnce: Sound[] }>(
    () => ({ looping: null, playedOnce: [] }),
  );
  const speaker: Speaker = {
    loop: (looping) => controls.setState({ looping }),
    async playOnce(sound) {
      controls.setState(({ playedOnce }) => ({
        looping: null,
        playedOnce: [...playedOnce, sound],
      }));
    },
    stop: () => controls.setState({ looping: null }),
  };
  return { ...speaker, controls };
}

/** A vibrator that only notes what it was asked to do. */
export function createStandInVibrator() {
  const controls = createStore(() => ({ looping: false, buzzes: 0, taps: 0 }));
  const vibrator: Vibrator = {
    loop: () => controls.setState({ looping: true }),
    buzz: () => controls.setState(({ buzzes }) => ({ buzzes: buzzes + 1 })),
    tap: () => controls.setState(({ taps }) => ({ taps: taps + 1 })),
    stop: () => controls.setState({ looping: false }),
  };
  return { ...vibrator, controls };
}
