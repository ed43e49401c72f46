import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { iconSizes } from '~/theme/tokens';
import { usePalette } from '~/theme/useTheme';

type Props = { name: IconName; color: ColorName; size?: number };

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, color, size = iconSizes.row }: Props) {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
}
