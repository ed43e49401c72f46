import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Spread, Text } from '~/components/kit';
import { THRESHOLD } from '~/domain/constants';
import type { Level } from '~/domain/models';
import { useSettings } from '~/hooks/stores';
import { secondsLabel, tenths } from '~/presentation/quantities';
import { sizes, spacing } from '~/theme/tokens';
import { usePalette } from '~/theme/useTheme';

const { minSec, maxSec, stepSec, presetSec } = THRESHOLD;

export function ThresholdSlider({ level }: { level: Level }) {
  const palette = usePalette();
  const sec = useSettings(({ settings }) => settings.customThresholds[level]);
  const setThreshold = useSettings((state) => state.setThreshold);
  const set = (value: number) => setThreshold(level, value);

  return (
    <>
      <Spread>
        <Text>Alarm after eyes closed for</Text>
        <Text aria-live="polite" variant="section" tabular>
          {secondsLabel(sec)}
        </Text>
      </Spread>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label="Decrease threshold"
          onPress={() => set(sec - stepSec)}
        />
        <Slider
          // On a phone the slider is no View, so nothing translates aria-* for it.
          accessibilityLabel="Alert threshold"
          accessibilityValue={{ text: secondsLabel(sec) }}
          aria-valuetext={secondsLabel(sec)}
          // React Native takes only whole numbers here, so these count steps.
          aria-valuemin={Math.round(minSec / stepSec)}
          aria-valuemax={Math.round(maxSec / stepSec)}
          aria-valuenow={Math.round(sec / stepSec)}
          tapToSeek
          minimumValue={minSec}
          maximumValue={maxSec}
          step={stepSec}
          value={sec}
          onValueChange={set}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.line}
          thumbTintColor={palette.primary}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label="Increase threshold"
          onPress={() => set(sec + stepSec)}
        />
      </View>
      <View style={styles.footer}>
        <Spread>
          <Text variant="caption" color="detail">
            From {tenths(minSec)} to {secondsLabel(maxSec)}
          </Text>
          <Button
            title="Reset to preset"
            variant="plain"
            disabled={sec === presetSec[level]}
            onPress={() => set(presetSec[level])}
          />
        </Spread>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.target },
  // The button's own height is padding enough.
  footer: { marginVertical: -spacing.xs },
});
