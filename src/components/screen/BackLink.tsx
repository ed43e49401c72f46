import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { iconSizes, spacing } from '~/theme/tokens';

import { Icon, Text, Touchable } from '../kit';

/** `to` names the screen underneath. */
export function BackLink({ to }: { to: string }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Back to ${to}`}
      onPress={() => navigation.goBack()}
      style={styles.link}
    >
      <Icon name="chevron-back" color="tint" size={iconSizes.button} />
      <Text variant="bodyStrong" color="tint">
        {to}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The chevron's own side bearing would push it off the gutter.
  link: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    marginTop: spacing.xxs,
    marginStart: -6,
  },
});
