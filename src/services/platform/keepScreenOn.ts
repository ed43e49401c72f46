import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Cancel } from '~/services/types';

import { warnThat } from './warn';

const TAG = 'drive';
const holds = new Set<symbol>();

const letSleep = () =>
  deactivateKeepAwake(TAG).catch(warnThat('The screen may stay on.'));

export function keepScreenOn(): Cancel {
  const hold = Symbol();
  holds.add(hold);
  // When Android destroys the activity mid-drive the tag outlives it, and while
  // any tag is held the library does nothing for a new activity's window.
  letSleep();
  activateKeepAwakeAsync(TAG).catch(warnThat('The screen may go to sleep.'));

  return () => {
    holds.delete(hold);
    if (holds.size === 0) letSleep();
  };
}
