import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { Chart } from '~/components/charts/Chart';
import { ChartLabel } from '~/components/charts/ChartLabel';
import { countOf } from '~/presentation/quantities';
import type { TimelineEntry } from '~/presentation/timeline';
import { spacing } from '~/theme/tokens';
import { usePalette } from '~/theme/useTheme';

type Props = { entries: TimelineEntry[]; ends: [string, string] };

const HEIGHT = 40;
const MARK = 14;
const CUE_WIDTH = 6;
const TRACK = 8;

/** Alerts are dots along the drive; slumps and break advice are ticks. */
export function TimelineTrack({ entries, ends: [start, end] }: Props) {
  const palette = usePalette();

  const draw = (width: number) => (
    <>
      <Rect
        y={(MARK - TRACK) / 2}
        width={width}
        height={TRACK}
        rx={TRACK / 2}
        fill={palette.neutralFill}
      />
      {entries.map(({ kind, position }, index) => {
        const size = kind === 'alert' ? MARK : CUE_WIDTH;
        return (
          <Rect
            key={index}
            x={position * (width - size)}
            width={size}
            height={MARK}
            rx={size / 2}
            fill={kind === 'alert' ? palette.errorMark : palette.warning}
          />
        );
      })}
      <ChartLabel x={0} y={HEIGHT - 6} anchor="start">
        {start}
      </ChartLabel>
      <ChartLabel x={width} y={HEIGHT - 6} anchor="end">
        {end}
      </ChartLabel>
    </>
  );

  return (
    <View style={styles.track}>
      <Chart
        description={`${countOf(entries.length, 'event')} between ${start} and ${end}, listed below.`}
        height={HEIGHT}
        draw={draw}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
