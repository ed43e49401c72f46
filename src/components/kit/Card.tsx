import { View, type ViewProps } from 'react-native';

import { radii, sizes, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: sizes.hairline,
    borderRadius: radii.card,
  },
}));
