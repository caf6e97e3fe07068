import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Backdrop } from '../parts/Backdrop';
import { Plate } from '../parts/Plate';
import { useIllustrationColors } from '../useIllustrationColors';

/** A magnifying glass over a post of signboards. */
export function NoMatchScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Path d="M84 18v108" stroke={colors.chromeShade} strokeWidth={3.5} strokeLinecap="butt" />
      <G transform="rotate(-4 84 34)">
        <Plate x={48} y={23} width={72} height={22}>
          <Path d="M11 11h16m7 0h27" strokeWidth={3.6} />
        </Plate>
      </G>
      <G transform="rotate(3 84 61)">
        <Plate x={42} y={50} width={80} height={22}>
          <Path d="M11 11h28m7 0h23" strokeWidth={3.6} />
        </Plate>
      </G>
      <G transform="rotate(-2 84 88)">
        <Plate x={52} y={77} width={66} height={22}>
          <Path d="M11 11h12m7 0h25" strokeWidth={3.6} />
        </Plate>
      </G>
      <Path d="m147 98 18 20" stroke={colors.brandShade} strokeWidth={9} />
      <Circle cx={128} cy={77} r={25} fill={colors.glass} stroke={colors.brand} strokeWidth={6.5} />
      <Path d="m120 69 16 16m0-16-16 16" stroke={colors.ink} strokeWidth={4.4} />
    </>
  );
}
