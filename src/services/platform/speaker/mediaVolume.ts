import { VolumeManager } from 'react-native-volume-manager';

import { warnThat } from '../warn';

/** Android rounds down to a step, so 7/15 as a float could come back as 6/15. */
const ROUNDING_MARGIN = 1.001;

/** Sounds play at the phone's media volume, where zero is silence. */
export function createMediaVolume() {
  let driversLevel: number | null = null;
  // In turn, or a second alarm could take the first one's level for the driver's.
  let queue = Promise.resolve();

  function enqueue(change: () => Promise<void>) {
    queue = queue.then(change).catch(warnThat('The volume could not be set.'));
  }

  return {
    raiseTo: (floor: number) =>
      enqueue(async () => {
        const { volume } = await VolumeManager.getVolume();
        if (volume >= floor) return;
        driversLevel ??= volume;
        await VolumeManager.setVolume(floor);
      }),
    restore: () =>
      enqueue(async () => {
        if (driversLevel === null) return;
        const level = driversLevel * ROUNDING_MARGIN;
        driversLevel = null;
        await VolumeManager.setVolume(level);
      }),
  };
}
