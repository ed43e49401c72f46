import { View } from 'react-native';

import { Mark, Text, Touchable } from '~/components/kit';
import { clamp } from '~/domain/numbers';
import { useAppSize } from '~/hooks/useAppSize';
import { useStartDrive } from '~/hooks/useStartDrive';
import { radii, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

export function StartButton() {
  const styles = useStyles();
  const startDrive = useStartDrive();
  const { width, height } = useAppSize();
  const size = clamp(Math.min(width * 0.6, height / 4), 168, 260);
  return (
    <View style={styles.halo}>
      <View style={styles.halo}>
        <Touchable
          onPress={startDrive}
          style={[styles.disc, { width: size, height: size }]}
        >
          <Mark width={size * 0.36} color="onPrimary" />
          <Text variant="title" color="onPrimary" centered>
            Start drive
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  halo: {
    padding: 11,
    backgroundColor: palette.halo,
    borderRadius: radii.round,
  },
  disc: {
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: palette.primary,
    borderRadius: radii.round,
  },
}));
