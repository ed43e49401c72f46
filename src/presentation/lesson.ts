import { AUTO, MINUTE_MS } from '~/domain/constants';
import type { Lesson, Trip } from '~/domain/models';

import { blinkLabel, secondsLabel } from './quantities';

export const MIN_TRIP_LABEL = `${AUTO.minTripMs / MINUTE_MS} minutes`;

function wordsFor(lesson: Lesson): [title: string, detail: string] {
  switch (lesson.outcome) {
    case 'learned':
      return [
        'Counted for Auto',
        `9 in 10 blinks were under ${blinkLabel(lesson.blinkP90Sec)}.`,
      ];
    case 'few_blinks':
      return ['Counted for Auto', 'Too few blinks were seen to learn from.'];
    case 'tired':
      return [
        'Counted for Auto',
        'You seemed tired, so your blinks were not learned from.',
      ];
    case 'too_short':
      return ['Too short for Auto', `A drive counts from ${MIN_TRIP_LABEL}.`];
    case 'interrupted':
      return [
        'Not counted for Auto',
        'Only a drive that you end yourself counts.',
      ];
  }
}

/** What a trip did for Auto. */
export function lessonLine({ lesson, offsetChangeSec }: Trip): {
  title: string;
  detail: string;
} {
  const [title, detail] = wordsFor(lesson ?? { outcome: 'interrupted' });
  if (offsetChangeSec === 0) return { title, detail };

  const effect =
    offsetChangeSec > 0
      ? 'Quick dismissals relaxed'
      : 'Slow dismissals tightened';
  return {
    title,
    detail: `${detail} ${effect} Auto by ${secondsLabel(Math.abs(offsetChangeSec))}.`,
  };
}
