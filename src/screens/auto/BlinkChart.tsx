import { Circle, Line } from 'react-native-svg';

import { Chart } from '~/components/charts/Chart';
import { Card, Spread, Text } from '~/components/kit';
import { LEARNING } from '~/domain/constants';
import type { AutoBaseline } from '~/domain/models';
import { blinkChart } from '~/presentation/autoCharts';
import { HOW_BLINKS_ARE_LEARNED } from '~/presentation/autoReasons';
import { usePalette } from '~/theme/useTheme';

const MIDDLE = 28;
const DOT = 5;

export function BlinkChart({ baseline }: { baseline: AutoBaseline }) {
  const palette = usePalette();
  const { points, typical, description } = blinkChart(baseline);
  const measured = points.length > 0;

  const draw = (width: number) => (
    <>
      <Line
        x1={0}
        x2={width}
        y1={MIDDLE}
        y2={MIDDLE}
        stroke={palette.outline}
        strokeDasharray="3 4"
      />
      {points.map((point, index) => (
        <Circle
          key={index}
          cx={((index + 0.5) / LEARNING.rememberedTrips) * width}
          cy={MIDDLE - point * (MIDDLE - DOT)}
          r={DOT}
          fill={palette.auto}
        />
      ))}
    </>
  );

  return (
    <Card>
      <Spread>
        <Text variant="captionStrong">Blink length, drive by drive</Text>
        {measured && (
          <Text variant="captionStrong" color="auto">
            {typical}
          </Text>
        )}
      </Spread>
      {measured && (
        <Chart description={description} height={2 * MIDDLE} draw={draw} />
      )}
      <Text variant="caption" color="detail">
        {!measured && 'Nothing measured yet. '}
        {HOW_BLINKS_ARE_LEARNED}
      </Text>
    </Card>
  );
}
