import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

interface SparkleProps {
  x: number;
  y: number;
  scale?: number;
}

export function Sparkle({ x, y, scale = 1 }: SparkleProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6Z"
      fill={colors.yellow}
    />
  );
}
