import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { LIFT_SHADOW, motion, radii } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

const THUMB = 27;
const TRAVEL = 20;
const RIM = 2;

/** The picture of a switch. The row around it takes the tap and has the role. */
export function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(on ? TRAVEL : 0, { duration: motion.quickMs }) },
    ],
  }));
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM,
    backgroundColor: palette.outline,
    borderRadius: radii.round,
  },
  on: { backgroundColor: palette.goodMark },
  thumb: {
    width: THUMB,
    height: THUMB,
    backgroundColor: palette.thumb,
    borderRadius: radii.round,
    boxShadow: LIFT_SHADOW,
  },
}));
