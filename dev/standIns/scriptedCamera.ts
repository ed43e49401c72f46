import type { EyeSample } from '~/domain/eyeSample';
import type { Camera, EyeListener } from '~/services/types';

import { createStandInPermission } from './permission';

/** A camera with no picture, whose samples come from the caller. */
export function createScriptedCamera() {
  let listener: EyeListener | null = null;

  const eyes: Camera['eyes'] = {
    start(next) {
      listener = next;
      return () => {
        listener = null;
      };
    },
  };
  const Preview: Camera['Preview'] = () => null;

  return {
    permission: createStandInPermission('granted'),
    eyes,
    Preview,
    isRunning: () => listener !== null,
    emit: (sample: EyeSample) => listener?.onSample(sample),
    fail: () => listener?.onFatal(),
  };
}
