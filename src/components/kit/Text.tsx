import { use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { keepUnits } from '~/presentation/quantities';
import type { ColorName } from '~/theme/colors';
import { maxFontScale, typeRamp, type TextVariant } from '~/theme/typography';
import { InCar, usePalette } from '~/theme/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  heading?: 1 | 2;
  centered?: boolean;
  /** Keeps a changing number from shifting sideways. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  heading,
  centered,
  tabular,
  style,
  children,
  ...rest
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      maxFontSizeMultiplier={maxFontScale(variant, use(InCar))}
      style={[
        typeRamp[variant],
        styles.wrapping,
        { color: palette[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    >
      {typeof children === 'string' ? keepUnits(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
