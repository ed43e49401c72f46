import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '~/components/kit';
import { useDrive } from '~/hooks/stores';
import { useRuntime } from '~/hooks/useRuntime';
import { palettes } from '~/theme/colors';
import { motion } from '~/theme/tokens';

import { glass } from './glass';

/** How far a finger may wander in a moving car, in points. */
const WOBBLE = 80;

// The fill tells how long is left, so it runs under Reduce Motion too.
const FILL = {
  duration: motion.holdMs,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export function EndDriveButton() {
  const { vibrator } = useRuntime().services;
  const end = useDrive((state) => state.end);
  const progress = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  const hold = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('end-drive')
        .minDuration(motion.holdMs)
        .maxDistance(WOBBLE)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onBegin(() => {
          progress.set(withTiming(1, FILL));
          vibrator.tap();
        })
        .onStart(() => end())
        .onFinalize(() =>
          progress.set(withTiming(0, { duration: motion.quickMs })),
        ),
    [end, progress, vibrator],
  );

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        tabIndex={0}
        role="button"
        aria-label="End drive"
        // A screen reader's double tap is deliberate, and needs no hold.
        // TalkBack sends the action and VoiceOver the tap.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={end}
        onAccessibilityTap={end}
        style={[glass.control, styles.button]}
      >
        <Animated.View style={[styles.fill, fill]} />
        <Text variant="section">End drive</Text>
        <Text variant="caption">Press and hold</Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0, overflow: 'hidden' },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    backgroundColor: palettes.dark.holdFill,
  },
});
