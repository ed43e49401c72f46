import { createStore } from 'zustand/vanilla';

import type { RecordFault } from '~/services/storage/records';

export type Notice =
  RecordFault | 'write_failed' | 'wipe_failed' | 'sound_failed';

export type NoticesState = {
  /** Oldest first, each at most once. */
  notices: Notice[];
  show(notice: Notice): void;
  dismiss(notice: Notice): void;
};

export function createNoticesStore() {
  return createStore<NoticesState>((set, get) => ({
    notices: [],
    show(notice) {
      if (!get().notices.includes(notice))
        set({ notices: [...get().notices, notice] });
    },
    dismiss: (notice) =>
      set({ notices: get().notices.filter((shown) => shown !== notice) }),
  }));
}
