import { G, Line, Rect } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { Chart } from '~/components/charts/Chart';
import { ChartLabel } from '~/components/charts/ChartLabel';
import { Card, Spread, Text } from '~/components/kit';
import { useTrips } from '~/hooks/stores';
import { alertsChart } from '~/presentation/history';
import type { Calendar } from '~/presentation/times';
import { RECENT_TRIP_COUNT } from '~/state/trips';
import { usePalette } from '~/theme/useTheme';

const HEIGHT = 138;
const PLOT_TOP = 8;
const BASELINE = 114;
const DIGIT_WIDTH = 8;
const MAX_BAR_WIDTH = 24;
const ZERO_HEIGHT = 4;
/** One alert stays taller than none beside a trip of hundreds. */
const MIN_ALERT_HEIGHT = 8;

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

  const { bars, top, dates, description } = alertsChart(trips, calendar);
  const heightOf = (alerts: number) => (alerts / top) * (BASELINE - PLOT_TOP);

  function draw(width: number) {
    const left = (String(top).length + 1) * DIGIT_WIDTH;
    const slot = (width - left) / bars.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.66);
    return (
      <>
        {[0, top / 2, top].map((tick) => {
          const y = BASELINE - heightOf(tick);
          return (
            <G key={tick}>
              <Line x1={left} x2={width} y1={y} y2={y} stroke={palette.line} />
              <ChartLabel x={left - DIGIT_WIDTH} y={y + 4} anchor="end">
                {String(tick)}
              </ChartLabel>
            </G>
          );
        })}
        {bars.map(({ id, alerts, clear }, index) => {
          const height =
            alerts > 0
              ? Math.max(MIN_ALERT_HEIGHT, heightOf(alerts))
              : ZERO_HEIGHT;
          const quietFill = clear ? palette.goodMark : palette.outline;
          return (
            <Rect
              key={id}
              x={left + slot * index + (slot - barWidth) / 2}
              y={BASELINE - height}
              width={barWidth}
              height={height}
              rx={ZERO_HEIGHT / 2}
              fill={alerts > 0 ? palette.errorMark : quietFill}
            />
          );
        })}
        {dates.length === 1 ? (
          <ChartLabel x={(left + width) / 2} y={HEIGHT - 4}>
            {dates[0]}
          </ChartLabel>
        ) : (
          <>
            <ChartLabel x={left} y={HEIGHT - 4} anchor="start">
              {dates[0]}
            </ChartLabel>
            <ChartLabel x={width} y={HEIGHT - 4} anchor="end">
              {dates[1]}
            </ChartLabel>
          </>
        )}
      </>
    );
  }

  return (
    <Card>
      <Spread>
        <Text variant="bodyStrong">Alerts per trip</Text>
        <Text variant="caption" color="detail">
          Last {bars.length === 1 ? 'drive' : bars.length}
        </Text>
      </Spread>
      <Chart description={description} height={HEIGHT} draw={draw} />
    </Card>
  );
}
