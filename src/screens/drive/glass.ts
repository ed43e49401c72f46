import { StyleSheet } from 'react-native';

import { palettes } from '~/theme/colors';
import { radii, sizes, spacing } from '~/theme/tokens';

const pane = {
  paddingHorizontal: spacing.md,
  backgroundColor: palettes.dark.glass,
  borderColor: palettes.dark.line,
  borderWidth: sizes.hairline,
  borderRadius: radii.card,
};

/** The surfaces that float over the camera's picture. */
export const glass = StyleSheet.create({
  panel: pane,
  control: {
    ...pane,
    minWidth: sizes.driveTarget,
    minHeight: sizes.driveTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
