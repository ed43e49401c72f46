import { View } from 'react-native';

import { sizes } from '~/theme/tokens';
import { usePalette } from '~/theme/useTheme';

export function Divider() {
  const { line } = usePalette();
  return <View style={{ height: sizes.hairline, backgroundColor: line }} />;
}
