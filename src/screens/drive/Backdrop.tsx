import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { palettes } from '~/theme/colors';

const { blackout } = palettes.dark;

/** Covers the camera's picture, or shades its ends for the system's white bars. */
export function Backdrop({ covered }: { covered: boolean }) {
  return covered ? (
    <View
      testID="picture-cover"
      style={[StyleSheet.absoluteFill, styles.cover]}
    />
  ) : (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="shade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={blackout} stopOpacity={0.75} />
          <Stop offset={0.2} stopColor={blackout} stopOpacity={0} />
          <Stop offset={0.7} stopColor={blackout} stopOpacity={0} />
          <Stop offset={1} stopColor={blackout} stopOpacity={0.75} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#shade)" />
    </Svg>
  );
}

const styles = StyleSheet.create({ cover: { backgroundColor: blackout } });
