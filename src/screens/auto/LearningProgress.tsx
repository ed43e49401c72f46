import { View } from 'react-native';

import { Card, Text } from '~/components/kit';
import { AUTO } from '~/domain/constants';
import { WHAT_COUNTS } from '~/presentation/autoReasons';
import { radii, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

export function LearningProgress({ done }: { done: number }) {
  const styles = useStyles();
  return (
    <Card>
      <Text variant="bodyStrong">
        {done} of {AUTO.tripsToLearn} drives
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Auto learning"
        aria-valuemin={0}
        aria-valuemax={AUTO.tripsToLearn}
        aria-valuenow={done}
        style={styles.steps}
      >
        {Array.from({ length: AUTO.tripsToLearn }, (_, index) => (
          <View
            key={index}
            style={[styles.step, index < done && styles.done]}
          />
        ))}
      </View>
      <Text variant="caption" color="detail">
        {WHAT_COUNTS}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  steps: { flexDirection: 'row', gap: spacing.xxs },
  step: {
    flex: 1,
    height: 8,
    backgroundColor: palette.line,
    borderRadius: radii.round,
  },
  done: { backgroundColor: palette.auto },
}));
