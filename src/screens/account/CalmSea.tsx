import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

/** A sun over waves that flatten into the page. */
export function CalmSea() {
  const {colors, tones} = useTheme();

  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={190}
        viewBox="0 0 390 190"
        preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.bar} />
            <Stop offset="0.7" stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={180} fill="url(#sky)" />
        <Circle cx={276} cy={88} r={66} fill={colors.sun} opacity={0.18} />
        <Circle cx={276} cy={88} r={44} fill={colors.sun} />
        <Path
          d="M0 96q32-34 65-4t70 6 80 6 90 4 85 2v75H0z"
          fill={colors.bar}
        />
        <Path
          d="M0 134q45-28 90-6t100 4 105 3 95 1v50H0z"
          fill={tones.info.fill}
          opacity={0.55}
        />
        <Path
          d="M0 164q65-16 130-4t130 4 130 0v28H0z"
          fill={colors.background}
        />
      </Svg>
    </View>
  );
}
