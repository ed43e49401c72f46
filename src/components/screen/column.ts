import { StyleSheet } from 'react-native';

import { sizes, spacing } from '~/theme/tokens';

const centred = {
  width: '100%',
  maxWidth: sizes.content,
  alignSelf: 'center',
  paddingHorizontal: spacing.md,
} as const;

/** The one column that every screen's content sits in. */
export const column = StyleSheet.create({
  fixed: centred,
  scrolling: { ...centred, flexGrow: 1, paddingBottom: spacing.md },
});
