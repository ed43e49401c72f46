import { Text } from 'react-native-svg';

import { typeRamp } from '~/theme/typography';
import { usePalette } from '~/theme/useTheme';

type Props = {
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  strong?: boolean;
  children: string;
};

export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  strong,
  children,
}: Props) {
  const palette = usePalette();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={12}
      fontFamily={typeRamp[strong ? 'captionStrong' : 'caption'].fontFamily}
      fill={strong ? palette.text : palette.detail}
    >
      {children}
    </Text>
  );
}
