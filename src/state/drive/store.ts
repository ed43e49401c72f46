import { createStore } from 'zustand/vanilla';

import type { DriveEvent } from '~/domain/drive/types';

import { runDrive, type DriveContext } from './controller';
import type { DriveState } from './types';

export function createDriveStore(context: DriveContext) {
  const { access, trips } = context.stores;
  let dispatch: ((event: DriveEvent) => void) | null = null;
  let cameraAnswer: Promise<boolean> | null = null;

  return createStore<DriveState>((setState, getState) => ({
    view: null,
    sms: null,
    finishedTripId: null,
    async start() {
      cameraAnswer ??= access.getState().requestCamera();
      const granted = await cameraAnswer;
      cameraAnswer = null;
      if (getState().view) return 'started';
      if (!granted) return 'blocked';

      trips.getState().acknowledgeKilledTrip();
      setState({ finishedTripId: null });
      dispatch = runDrive(context, { getState, setState });
      return 'started';
    },
    dismissAlarm: () => dispatch?.({ type: 'dismiss' }),
    tap: () => dispatch?.({ type: 'tap' }),
    end: () => dispatch?.({ type: 'end' }),
    abort: () => dispatch?.({ type: 'fatal' }),
  }));
}
