import type { Services } from '~/services/types';

import { createSignalPlayer } from './drive/signals';
import { createDriveStore } from './drive/store';
import { openStores } from './stores';

/** Launches the app below its screens. Call it once for the life of the process. */
export function createRuntime(services: Services) {
  const stores = openStores(services);
  const playSignal = createSignalPlayer(services, () =>
    stores.notices.getState().show('sound_failed'),
  );
  const drive = createDriveStore({ services, stores, playSignal });

  // Permissions change in the system's settings, behind the app's back.
  const { refresh } = stores.access.getState();
  void refresh();
  services.device.onForegroundChange((inForeground) => {
    if (inForeground) void refresh();
  });

  return { ...stores, drive, services };
}

export type Runtime = ReturnType<typeof createRuntime>;
