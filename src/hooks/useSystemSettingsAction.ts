import type { CalloutAction } from '~/components/kit';

import { useRuntime } from './useRuntime';

/** The way to mend any refused permission. */
export function useSystemSettingsAction(): CalloutAction {
  const { device } = useRuntime().services;
  return {
    title: 'Open system settings',
    onPress: () => void device.openSystemSettings(),
  };
}
