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

/** The chart runs from morning to morning, which keeps the night in one piece. */
function shareOfDay(hour: number): number {
  return ((hour - EDGE_HOURS[0] + DAY_HOURS) % DAY_HOURS) / DAY_HOURS;
}

/** Auto's threshold through the day. Times are shares of the chart's width. */
export function dayCurve(
  settings: Settings,
  baseline: AutoBaseline,
  calendar: Calendar,
) {
  const steps = EDGE_HOURS.map((hour, index) => {
    const { band, sec } = explainAuto(settings, baseline, bandOfHour(hour));
    return {
      band,
      sec,
      label: secondsLabel(sec),
      hour: hourLabel(hour, calendar),
      from: shareOfDay(hour),
      to: index + 1 < EDGE_HOURS.length ? shareOfDay(EDGE_HOURS[index + 1]) : 1,
    };
  });
  const bands = steps.map(
    ({ band, label }) => `${label} from ${bandHours(band, calendar)}`,
  );
  const { now } = calendar;

  return {
    steps,
    now: shareOfDay(now.getHours() + now.getMinutes() / 60),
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
