import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';
import { JeepCabin } from './JeepCabin';
import { JeepHood } from './JeepHood';
import { Wheel } from './Wheel';

interface JeepProps {
  x: number;
  y: number;
  scale?: number;
}

/** A jeepney facing right, 176 by 84 at scale 1. `x` is its rear and `y` the ground. */
export function Jeep({ x, y, scale = 1 }: JeepProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) translate(0 -84)`}>
      <JeepCabin />
      <JeepHood />
      <Path d="M27 69a15.2 15.2 0 0 1 30 0Z" fill={colors.ink} />
      <Wheel x={42} y={72} radius={12} />
      <Wheel x={146} y={72} radius={12} />
      <Wheel x={104} y={57} radius={8.5} />
    </G>
  );
}
