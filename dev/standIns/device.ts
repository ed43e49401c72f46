import { createStore } from 'zustand/vanilla';

import type { Device } from '~/services/types';

import { version } from '../../package.json';

export function createStandInDevice() {
  const foregroundListeners = new Set<(inForeground: boolean) => void>();
  const controls = createStore(() => ({
    region: 'US',
    uses24HourClock: false,
    screenKeptOn: false,
    systemSettingsVisits: 0,
  }));

  const device: Device = {
    appVersion: version,
    region: () => controls.getState().region,
    uses24HourClock: () => controls.getState().uses24HourClock,
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    async openSystemSettings() {
      controls.setState((state) => ({
        systemSettingsVisits: state.systemSettingsVisits + 1,
      }));
    },
    keepScreenOn() {
      controls.setState({ screenKeptOn: true });
      return () => controls.setState({ screenKeptOn: false });
    },
    onForegroundChange(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
  };

  function setForeground(inForeground: boolean) {
    foregroundListeners.forEach((listener) => listener(inForeground));
  }
  return { ...device, controls, setForeground };
}
