import type { Signal } from '~/domain/drive/types';
import type { Services, Sound } from '~/services/types';

/** Turns the drive's signals into sound and vibration. Neither can stop the other. */
export function createSignalPlayer(
  { speaker, vibrator }: Services,
  onSoundFailed: () => void,
) {
  let looping: Sound | null = null;
  let soundsStarted = 0;

  async function sound(play: () => void | Promise<void>) {
    try {
      await play();
    } catch {
      onSoundFailed();
    }
  }

  function vibrate(pattern: 'loop' | 'buzz' | 'stop') {
    try {
      vibrator[pattern]();
    } catch (error) {
      console.warn('The vibrator failed.', error);
    }
  }

  function ring(next: Sound | null) {
    looping = next;
    soundsStarted += 1;
    void sound(() => (next ? speaker.loop(next) : speaker.stop()));
    vibrate(next ? 'loop' : 'stop');
  }

  async function interject(once: Sound) {
    const turn = (soundsStarted += 1);
    await sound(() => speaker.playOnce(once));
    // The falling tone may cut into a slump, which must then ring on.
    if (looping && turn === soundsStarted) ring(looping);
  }

  return (signal: Signal): void => {
    switch (signal) {
      case 'alarm':
        return ring('alarm');
      case 'slump':
        return ring('chime');
      case 'silence':
        return ring(null);
      case 'unseen':
      case 'break':
        return void interject('chime');
      case 'stopped':
        void interject('stopped');
        if (!looping) vibrate('buzz');
    }
  };
}
