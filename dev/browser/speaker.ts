import { createStore } from 'zustand';

import type { Sound, Speaker } from '~/services/types';
import alarm from '../../assets/sounds/alarm.wav';
import chime from '../../assets/sounds/chime.wav';
import stopped from '../../assets/sounds/stopped.wav';
import { assetUrl } from './assetUrl';

const SOFT_VOLUME = 0.5;

type Heard = { sound: Sound | null; playing: boolean };

export function createBrowserSpeaker() {
  /** What the audio elements report, as opposed to what was asked of them. */
  const heard = createStore<Heard>(() => ({ sound: null, playing: false }));

  function load(sound: Sound, asset: number): HTMLAudioElement {
    const audio = new Audio(assetUrl(asset));
    audio.id = `${sound}-sound`;
    audio.addEventListener('playing', () =>
      heard.setState({ sound, playing: true }),
    );
    audio.addEventListener('pause', () => {
      if (heard.getState().sound === sound) heard.setState({ playing: false });
    });
    return document.body.appendChild(audio);
  }

  const players = {
    alarm: load('alarm', alarm),
    chime: load('chime', chime),
    stopped: load('stopped', stopped),
  };
  let cutOff: (() => void) | null = null;

  function stop(): void {
    cutOff?.();
    cutOff = null;
  }

  function play(sound: Sound, loop: boolean): Promise<void> {
    stop();
    const volume = sound === 'chime' && !loop ? SOFT_VOLUME : 1;
    const audio = Object.assign(players[sound], {
      loop,
      volume,
      currentTime: 0,
    });
    return new Promise((resolve, reject) => {
      cutOff = () => {
        resolve();
        audio.pause();
      };
      audio.onended = () => resolve();
      audio.play().catch(reject);
    });
  }

  const speaker: Speaker = {
    loop: (sound) => void play(sound, true).catch(console.error),
    playOnce: (sound) => play(sound, false),
    stop,
  };
  return { ...speaker, heard };
}
