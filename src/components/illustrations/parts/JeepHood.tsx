import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

export function JeepHood(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path d="M156 43q1-12-3-22M127 43v-7" stroke={colors.chromeShade} strokeWidth={1.3} />
      <Path d="m153 21-10 5 12 2Z" fill={colors.yellow} />
      <Rect x={125} y={31} width={4} height={7} rx={2} fill={colors.chromeShade} />
      <Ellipse cx={165} cy={50} rx={3.5} ry={4} fill={colors.yellow} />
      <Path d="M122 42l37 1.5q6 .5 6 6V69h-43Z" fill={colors.chrome} />
      <Path d="M127 47.5h29" stroke={colors.brand} strokeWidth={2} />
      <Rect x={160} y={64} width={15} height={5.5} rx={2.7} fill={colors.chromeShade} />
      <Path d="m127 69 7-13h25l5 8v5Z" fill={colors.ink} />
      <Path
        d="M118 67.5h6q2 0 3-2l5-8.5q1-2 4-2h21q3 0 4.5 2l3.5 5"
        stroke={colors.brand}
        strokeWidth={4}
      />
    </>
  );
}
