import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '~/theme/colors';
import { spacing } from '~/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

type Stat = { label: string; value: string; color?: ColorName };

/** Above this text size, two tiles no longer fit side by side. */
const STACK_ABOVE_SCALE = 1.2;

/** Splits a value into numbers and, at the odd places, the smaller words between. */
const WORDS = /( [a-z]+ ?)/;

export function StatTiles({ stats }: { stats: Stat[] }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > STACK_ABOVE_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, color }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis }]}
        >
          <Text variant="captionStrong" color="detail">
            {label}
          </Text>
          <Text variant="figure" color={color}>
            {value.split(WORDS).map((part, index) =>
              index % 2 === 0 ? (
                part
              ) : (
                <Text key={index} variant="detailStrong" color="detail">
                  {part}
                </Text>
              ),
            )}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.xxs,
  },
});
