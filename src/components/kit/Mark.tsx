import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '~/theme/colors';
import { usePalette } from '~/theme/useTheme';

/** The paths of assets/mark.svg, cropped to the eye. */
export function Mark({ width, color }: { width: number; color: ColorName }) {
  const ink = usePalette()[color];
  return (
    <Svg aria-hidden width={width} height={width * 0.6} viewBox="0 20 100 60">
      <Path
        d="M4 50Q50 0 96 50Q50 100 4 50Z"
        fill="none"
        stroke={ink}
        strokeWidth={6.5}
        strokeLinejoin="round"
      />
      <Path
        d="M50 34.5A15.5 15.5 0 1 0 65.2 53A12 12 0 0 1 50 34.5Z"
        fill={ink}
      />
    </Svg>
  );
}
