import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

/** What the wording of a date or time depends on. */
export type Calendar = { now: Date; uses24HourClock: boolean };

type Time = Date | string;

export function timeLabel(time: Time, { uses24HourClock }: Calendar): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function hourLabel(hour: number, { uses24HourClock }: Calendar): string {
  return format(new Date(2001, 0, 1, hour), uses24HourClock ? 'HH:mm' : 'h a');
}

export function dateLabel(time: Time, { now }: Calendar): string {
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, y');
}

export function weekdayAndDate(time: Time, calendar: Calendar): string {
  return `${format(time, 'EEE')}, ${dateLabel(time, calendar)}`;
}

export function monthLabel(time: Time, { now }: Calendar): string {
  return format(time, isSameYear(time, now) ? 'MMMM' : 'MMMM y');
}

/** "Wed 6, 10:41 PM", for a row under its month's heading. */
export function momentInMonth(time: Time, calendar: Calendar): string {
  return `${format(time, 'EEE d')}, ${timeLabel(time, calendar)}`;
}

/** "Yesterday, 10:41 PM", for a row that stands alone. */
export function recentMoment(time: Time, calendar: Calendar): string {
  const daysAgo = differenceInCalendarDays(calendar.now, time);
  const day = ['Today', 'Yesterday'][daysAgo] ?? dateLabel(time, calendar);
  return `${day}, ${timeLabel(time, calendar)}`;
}
