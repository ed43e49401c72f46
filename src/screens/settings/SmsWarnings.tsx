import { Callout } from '~/components/kit';
import { useAccess, useSettings } from '~/hooks/stores';
import { useSmsSetup } from '~/hooks/useSmsSetup';
import { useSystemSettingsAction } from '~/hooks/useSystemSettingsAction';
import { LOCATION_REFUSED, smsObstacles } from '~/presentation/smsSetup';

export function SmsWarnings() {
  const openSystemSettings = useSystemSettingsAction();
  const obstacles = smsObstacles(useSmsSetup());
  const wantsLocation = useSettings(({ settings }) => settings.includeLocation);
  const locationRefused = useAccess((state) => state.locationGranted === false);

  return (
    <>
      {obstacles.map((obstacle) => (
        <Callout
          key={obstacle.title}
          announced
          message={obstacle}
          action={obstacle.needsPermission ? openSystemSettings : undefined}
        />
      ))}
      {wantsLocation && locationRefused && (
        <Callout
          announced
          message={LOCATION_REFUSED}
          action={openSystemSettings}
        />
      )}
    </>
  );
}
