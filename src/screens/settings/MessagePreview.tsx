import { View } from 'react-native';

import { Card, Text } from '~/components/kit';
import { useSettings } from '~/hooks/stores';
import { useRuntime } from '~/hooks/useRuntime';
import { DELIVERY_NOTES, messagePreview } from '~/presentation/smsSetup';
import { radii, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

export function MessagePreview() {
  const styles = useStyles();
  const { sms } = useRuntime().services;
  const withLocation = useSettings(({ settings }) => settings.includeLocation);
  return (
    <Card>
      <Text variant="captionStrong" color="detail">
        What your contacts get
      </Text>
      <View style={styles.bubble}>
        <Text variant="detail">{messagePreview(withLocation)}</Text>
      </View>
      <Text variant="caption" color="detail">
        {DELIVERY_NOTES[sms.delivery]}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    marginEnd: spacing.lg,
    padding: spacing.sm,
    backgroundColor: palette.muted,
    borderRadius: radii.card,
    borderBottomStartRadius: spacing.xxs,
  },
}));
