import { use, useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { motion, sizes } from '~/theme/tokens';
import { InCar } from '~/theme/useTheme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  /** Until its promise settles, a second tap does nothing. */
  onPress(): void | Promise<void>;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a role, fits a thumb and shows a press. */
export function Touchable({ onPress, style, ...rest }: Props) {
  const side = use(InCar) ? sizes.driveTarget : sizes.target;
  const busy = useRef(false);

  async function press() {
    if (busy.current) return;
    busy.current = true;
    try {
      await onPress();
    } finally {
      busy.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [
        styles.centred,
        { minWidth: side, minHeight: side },
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: motion.pressedOpacity },
});
