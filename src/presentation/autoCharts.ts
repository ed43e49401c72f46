import { explainAuto } from '~/domain/algorithm/threshold';
import { bandOfHour } from '~/domain/algorithm/timeBand';
import { TIME_BANDS } from '~/domain/constants';
import type { AutoBaseline, Settings } from '~/domain/models';

import { bandHours } from './autoReasons';
import { blinkLabel, secondsLabel } from './quantities';
import { hourLabel, type Calendar } from './times';

const DAY_HOURS = 24;
const EDGE_HOURS = Object.values(TIME_BANDS).map(({ fromHour }) => fromHour);

/** Smaller differences between drives are noise, and should look flat. */
const MIN_BLINK_SPREAD_SEC = 0.05;

/** Auto's threshold from midnight to midnight. Times are shares of the day. */
export function dayCurve(
  settings: Settings,
  baseline: AutoBaseline,
  calendar: Calendar,
) {
  const steps = [0, ...EDGE_HOURS].map((hour, index) => {
    const { band, sec } = explainAuto(settings, baseline, bandOfHour(hour));
    return {
      band,
      sec,
      label: secondsLabel(sec),
      hour: hourLabel(hour, calendar),
      from: hour / DAY_HOURS,
      to: (EDGE_HOURS[index] ?? DAY_HOURS) / DAY_HOURS,
    };
  });
  const bands = steps
    .slice(1)
    .map(({ band, label }) => `${label} from ${bandHours(band, calendar)}`);
  const { now } = calendar;

  return {
    steps,
    now: (now.getHours() + now.getMinutes() / 60) / DAY_HOURS,
    description: `Through the day: ${bands.join(', ')}.`,
  };
}

export type DayCurve = ReturnType<typeof dayCurve>;

/** Each drive's distance from the value in use, from −1 to 1. */
export function blinkChart({ recentP90Secs, blinkP90Sec }: AutoBaseline) {
  const gaps = recentP90Secs.map((sec) => sec - blinkP90Sec);
  const spread = Math.max(MIN_BLINK_SPREAD_SEC, ...gaps.map(Math.abs));
  const typical = `Typical ${blinkLabel(blinkP90Sec)}`;
  return {
    points: gaps.map((gap) => gap / spread),
    typical,
    description: `Blink length, oldest drive first: ${recentP90Secs.map(blinkLabel).join(', ')}. ${typical}.`,
  };
}
