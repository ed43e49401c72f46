import type { IconName } from '~/theme/icons';
import { iconSizes, radii, sizes } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress(): void; bare?: boolean };

export function IconButton({ icon, label, onPress, bare }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={!bare && styles.disc}
    >
      <Icon name={icon} color="text" size={iconSizes.button} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: sizes.hairline,
    borderRadius: radii.round,
  },
}));
