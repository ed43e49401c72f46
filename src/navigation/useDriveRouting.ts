import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '~/hooks/useRuntime';
import type { LiveDrive } from '~/state/drive/types';

import type { RootRoutes } from './types';

function routesFor({ view, finishedTripId: tripId }: LiveDrive): {
  name: keyof RootRoutes;
  params?: RootRoutes['TripSummary'];
}[] {
  // Alone in the stack, Drive has nothing to be swiped back to.
  if (view) return [{ name: 'Drive' }];
  return tripId
    ? [
        { name: 'Home' },
        { name: 'TripSummary', params: { tripId, from: 'Drive' } },
      ]
    : [{ name: 'Home' }];
}

/** Shows Drive for exactly as long as a drive lasts, however it begins or ends. */
export function useDriveRouting() {
  const { drive } = useRuntime();
  const container = useNavigationContainerRef<RootRoutes>();

  useEffect(
    () =>
      drive.subscribe((now, before) => {
        if (Boolean(now.view) === Boolean(before.view)) return;
        const routes = routesFor(now);
        container.resetRoot({ routes, index: routes.length - 1 });
      }),
    [container, drive],
  );
  return container;
}
