import { INPUT, MARGIN, SEARCH } from './constants';
import {
  isSameFace,
  pointIn,
  squareAround,
  wholeScene,
  type Crop,
} from './crop';
import { expose, measureHighlights } from './light';
import { resample } from './resample';
import type { GreyFrame, Steps } from './types';
import type { Workspace } from './workspace';

/** A way to look at the scene. `lift` brightens it beyond the meter's choice. */
export type View = { zoom: number; angle: number; lift: number };

export const PLAIN_VIEW: View = { zoom: 1, angle: 0, lift: 1 };

/** For the faces that the plain view misses: small, backlit or far from upright. */
export const OTHER_VIEWS: View[] = [
  { ...PLAIN_VIEW, zoom: 1.8 },
  { ...PLAIN_VIEW, lift: 4 },
  { ...PLAIN_VIEW, zoom: 3.2 },
  { ...PLAIN_VIEW, angle: 1.2 },
  { ...PLAIN_VIEW, angle: -1.2 },
];

// BlazeFace's anchors: two in each of 16×16 cells, then six in each of 8×8.
const FINE_ANCHORS = 512;
const VALUES_AN_ANCHOR = 16;

/** An anchor's values are its box's offset and size, then its two eyes. */
function faceAt(anchor: number, boxes: Float32Array, area: Crop): Crop {
  'worklet';
  const fine = anchor < FINE_ANCHORS;
  const cells = fine ? 16 : 8;
  const cell = Math.floor(fine ? anchor / 2 : (anchor - FINE_ANCHORS) / 6);
  const value = (index: number) =>
    boxes[VALUES_AN_ANCHOR * anchor + index] / INPUT.detector;
  const side = MARGIN.face * value(2) * area.width;
  return {
    ...pointIn(
      area,
      ((cell % cells) + 0.5) / cells + value(0),
      (Math.floor(cell / cells) + 0.5) / cells + value(1),
    ),
    width: side,
    height: side,
    angle: area.angle + Math.atan2(value(7) - value(5), value(6) - value(4)),
  };
}

/** A crop for the mesh around each face that the detector sees in a view. */
export function* findFaces(
  { meter, tones, scene }: Workspace,
  frame: GreyFrame,
  { zoom, angle, lift }: View,
): Steps<Crop[]> {
  'worklet';
  const area = { ...squareAround(wholeScene(frame), 1 / zoom), angle };
  expose(tones, measureHighlights(meter, frame) / lift, -1);
  resample(frame, area, tones, scene);
  const [boxes, logits] = yield { model: 'detector', inputs: [scene] };

  const anchors: number[] = [];
  for (let anchor = 0; anchor < logits.length; anchor++)
    if (logits[anchor] > SEARCH.minLogit) anchors.push(anchor);
  // Many anchors report each face, and the surest speaks for it.
  return anchors
    .sort((a, b) => logits[b] - logits[a])
    .map((anchor) => faceAt(anchor, boxes, area))
    .filter(
      (face, index, all) =>
        all.findIndex((other) => isSameFace(face, other)) === index,
    );
}
