import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Plate } from '../parts/Plate';
import { useIllustrationColors } from '../useIllustrationColors';

/** A signboard in a windscreen. */
export function ReadStep(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path d="M11 17h42l3 33H8Z" fill={colors.glass} stroke={colors.brand} strokeWidth={4} />
      <Path d="M7 14.5h50" stroke={colors.chromeShade} strokeWidth={4.5} />
      <Path d="m41 27 4-5m1 5 2-2.5" stroke={colors.white} strokeWidth={1.8} />
      <Plate x={13} y={30} width={38} height={16}>
        <Path d="M8 8h8m5 0h9" strokeWidth={2.6} />
      </Plate>
    </>
  );
}
