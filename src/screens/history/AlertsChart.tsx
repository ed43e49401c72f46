import { View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { Chart } from '~/components/charts/Chart';
import { ChartLabel } from '~/components/charts/ChartLabel';
import { Card, Text } from '~/components/kit';
import { useTrips } from '~/hooks/stores';
import { alertsChart } from '~/presentation/history';
import type { Calendar } from '~/presentation/times';
import { RECENT_TRIP_COUNT } from '~/state/trips';
import { usePalette } from '~/theme/useTheme';

const PLOT_TOP = 8;
const PLOT_HEIGHT = 96;
const DATES_HEIGHT = 24;
const DIGIT_WIDTH = 8;
const MAX_BAR_WIDTH = 28;
const ZERO_HEIGHT = 4;
/** One alert stays taller than none beside a trip of hundreds. */
const MIN_ALERT_HEIGHT = 8;
/** A date is centred under its bar only where the bar has this much room. */
const DATE_WIDTH = 76;

export function AlertsChart({ calendar }: { calendar: Calendar }) {
  const palette = usePalette();
  const trips = useTrips(
    useShallow(({ ids, read }) =>
      ids
        .slice(0, RECENT_TRIP_COUNT)
        .flatMap((id) => read(id)?.trip ?? [])
        .reverse(),
    ),
  );
  if (trips.length === 0) return null;

  const { bars, ticks, dates, summary, description } = alertsChart(
    trips,
    calendar,
  );
  const top = Math.max(...ticks);
  const heightOf = (alerts: number) => alerts && (alerts / top) * PLOT_HEIGHT;
  const baseline = PLOT_TOP + heightOf(top);
  const height = baseline + DATES_HEIGHT;

  function draw(width: number) {
    const left = (String(top).length + 1) * DIGIT_WIDTH;
    const slot = (width - left) / bars.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.66);
    const dateSlot = dates.length === 1 ? width - left : slot;
    const datePlaces =
      dateSlot >= DATE_WIDTH
        ? [{ x: left + dateSlot / 2 }, { x: width - dateSlot / 2 }]
        : ([
            { x: left, anchor: 'start' },
            { x: width, anchor: 'end' },
          ] as const);
    return (
      <>
        {ticks.map((tick) => {
          const y = baseline - heightOf(tick);
          return (
            <G key={tick}>
              <Line x1={left} x2={width} y1={y} y2={y} stroke={palette.line} />
              <ChartLabel x={left - DIGIT_WIDTH} y={y + 4} anchor="end">
                {String(tick)}
              </ChartLabel>
            </G>
          );
        })}
        {bars.map(({ id, alerts, color }, index) => {
          const barHeight =
            alerts > 0
              ? Math.max(MIN_ALERT_HEIGHT, heightOf(alerts))
              : ZERO_HEIGHT;
          return (
            <Rect
              key={id}
              x={left + slot * index + (slot - barWidth) / 2}
              y={baseline - barHeight}
              width={barWidth}
              height={barHeight}
              rx={ZERO_HEIGHT / 2}
              fill={palette[color]}
            />
          );
        })}
        {dates.map((date, index) => (
          <ChartLabel key={date} y={height - 4} {...datePlaces[index]}>
            {date}
          </ChartLabel>
        ))}
      </>
    );
  }

  return (
    <Card>
      <View aria-hidden>
        <Text variant="bodyStrong">Alerts per trip</Text>
        <Text variant="caption" color="detail">
          {summary}
        </Text>
      </View>
      <Chart description={description} height={height} draw={draw} />
    </Card>
  );
}
