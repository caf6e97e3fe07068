import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Backdrop } from '../parts/Backdrop';
import { Pin } from '../parts/Pin';
import { Plate } from '../parts/Plate';
import { useIllustrationColors } from '../useIllustrationColors';

/** A route that breaks off at a signboard with a question mark. */
export function NoTripScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Path
        d="M84 70v56m32-56v56"
        stroke={colors.chromeShade}
        strokeWidth={3.5}
        strokeLinecap="butt"
      />
      <G transform="rotate(-5 100 52)">
        <Plate x={60} y={28} width={80} height={46}>
          <Path d="M33 17a7 7 0 1 1 11 5.7c-2.5 1.7-4 2.6-4 5.3m0 7.5v.1" strokeWidth={4.4} />
          <Path d="M12 23h11m34 0h11" stroke={colors.guide} strokeWidth={3.4} />
        </Plate>
      </G>
      <Path d="M33 113c16 2 14-20 36-17" stroke={colors.brand} strokeWidth={5} />
      <Path
        d="M129 96c18-1 12 24 33 25"
        stroke={colors.guide}
        strokeWidth={3}
        strokeDasharray="0.1 7"
      />
      <Circle cx={27} cy={112} r={7} fill={colors.white} stroke={colors.brand} strokeWidth={4} />
      <Pin x={170} y={123} scale={0.95} />
    </>
  );
}
