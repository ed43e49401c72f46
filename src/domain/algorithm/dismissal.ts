import { AUTO } from '../constants';
import { clamp, toTenths } from '../numbers';

export function isSlowDismissal(delaySec: number): boolean {
  return delaySec > AUTO.slowDismissalSec;
}

export function offsetAfterDismissal(
  offsetSec: number,
  delaySec: number,
): number {
  let shifted = offsetSec;
  if (delaySec < AUTO.quickDismissalSec) shifted += AUTO.offsetStepSec;
  if (isSlowDismissal(delaySec)) shifted -= AUTO.offsetStepSec;
  return clamp(toTenths(shifted), -AUTO.maxOffsetSec, AUTO.maxOffsetSec);
}
