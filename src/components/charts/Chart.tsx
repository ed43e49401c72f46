import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

type Props = {
  /** What a screen reader says in place of the picture. */
  description: string;
  height: number;
  draw(width: number): ReactNode;
};

export function Chart({ description, height, draw }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {draw(width)}
        </Svg>
      )}
    </View>
  );
}
