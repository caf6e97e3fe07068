import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

interface PalmProps {
  x: number;
  y: number;
  scale?: number;
}

/** The silhouette of a coconut palm, rooted at `x`, `y`. */
export function Palm({ x, y, scale = 1 }: PalmProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={colors.scenery}>
      <Path d="M-2.5 0Q-3-30 4-54l2.5 1Q1-30 2.5 0Z" />
      <Path d="M5-53q-15-3-22 11 2-20 22-14-8-8-20-4 13-11 22 3 3-14 17-10-11 1-14 11 17-5 21 11-9-10-21-8 11 6 9 19-3-13-12-18-10 5-11 17-5-13 9-18Z" />
    </G>
  );
}
