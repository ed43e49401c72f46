import {
  createAudioPlayer,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

type PlaybackOptions = {
  file: number;
  loop: boolean;
  /** The player's own volume, from 0 to 1. */
  gain: number;
  /** Called again and again: a Bluetooth drop can land on a muted speaker. */
  raiseVolume(): void;
  onFinish(): void;
  /** The file did not load, or the player died. `keepPlaying` makes a new one. */
  onError(error: unknown): void;
};

export type Playback = {
  /** Starts the sound, or undoes whatever the system has done to it since. */
  keepPlaying(): void;
  release(): void;
};

/**
 * expo-audio pauses a player when it loses the audio focus or its Bluetooth
 * device, and halves its volume under a navigation prompt. A warning has to
 * play through all three.
 */
export function createPlayback({
  file,
  loop,
  gain,
  raiseVolume,
  onFinish,
  onError,
}: PlaybackOptions): Playback {
  let player: AudioPlayer | null = null;
  let hasSounded = false;

  function open() {
    const opened = createAudioPlayer(file);
    opened.loop = loop;
    opened.addListener('playbackStatusUpdate', (status) => {
      if (opened === player) onStatus(status);
    });
    hasSounded = false;
    return opened;
  }

  // Unlike timers, these events also arrive in Android's background.
  function onStatus(status: AudioStatus) {
    if (status.error) {
      release();
      if (loop && hasSounded) keepPlaying();
      else onError(new Error(status.error));
    } else if (status.didJustFinish) {
      onFinish();
    } else if (status.playing) {
      if (loop && !hasSounded) holdBackgroundService();
      hasSounded = true;
      keepPlaying();
    } else if (status.isLoaded && !status.isBuffering) {
      keepPlaying();
    }
  }

  /** Without this service, Android ends background audio after three minutes. */
  function holdBackgroundService() {
    if (Platform.OS !== 'android') return;
    try {
      player?.setActiveForLockScreen(true, {
        title: 'Wake up',
        artist: 'Nightjar',
      });
    } catch (error) {
      console.warn('The alarm has no background service.', error);
    }
  }

  function keepPlaying() {
    raiseVolume();
    try {
      player ??= open();
      player.volume = gain;
      // Playing an ended sound would take Android's audio focus for good.
      const { playing, playbackState } = player.currentStatus;
      if (!playing && playbackState !== 'ended') player.play();
    } catch (error) {
      // iOS refuses to play for a moment when a call takes the audio session.
      if (player) console.warn('The sound has not started yet.', error);
      else onError(error);
    }
  }

  /** A player that was only paused would be resumed after the next interruption. */
  function release() {
    const released = player;
    player = null;
    // On iOS only a pause hands the audio session back to the driver's music.
    released?.pause();
    released?.remove();
    released?.release();
  }

  return { keepPlaying, release };
}
