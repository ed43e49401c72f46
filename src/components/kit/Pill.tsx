import { StyleSheet, View } from 'react-native';

import type { Badge } from '~/presentation/message';
import { iconSizes, radii, spacing } from '~/theme/tokens';
import { usePalette } from '~/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A status in a word or two. With `onPress` it grows into a chip. */
export function Pill({
  tone,
  label,
  icon,
  onPress,
}: Badge & { onPress?(): void }) {
  const look = [styles.pill, { backgroundColor: usePalette()[`${tone}Fill`] }];
  // A grey chip would look disabled.
  const ink = onPress && tone === 'neutral' ? 'text' : tone;
  const content = (
    <>
      {icon && <Icon name={icon} color={ink} size={iconSizes.inline} />}
      <Text variant={onPress ? 'detailStrong' : 'captionStrong'} color={ink}>
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[look, styles.chip]}>
      {content}
      <Icon name="chevron-forward" color={tone} size={iconSizes.inline} />
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.hero,
  },
  chip: { flexShrink: 0, paddingHorizontal: spacing.md },
});
