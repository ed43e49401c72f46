import { VisionCamera } from 'react-native-vision-camera';
import { create } from 'zustand';

import type { Camera, Clock } from '~/services/types';

import { createFrameWorklet } from './frameWorklet';
import { FrontCamera, type FrontCameraProps } from './FrontCamera';
import { loadReaders, type Readers } from './readers';
import { createRelay } from './relay';

export function createCamera(clock: Clock): Camera {
  const useWorklet = create<FrontCameraProps>(() => ({}));
  let readers: Readers | undefined;

  return {
    permission: {
      // After one refusal Android still says `not-determined`.
      isGranted: async () =>
        VisionCamera.cameraPermissionStatus === 'authorized',
      request: () => VisionCamera.requestCameraPermission(),
    },
    eyes: {
      start(listener) {
        const relay = createRelay(listener, clock);
        let cancelled = false;

        async function watch() {
          readers ??= await loadReaders();
          if (cancelled) return;
          useWorklet.setState({ onFrame: createFrameWorklet(readers, relay) });
        }
        watch().catch(relay.fail);

        return () => {
          if (cancelled) return;
          cancelled = true;
          relay.close();
          useWorklet.setState({ onFrame: undefined });
        };
      },
    },
    Preview: function Preview() {
      return <FrontCamera onFrame={useWorklet().onFrame} />;
    },
  };
}
