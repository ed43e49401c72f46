import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

/** What happened, and what it means or what to do next. */
export type Message = {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
};

export const WARNING = { tone: 'warning', icon: 'warning' } as const;

export type Badge = { tone: Tone; label: string; icon?: IconName };

export function spoken({ title, detail }: Message): string {
  return detail ? `${title.replace(/\.$/, '')}. ${detail}` : title;
}
