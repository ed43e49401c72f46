import { View } from 'react-native';

import { LIFT_SHADOW, radii, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  nameOf(option: Value): string;
  onChange(option: Value): void;
};

const RIM = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant="detailStrong"
            color={option === value ? 'text' : 'detail'}
          >
            {nameOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: RIM,
    backgroundColor: palette.muted,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - RIM,
  },
  selected: { backgroundColor: palette.selected, boxShadow: LIFT_SHADOW },
}));
