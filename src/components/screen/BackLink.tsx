import { StyleSheet } from 'react-native';

import { useGoBack } from '~/hooks/useGoBack';
import { iconSizes, spacing } from '~/theme/tokens';

import { Icon, Text, Touchable } from '../kit';

/** `to` names the screen underneath. */
export function BackLink({ to }: { to: string }) {
  const goBack = useGoBack();
  return (
    <Touchable
      aria-label={`Back to ${to}`}
      onPress={goBack}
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
