import type { Notice } from '~/state/notices';

import type { Message } from './message';

export const NOTICES: Record<Notice, Message> = {
  write_failed: {
    tone: 'error',
    icon: 'alert-circle',
    title: "Couldn't save",
    detail: 'Nightjar keeps trying. Free up some space.',
  },
  wipe_failed: {
    tone: 'error',
    icon: 'alert-circle',
    title: "Couldn't delete your data",
    detail: 'It is still on this phone. Try again.',
  },
  sound_failed: {
    tone: 'error',
    icon: 'volume-mute',
    title: "Couldn't play the sound",
    detail: 'Alerts still flash and vibrate.',
  },
  record_damaged: {
    tone: 'warning',
    icon: 'document-outline',
    title: "A saved record couldn't be read",
    detail: 'It was set aside. Everything else is kept.',
  },
  record_newer: {
    tone: 'warning',
    icon: 'document-outline',
    title: 'A saved record is from a newer Nightjar',
    detail: 'It was set aside. Everything else is kept.',
  },
};
