import { Circle, G, Path } from 'react-native-svg';

import { Chart } from '~/components/charts/Chart';
import { ChartLabel } from '~/components/charts/ChartLabel';
import { clamp } from '~/domain/numbers';
import type { DayCurve } from '~/presentation/autoCharts';
import { usePalette } from '~/theme/useTheme';

const HEIGHT = 116;
const PLOT_TOP = 24;
const BASELINE = 94;
const DOT = 6;

export function DayCurveChart({ steps, now, description }: DayCurve) {
  const palette = usePalette();
  const highest = Math.max(...steps.map(({ sec }) => sec));
  const yOf = (sec: number) =>
    BASELINE - (sec / highest) * (BASELINE - PLOT_TOP);

  function draw(width: number) {
    const line = `M0 ${yOf(steps[0].sec)}${steps.map(({ sec, to }) => `V${yOf(sec)}H${to * width}`).join('')}`;
    return (
      <>
        <Path d={`${line}V${BASELINE}H0Z`} fill={palette.autoFill} />
        <Path
          d={line}
          fill="none"
          stroke={palette.auto}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {steps.map(({ from, to, sec, label, hour }) => (
          <G key={from}>
            <ChartLabel strong x={((from + to) / 2) * width} y={yOf(sec) - 11}>
              {label}
            </ChartLabel>
            <ChartLabel
              x={from * width}
              y={HEIGHT - 4}
              anchor={from > 0 ? 'middle' : 'start'}
            >
              {hour}
            </ChartLabel>
            {now >= from && now < to && (
              <Circle
                cx={clamp(now * width, DOT, width - DOT)}
                cy={yOf(sec)}
                r={DOT}
                fill={palette.primary}
                stroke={palette.card}
                strokeWidth={2}
              />
            )}
          </G>
        ))}
        <ChartLabel x={width} y={HEIGHT - 4} anchor="end">
          {steps[0].hour}
        </ChartLabel>
      </>
    );
  }

  return <Chart description={description} height={HEIGHT} draw={draw} />;
}
