import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spoken, type Message } from '~/presentation/message';
import { iconSizes, radii, spacing } from '~/theme/tokens';
import { usePalette } from '~/theme/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type CalloutAction = { title: string; onPress(): void };

type Props = {
  message: Message;
  /** For news, as opposed to a standing part of the screen. */
  announced?: boolean;
  action?: CalloutAction;
  onDismiss?(): void;
};

export function Callout({ message, announced, action, onDismiss }: Props) {
  const { tone, icon, title, detail } = message;
  const backgroundColor = usePalette()[`${tone}Fill`];
  useAnnouncement(announced ? spoken(message) : null);

  return (
    <View style={[styles.callout, { backgroundColor }]}>
      <View style={styles.main}>
        <Icon name={icon} color={tone} size={iconSizes.button} />
        <View style={styles.body}>
          <View
            accessible
            role={announced ? 'alert' : undefined}
            style={styles.words}
          >
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
            {detail !== undefined && <Text variant="caption">{detail}</Text>}
          </View>
          {action && (
            <Touchable onPress={action.onPress} style={styles.action}>
              <Text variant="detailStrong">{action.title}</Text>
              <Icon
                name="chevron-forward"
                color="text"
                size={iconSizes.inline}
              />
            </Touchable>
          )}
        </View>
      </View>
      {onDismiss && (
        <IconButton bare icon="close" label="Dismiss" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingStart: spacing.md,
  },
  body: { flex: 1 },
  words: { gap: 2, paddingTop: 1 },
  action: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.xxs,
    marginBottom: -spacing.xs,
  },
});
