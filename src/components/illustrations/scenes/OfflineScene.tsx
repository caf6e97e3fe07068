import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Backdrop } from '../parts/Backdrop';
import { Jeep } from '../parts/Jeep';
import { Palm } from '../parts/Palm';
import { useIllustrationColors } from '../useIllustrationColors';

/** A jeep that drives on under a crossed-out signal. */
export function OfflineScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Palm x={168} y={126} scale={0.8} />
      <Path
        d="M76 60a14 14 0 0 1-1-28 23 23 0 0 1 44-6 17 17 0 0 1 5 34Z"
        fill={colors.paper}
        stroke={colors.ground}
        strokeWidth={1.5}
      />
      <Path
        d="M85 36a21 21 0 0 1 29 0m-23 7a12 12 0 0 1 17 0m-8.5 7v.1"
        stroke={colors.guide}
        strokeWidth={3.8}
      />
      <Path d="m87 25 25 27" stroke={colors.paper} strokeWidth={8} />
      <Path d="m87 25 25 27" stroke={colors.brand} strokeWidth={3.8} />
      <Path d="M18 98h14m-20 8h20m-10 8h10" stroke={colors.ground} strokeWidth={2} />
      <Jeep x={40} y={126} scale={0.68} />
    </>
  );
}
