import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

interface WheelProps {
  x: number;
  y: number;
  radius: number;
}

export function Wheel({ x, y, radius }: WheelProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={colors.ink} stroke={colors.inkOutline} />
      <Circle cx={x} cy={y} r={radius * 0.56} fill={colors.chrome} />
      <Circle cx={x} cy={y} r={radius * 0.24} fill={colors.brand} />
    </>
  );
}
