import type { Banner, DriveView, EyeState } from '~/domain/drive/view';
import type { IconName } from '~/theme/icons';

import type { Badge, Message } from './message';

export const ALARM_MESSAGE: Message = {
  tone: 'error',
  icon: 'warning',
  title: 'Wake up',
  detail: 'Pull over as soon as it is safe.',
};

export const STATUS_BADGES: Record<DriveView['status'], Badge> = {
  starting: { tone: 'neutral', label: 'Starting…' },
  watching: { tone: 'good', label: 'Watching' },
  not_watching: { tone: 'warning', label: 'Not watching' },
};

export const EYE_WORDS: Record<EyeState, string> = {
  open: 'Open',
  closed: 'Closed',
  unseen: 'Not seen',
};

/** A camera that stops leaves its last frame on screen, which would pass for watching. */
export function pictureIsFrozen(view: DriveView | null): boolean {
  return view?.banner === 'camera_paused' || view?.banner === 'stopped';
}

function warning(icon: IconName, title: string, detail: string): Message {
  return { tone: 'warning', icon, title, detail };
}

export const BANNERS: Record<Banner, Message> = {
  no_face: warning(
    'scan-outline',
    'Face not found',
    'Point the phone at your face.',
  ),
  out_of_frame: warning(
    'scan-outline',
    'Face at the edge',
    'Turn the phone until your face is in the middle.',
  ),
  too_small: warning(
    'expand-outline',
    'Too far away',
    'Move the phone closer to your face.',
  ),
  turned_away: warning(
    'eye-off-outline',
    "Can't see your eyes",
    'Mount the phone more directly in front of you.',
  ),
  eyes_hidden: warning(
    'eye-off-outline',
    "Can't see your eyes",
    'Take off sunglasses or anything over your eyes.',
  ),
  too_dark: warning(
    'bulb-outline',
    'Too dark',
    'Turn up the screen or switch on a cabin light.',
  ),
  camera_paused: warning(
    'videocam-off-outline',
    'Camera paused',
    'Keep Nightjar open and on screen.',
  ),
  slump: warning(
    'arrow-up-circle-outline',
    'Head up',
    'Your eyes closed, then left the view. Look up or tap the screen.',
  ),
  break: warning(
    'cafe-outline',
    'Your blinks are slowing.',
    'Take a break soon.',
  ),
  stopped: warning(
    'videocam-off-outline',
    'Not watching',
    'The camera stopped. Nightjar resumes when it is back.',
  ),
};
