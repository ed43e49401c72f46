import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '~/components/kit';
import { iconSizes } from '~/theme/tokens';

import { glass } from './glass';
import type { Dim } from './useDim';

export function DimButton({ on, disabled, toggle }: Dim) {
  const restingColor = disabled ? 'outline' : 'text';
  const color = on ? 'tint' : restingColor;
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={toggle}
      style={[glass.control, styles.button]}
    >
      <Icon
        name={on ? 'moon' : 'contrast'}
        color={color}
        size={iconSizes.button}
      />
      <Text variant="captionStrong" color={color}>
        Dim
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 84 } });
