import { TRACK } from './constants';
import type { Crop } from './crop';
import { looksTheSame, measureFaceLight, type Light } from './light';
import { meshFace, type MeshedFace } from './mesh';
import type { GreyFrame, Steps } from './types';
import type { Workspace } from './workspace';

/** One face, followed from frame to frame. */
export type Track = { face: MeshedFace; light: Light; meshedAt: number };

export function* trackIn(
  workspace: Workspace,
  frame: GreyFrame,
  t: number,
  area: Crop,
  fit: 'rough' | 'tracked',
): Steps<Track | null> {
  'worklet';
  const face = yield* meshFace(workspace, frame, area, fit);
  if (!face) return null;
  const light = measureFaceLight(workspace.meter, frame, face.crop);
  workspace.meshed.set(workspace.meter.thumbnail);
  return { face, light, meshedAt: t };
}

/** The mesh is most of a frame's cost, so a face that kept still keeps its own. */
export function* follow(
  workspace: Workspace,
  frame: GreyFrame,
  t: number,
  track: Track,
): Steps<Track | null> {
  'worklet';
  const { meter, meshed } = workspace;
  const { crop } = track.face;
  if (t - track.meshedAt < TRACK.reuseMs) {
    const light = measureFaceLight(meter, frame, crop);
    if (looksTheSame(meter.thumbnail, meshed, light)) return track;
  }
  return yield* trackIn(workspace, frame, t, crop, 'tracked');
}
