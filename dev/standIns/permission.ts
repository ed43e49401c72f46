import { createStore } from 'zustand/vanilla';

import type { Permission } from '~/services/types';

/** `unasked` turns into `granted` when the app asks, as if the user said yes. */
export type PermissionStatus = 'unasked' | 'granted' | 'denied';

export function createStandInPermission(status: PermissionStatus = 'unasked') {
  const controls = createStore(() => ({ status }));
  const permission: Permission = {
    isGranted: async () => controls.getState().status === 'granted',
    request() {
      if (controls.getState().status === 'unasked')
        controls.setState({ status: 'granted' });
      return permission.isGranted();
    },
  };
  return { ...permission, controls };
}
