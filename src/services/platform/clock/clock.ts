import type { Clock } from '~/services/types';

import { onForegroundChange } from '../foreground';
import { createLocalTime } from './localTime';

const wallLeadMs = () => Date.now() - performance.now();

export function createClock(): Clock {
  // performance.now() stands still while the phone sleeps, so a night in a
  // pocket would pass for a short pause. Only the wall clock saw that time.
  let asleepMs = 0;
  let leadOnLeavingMs = wallLeadMs();
  onForegroundChange((inForeground) => {
    if (inForeground) asleepMs += Math.max(0, wallLeadMs() - leadOnLeavingMs);
    else leadOnLeavingMs = wallLeadMs();
  });

  return {
    now: createLocalTime(),
    monotonicMs: () => performance.now() + asleepMs,
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  };
}
