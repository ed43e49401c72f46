import type { ComponentType } from 'react';

import type { EyeSample } from '~/domain/eyeSample';
import type { Coordinates, SmsResult } from '~/domain/models';

export type Cancel = () => void;

export type Clock = {
  /** Wall time, which the user or the network can change at any moment. */
  now(): Date;
  /** The timeline of every duration, and of `EyeSample.t`. */
  monotonicMs(): number;
  after(ms: number, run: () => void): Cancel;
};

export type Permission = {
  /** Never prompts. */
  isGranted(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether it is granted. */
  request(): Promise<boolean>;
};

export type EyeListener = {
  onSample(sample: EyeSample): void;
  /** The source cannot recover. A passing fault only stops the samples. */
  onFatal(): void;
};

export type EyeSource = {
  /** One drive's worth of samples, from a fresh pipeline, until cancelled. */
  start(listener: EyeListener): Cancel;
};

export type Camera = {
  permission: Permission;
  eyes: EyeSource;
  /** Fills its parent. Samples flow only while it is mounted. */
  Preview: ComponentType;
};

export type Sound = 'alarm' | 'chime' | 'stopped';

/** Plays one sound at a time: each call cuts off the sound before it. */
export type Speaker = {
  /** Loud and repeating, through any interruption, until `stop`. */
  loop(sound: Sound): void;
  /**
   * The alarm plays as loud as it loops; the chime is soft.
   * Resolves when the sound ends or is cut off, and rejects if it cannot play.
   */
  playOnce(sound: Sound): Promise<void>;
  stop(): void;
};

export type Vibrator = {
  /** The alert pattern, until `stop`. */
  loop(): void;
  /** One long buzz. */
  buzz(): void;
  /** Light feedback for a control. */
  tap(): void;
  stop(): void;
};

export type SmsReadiness = 'ready' | 'denied' | 'no_sim' | 'no_default_sim';

export type SmsSender = {
  /** A composer needs the driver's tap, so it opens only after the dismissal. */
  delivery: 'unattended' | 'composer';
  /** Never prompts. */
  readiness(): Promise<SmsReadiness>;
  requestPermission(): Promise<void>;
  /** One attempt, with no permission prompt. */
  send(numbers: string[], text: string): Promise<SmsResult>;
};

export type Locator = {
  permission: Permission;
  /** Never prompts and has no time limit. Null when denied or unavailable. */
  locate(): Promise<Coordinates | null>;
};

export type AddressBookEntry = {
  name: string;
  numbers: { label: string; number: string }[];
};

export type AddressBook = {
  /** Asks for permission where needed, then shows the system's picker. */
  pick(): Promise<AddressBookEntry | 'cancelled' | 'denied'>;
};

/** Synchronous. `set`, `remove` and `wipe` throw when they fail. */
export type KeyValueStore = {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Removes everything, and leaves nothing readable in the file. */
  wipe(): void;
};

export type Device = {
  appVersion: string;
  /** ISO 3166 code: the default country of a typed phone number. */
  region(): string | null;
  uses24HourClock(): boolean;
  randomBytes(count: number): Uint8Array;
  openSystemSettings(): Promise<void>;
  keepScreenOn(): Cancel;
  /** False only for the real background, not for a sheet over the app. */
  onForegroundChange(listener: (inForeground: boolean) => void): Cancel;
};

/** All that the app needs from outside. An entry point builds it. */
export type Services = {
  addressBook: AddressBook;
  camera: Camera;
  clock: Clock;
  device: Device;
  locator: Locator;
  sms: SmsSender;
  speaker: Speaker;
  store: KeyValueStore;
  vibrator: Vibrator;
};
