import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Pin } from '../parts/Pin';
import { useIllustrationColors } from '../useIllustrationColors';

/** A speech bubble beside a pin. */
export function AlightStep(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path
        d="M14 10h22a7 7 0 0 1 7 7v9a7 7 0 0 1-7 7H21l-8 7v-7a7 7 0 0 1-6-7v-9a7 7 0 0 1 7-7Z"
        fill={colors.ink}
        stroke={colors.inkOutline}
      />
      <Path d="M15 18h20m-20 7h12" stroke={colors.white} strokeWidth={2.8} />
      <Path d="M12 55h26" stroke={colors.guide} strokeWidth={2.4} strokeDasharray="0.1 6" />
      <Pin x={46} y={57} scale={0.74} />
    </>
  );
}
