import { createStore } from 'zustand';

import type { EyeSample } from '~/domain/eyeSample';
import type { GreyFrame } from '~/vision/types';
import { remember } from '../remember';

export type Source = 'webcam' | 'video' | 'drawn';
export type Fault = 'none' | 'face_gone' | 'dark' | 'stall' | 'fatal';

/** The picture at time `t`, or null while there is none. */
export type Capture = (t: number) => GreyFrame | null;

/** The share of the light that the "dark" fault leaves. */
export const DARKNESS = 0.02;

type CameraState = {
  source: Source;
  fault: Fault;
  videoName: string | null;
  /** Set by the preview while it is mounted. */
  capture: Capture | null;
  /** The models' latest reading, during a drive. */
  reading: EyeSample | null;
};

export const cameraControls = createStore<CameraState>(() => ({
  source: 'webcam',
  fault: 'none',
  videoName: null,
  capture: null,
  reading: null,
}));
remember('camera', cameraControls, ['source', 'videoName']);
