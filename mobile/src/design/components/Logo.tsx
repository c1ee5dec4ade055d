import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

/** A wave inside a ring. */
export function Logo({ size, color }: { size: number; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={45} fill="none" stroke={colors[color]} strokeWidth={8} />
      <Path d="M17 50C28 34 39 38 50 48S72 62 83 50A33 33 0 0 1 17 50Z" fill={colors[color]} />
    </Svg>
  );
}
