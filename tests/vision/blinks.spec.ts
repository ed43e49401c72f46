import {
  beginStudy,
  concludeStudy,
  studyEyes,
} from '~/domain/algorithm/lesson';

import { drawDriver } from '../../dev/drawnDriver/drawDriver';
import { blinkingLids } from '../support/blinkingLids';
import { startCamera } from './support/camera';

const STEPS = 50;
const PICTURES = Array.from({ length: STEPS + 1 }, (_, step) =>
  drawDriver({ lidOpen: step / STEPS, lidHeight: 0.7 }),
);

test.each([200, 300, 400, 500, 600])(
  "the drawn driver's blinks of %i ms are learned within 45 ms, from pixels",
  async (lengthMs) => {
    const { read } = await startCamera();
    const lidAt = blinkingLids([lengthMs]);
    let study = beginStudy(0);
    for (let t = 0; t < 39_000; t += 100) {
      const { lidGap } = await read(PICTURES[Math.round(STEPS * lidAt(t))]);
      study = studyEyes(study, t, lidGap);
    }
    expect(study.blinksMs).toHaveLength(25);
    const learnedMs = 1000 * concludeStudy(study, Infinity).blinkP90Sec;
    expect(Math.abs(learnedMs - lengthMs)).toBeLessThan(45);
  },
);
