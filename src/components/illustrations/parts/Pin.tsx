import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

interface PinProps {
  x: number;
  y: number;
  scale?: number;
}

/** A map pin, 40 high at scale 1, with its tip at `x`, `y`. */
export function Pin({ x, y, scale = 1 }: PinProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M0 0C-6-7-15-15-15-25a15 15 0 0 1 30 0C15-15 6-7 0 0Z" fill={colors.brand} />
      <Path d="M0 0C6-7 15-15 15-25A15 15 0 0 0 2-39.9C14-33 12-18 0 0Z" fill={colors.brandShade} />
      <Circle cy={-25} r={6} fill={colors.white} />
    </G>
  );
}
