import { StyleSheet, View } from 'react-native';

import type { Badge } from '~/presentation/message';
import { iconSizes } from '~/theme/tokens';

import { Icon } from './kit';

/** A speech bubble that holds the sign of how the text went. */
export function SmsMark({ tone, icon, label }: Required<Badge>) {
  return (
    <View role="img" aria-label={label}>
      <Icon name="chatbubble" color={tone} size={iconSizes.button} />
      <View style={[StyleSheet.absoluteFill, styles.sign]}>
        <Icon name={icon} color="card" size={iconSizes.inline} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center' },
});
