import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Backdrop } from '../parts/Backdrop';
import { Jeep } from '../parts/Jeep';
import { Palm } from '../parts/Palm';
import { useIllustrationColors } from '../useIllustrationColors';

/** A full jeep passing coconut palms. */
export function JeepScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Palm x={160} y={104} scale={1.3} />
      <Palm x={25} y={80} scale={0.95} />
      <Path
        d="M82 22q4-4 7 1 3-5 7-1m6 8q3-3 5 1 2-4 5-1"
        stroke={colors.guide}
        strokeWidth={1.4}
      />
      <Jeep x={12} y={126} />
    </>
  );
}
