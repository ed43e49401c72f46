import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useReduceMotion } from '~/hooks/useReduceMotion';
import { palettes } from '~/theme/colors';
import { motion } from '~/theme/tokens';

const FOREVER = -1;

/** Darkens the red beneath it once a second, or never under Reduce Motion. */
export function AlarmFlash() {
  const steady = useReduceMotion();
  const opacity = useSharedValue(0);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (steady) return;
    // Reanimated knows only the setting at launch, so it is not left to decide.
    const darken = withTiming(1, { duration: motion.flashMs / 2 });
    opacity.set(
      withRepeat(darken, FOREVER, true, undefined, ReduceMotion.Never),
    );
    return () => opacity.set(0);
  }, [opacity, steady]);

  return (
    <Animated.View
      testID="alarm-flash"
      style={[StyleSheet.absoluteFill, styles.flash, pulse]}
    />
  );
}

const styles = StyleSheet.create({
  flash: { backgroundColor: palettes.dark.alarmFlash },
});
