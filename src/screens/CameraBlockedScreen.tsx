import { useEffect } from 'react';

import { Button, EmptyState } from '~/components/kit';
import { BackLink, Screen } from '~/components/screen';
import { useAccess } from '~/hooks/stores';
import { useSystemSettingsAction } from '~/hooks/useSystemSettingsAction';
import type { RootScreenProps } from '~/navigation/types';

export function CameraBlockedScreen({
  navigation,
}: RootScreenProps<'CameraBlocked'>) {
  const openSystemSettings = useSystemSettingsAction();
  const granted = useAccess((state) => state.cameraGranted);

  useEffect(() => {
    if (granted) navigation.popTo('Home');
  }, [granted, navigation]);

  return (
    <Screen
      header={<BackLink to="Home" />}
      footer={<Button {...openSystemSettings} />}
    >
      <EmptyState
        tone="warning"
        icon="videocam-off-outline"
        title="The camera is blocked"
        detail="Nightjar can't watch your eyes without it, so a drive can't start. Allow the camera in system settings, then come back."
      />
    </Screen>
  );
}
