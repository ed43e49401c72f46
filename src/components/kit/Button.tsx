import { StyleSheet } from 'react-native';

import type { ColorName } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { radii, sizes, spacing } from '~/theme/tokens';
import { usePalette } from '~/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive' | 'plain' | 'danger';

const LOOKS: Record<Variant, { ink: ColorName; fill?: ColorName }> = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  secondary: { ink: 'text', fill: 'neutralFill' },
  destructive: { ink: 'onAlarm', fill: 'alarm' },
  plain: { ink: 'tint' },
  danger: { ink: 'error' },
};

type Props = {
  title: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
};

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  disabled,
}: Props) {
  const palette = usePalette();
  const { ink, fill } = LOOKS[variant];
  const color = disabled ? 'detail' : ink;
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        fill && [
          styles.filled,
          { backgroundColor: palette[disabled ? 'line' : fill] },
        ],
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant={fill ? 'section' : 'bodyStrong'} color={color} centered>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  filled: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
