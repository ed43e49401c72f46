import { StyleSheet, View } from 'react-native';

import type { Message } from '~/presentation/message';
import { iconSizes, radii, spacing } from '~/theme/tokens';
import { usePalette } from '~/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({ tone, icon, title, detail }: Message) {
  const backgroundColor = usePalette()[`${tone}Fill`];
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name={icon} color={tone} size={iconSizes.hero} />
      </View>
      <Text heading={1} variant="title" centered>
        {title}
      </Text>
      <Text variant="detail" color="detail" centered>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: '100%',
    maxWidth: 320,
    paddingVertical: spacing.lg,
  },
  disc: {
    width: 80,
    height: 80,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
