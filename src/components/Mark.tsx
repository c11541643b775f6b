import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { AccentFill } from './common';

/** The drawing of assets/mark.svg, on the accent. */
export function Mark({ size }: { size: number }) {
  const ink = useTheme().colors.onGradient;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <AccentFill />
      <Svg width={size} height={size} viewBox="-16 -16 128 128" style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={ink} strokeWidth={15} strokeLinecap="round">
          <Path d="M28 20v38a20 20 0 0 0 20 20" strokeOpacity={0.6} />
          <Path d="M68 42v16a20 20 0 0 1-20 20" />
        </G>
        <Circle cx={68} cy={21} r={9} fill={ink} />
      </Svg>
    </View>
  );
}
