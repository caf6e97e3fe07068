import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

/** A waving hand. */
export function HailStep(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <G transform="rotate(12 32 44)">
        <Path
          d="M25.5 33V18m6 15V14m6 19V16m5.5 17V22M26 42l-9-10"
          stroke={colors.brand}
          strokeWidth={5}
        />
        <Path d="M23 31h22.5v6q0 7-4.5 10v4H27v-4q-4-3-4-10Z" fill={colors.brand} />
        <Rect
          x={24.5}
          y={49}
          width={19}
          height={7}
          rx={2.5}
          fill={colors.ink}
          stroke={colors.inkOutline}
        />
      </G>
      <Path
        d="M21 12q-4 3-5 9m-1-13q-5 5-6 12m45 18q0 5-3 8"
        stroke={colors.yellow}
        strokeWidth={2.2}
      />
    </>
  );
}
