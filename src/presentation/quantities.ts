import { toTenths } from '~/domain/numbers';

const twoDigits = (value: number) => String(value).padStart(2, '0');

function split(sec: number) {
  const whole = Math.max(0, Math.floor(sec));
  return {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}

const grouped = (count: number) => count.toLocaleString('en-US');

export function countOf(count: number, noun: string): string {
  return `${count === 0 ? 'No' : grouped(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function tenths(value: number): string {
  return toTenths(value).toFixed(1);
}

export function secondsLabel(sec: number): string {
  return `${tenths(sec)} s`;
}

export function signedSecondsLabel(sec: number): string {
  const sign = sec < 0 ? '−' : '+';
  return `${sec === 0 ? '' : sign}${secondsLabel(Math.abs(sec))}`;
}

export function blinkLabel(sec: number): string {
  return `${sec.toFixed(2)} s`;
}

/** Rounds down, so that 100% means all of it. */
export function percentLabel(share: number): string {
  return `${Math.floor(Number((share * 100).toFixed(6)))}%`;
}

export function durationLabel(sec: number): string {
  const { hours, minutes, seconds } = split(sec);
  if (hours > 0) return `${grouped(hours)} h ${twoDigits(minutes)} min`;
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}

export function elapsedLabel(sec: number): string {
  const { hours, minutes, seconds } = split(sec);
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(seconds)}`;
}

/** Joins the parts that apply with a middle dot. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Stops a line from breaking between a number and its unit. */
export function keepUnits(text: string): string {
  return text
    .replace(/(\d) (s|min|h|AM|PM)\b/g, '$1\u00A0$2')
    .replaceAll('× ', '×\u00A0');
}
