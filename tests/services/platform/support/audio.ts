import { isAndroid } from './phone';

// The native halves of expo-audio and react-native-volume-manager, with the
// behaviour that their Kotlin, Java and Swift sources show.

jest.mock('expo-audio', () => ({
  createAudioPlayer: (file) => mockAudio.createPlayer(file),
  setAudioModeAsync: (mode) => mockAudio.setMode(mode),
}));
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: {
    getVolume: () => mockAudio.getVolume(),
    setVolume: (level) => mockAudio.setVolume(level),
  },
}));
jest.mock('../../../../assets/sounds/alarm.wav', () => 'alarm');
jest.mock('../../../../assets/sounds/chime.wav', () => 'chime');
jest.mock('../../../../assets/sounds/stopped.wav', () => 'stopped');

const ANDROID_STEPS = 15;
export const volumeStep = (step) => Math.fround(step / ANDROID_STEPS);

class Player {
  volume = 1;
  loop = false;
  released = false;
  holdsService = false;
  currentStatus = {
    playing: false,
    isLoaded: true,
    isBuffering: false,
    playbackState: 'ready',
  };

  constructor(file) {
    this.file = file;
    if (mockAudio.loadsToFail-- > 0) this.die();
  }

  addListener(_, listener) {
    this.listener = listener;
  }

  report(change, event = {}) {
    const status = { ...Object.assign(this.currentStatus, change), ...event };
    Promise.resolve().then(() => this.listener(status));
  }

  setPlaying(playing) {
    if (this.released) throw new Error('The shared object was released.');
    const { isLoaded, playing: was } = this.currentStatus;
    if (isLoaded && playing !== was) this.report({ playing });
  }

  play() {
    if (mockAudio.sessionRefused) throw new Error('Session activation failed');
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  setActiveForLockScreen(active) {
    if (mockAudio.serviceRefused)
      throw new Error('Not allowed to start service');
    this.holdsService = active;
  }

  remove() {
    mockAudio.players.delete(this);
  }

  release() {
    this.released = true;
  }

  finish() {
    this.report(
      { playing: false, playbackState: 'ended' },
      { didJustFinish: true },
    );
  }

  die() {
    this.report({ playing: false, isLoaded: false }, { error: 'Source error' });
  }
}

const freshAudio = () => ({
  players: new Set(),
  volume: volumeStep(7),
  mode: {},
  silentSwitch: false,
  loadsToFail: 0,
  sessionRefused: false,
  serviceRefused: false,

  createPlayer(file) {
    this.player = new Player(file);
    this.players.add(this.player);
    return this.player;
  },
  setMode: jest.fn(async (mode) => void (mockAudio.mode = mode)),
  async getVolume() {
    return { volume: this.volume };
  },
  async setVolume(level) {
    const step = Math.trunc(Math.fround(level) * ANDROID_STEPS);
    this.volume = isAndroid ? volumeStep(step) : level;
  },

  /** What comes out of the speaker. */
  heard() {
    if (
      this.volume === 0 ||
      (this.silentSwitch && !this.mode.playsInSilentMode)
    )
      return [];
    return [...this.players]
      .filter((player) => player.currentStatus.playing)
      .map((player) => player.file);
  },
  loudness() {
    return this.heard().length ? this.volume * this.player.volume : 0;
  },
});

const mockAudio = freshAudio();
beforeEach(() => void Object.assign(mockAudio, freshAudio()));

export { mockAudio as audio };
