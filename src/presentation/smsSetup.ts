import { smsText } from '~/domain/escalation/message';
import type { SmsReadiness, SmsSender } from '~/services/types';

import { WARNING, type Badge, type Message } from './message';
import { countOf, dotted } from './quantities';

export type SmsSetup = {
  enabled: boolean;
  contactCount: number;
  readiness: SmsReadiness | null;
};

/** Something that would stop a text. */
type Obstacle = Message & { needsPermission?: true };

const OBSTACLES: Record<
  Exclude<SmsReadiness, 'ready'> | 'no_contacts',
  Obstacle
> = {
  no_contacts: {
    ...WARNING,
    title: 'No one to text',
    detail: 'Add an emergency contact below.',
  },
  denied: {
    ...WARNING,
    title: 'SMS permission is off',
    detail: 'No text can go out until you allow SMS for Nightjar.',
    needsPermission: true,
  },
  no_sim: {
    ...WARNING,
    title: "This phone can't send texts",
    detail: 'Insert a SIM, or switch yours on.',
  },
  no_default_sim: {
    ...WARNING,
    title: 'No SIM is chosen for texts',
    detail: "Pick a default for SMS in the phone's SIM settings.",
  },
};

export const LOCATION_REFUSED: Message = {
  ...WARNING,
  title: 'Location permission is off',
  detail: 'The text will go without a location link.',
};

export const DELIVERY_NOTES: Record<SmsSender['delivery'], string> = {
  unattended:
    "Nightjar sends this by itself, from your number. Your carrier's rates apply.",
  composer:
    'iPhone needs a tap on Send. The message opens after you dismiss the alert, and nothing is sent if you do not respond.',
};

export function smsObstacles({
  enabled,
  contactCount,
  readiness,
}: SmsSetup): Obstacle[] {
  if (!enabled) return [];
  return [
    ...(readiness && readiness !== 'ready' ? [OBSTACLES[readiness]] : []),
    ...(contactCount === 0 ? [OBSTACLES.no_contacts] : []),
  ];
}

export function smsSetupBadge(setup: SmsSetup): Badge {
  if (!setup.enabled) return { tone: 'neutral', label: 'SMS off' };
  return smsObstacles(setup).length > 0
    ? { tone: 'warning', label: "Can't send" }
    : { tone: 'good', label: 'SMS on' };
}

/** Home's line under "Emergency contacts". */
export function contactsDigest(setup: SmsSetup): string {
  const [obstacle] = smsObstacles(setup);
  return dotted(
    countOf(setup.contactCount, 'contact'),
    obstacle === OBSTACLES.no_contacts ? 'Add one' : obstacle?.title,
  );
}

/** The real text, cut off where the coordinates will go. */
export function messagePreview(withLocation: boolean): string {
  return withLocation
    ? smsText({ lat: 0, lng: 0 }).replace(/[\d.,]+$/, '…')
    : smsText(null);
}
