import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '~/components/kit';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spoken, type Message } from '~/presentation/message';
import { palettes } from '~/theme/colors';
import { iconSizes, radii, spacing } from '~/theme/tokens';

export function DriveBanner({ message }: { message: Message }) {
  useAnnouncement(spoken(message));
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name={message.icon} color="onPrimary" size={iconSizes.hero} />
      <View style={styles.words}>
        <Text variant="title" color="onPrimary">
          {message.title}
        </Text>
        <Text color="onPrimary">{message.detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: palettes.dark.banner,
    borderRadius: radii.card,
  },
  words: { flex: 1, gap: 2 },
});
