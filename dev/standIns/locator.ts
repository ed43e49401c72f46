import { createStore } from 'zustand/vanilla';

import { toMs } from '~/domain/numbers';
import type { Clock, Locator } from '~/services/types';

import { createStandInPermission } from './permission';

export function createStandInLocator(clock: Clock) {
  const permission = createStandInPermission();
  const controls = createStore(() => ({
    lat: 39.52963,
    lng: -119.8138,
    afterSec: 1,
  }));

  const locate: Locator['locate'] = async () => {
    if (!(await permission.isGranted())) return null;
    const { lat, lng, afterSec } = controls.getState();
    return new Promise((resolve) =>
      clock.after(toMs(afterSec), () => resolve({ lat, lng })),
    );
  };
  return { controls, permission, locate };
}
