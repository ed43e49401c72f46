import { StyleSheet } from 'react-native';

import { Text, Touchable } from '~/components/kit';
import { palettes } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';

export function AwakeButton({ onPress }: { onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="shout" color="onAlarm" centered>
        {"I'm awake"}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 200,
    padding: spacing.xs,
    backgroundColor: palettes.dark.alarmButton,
    borderColor: palettes.dark.onAlarm,
    borderWidth: 4,
    borderRadius: radii.hero,
  },
});
