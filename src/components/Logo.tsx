import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

/** Three waves, each calmer than the one above. */
export const Logo = memo(function Waves({
  size,
  color,
}: {
  size: number;
  color: string;
}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round">
      <Path d="M2 6q2.5-4 5 0t5 0 5 0 5 0" />
      <Path d="M2 12.8q2.5-2.4 5 0t5 0 5 0 5 0" />
      <Path d="M2 19q2.5-.8 5 0t5 0 5 0 5 0" />
    </Svg>
  );
});
