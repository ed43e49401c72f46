import { createStore } from 'zustand/vanilla';

import type { Level, Settings } from '~/domain/models';
import { DEFAULT_SETTINGS, withThreshold } from '~/domain/settings';
import { SETTINGS_KEY } from '~/services/storage/records';
import type { RecordStore } from '~/services/storage/recordStore';

export type SettingsState = {
  settings: Settings;
  update(change: Partial<Settings>): void;
  /** Rounds to the slider's step and stops at the limits. */
  setThreshold(level: Level, sec: number): void;
};

export function createSettingsStore(records: RecordStore) {
  return createStore<SettingsState>((set, get) => ({
    settings: records.read(SETTINGS_KEY) ?? DEFAULT_SETTINGS,
    update(change) {
      const settings = { ...get().settings, ...change };
      records.write(SETTINGS_KEY, settings);
      set({ settings });
    },
    setThreshold: (level, sec) =>
      get().update(withThreshold(get().settings, level, sec)),
  }));
}
