import { WARNING, type Message } from './message';

export type PickProblem = 'denied' | 'no_number' | 'failed';

export const PICK_PROBLEMS: Record<PickProblem, Message> = {
  denied: {
    ...WARNING,
    title: 'Contacts permission is off',
    detail: 'Allow it, or type the name and number below.',
  },
  no_number: {
    ...WARNING,
    title: 'That contact has no phone number',
    detail: 'Choose someone else, or type the number below.',
  },
  failed: {
    ...WARNING,
    title: "Couldn't open your contacts",
    detail: 'Try again, or type the name and number below.',
  },
};
