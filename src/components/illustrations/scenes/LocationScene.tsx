import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Backdrop } from '../parts/Backdrop';
import { Pin } from '../parts/Pin';
import { useIllustrationColors } from '../useIllustrationColors';

/** A pin on a folded map with a route. */
export function LocationScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Path d="m48 66 34-7 36 7 34-7 18 55-46 9-48-9-46 9Z" fill={colors.paper} />
      <Path d="m82 59 36 7 6 57-48-9Z" fill={colors.paperShade} />
      <Path
        d="m48 66 34-7 36 7 34-7 18 55-46 9-48-9-46 9ZM42 84l38-8 40 8 38-7M65 63l-11 55m81-55 12 55"
        stroke={colors.ground}
        strokeWidth={1.5}
      />
      <Ellipse cx={104} cy={91} rx={21} ry={8} fill={colors.brand} opacity={0.2} />
      <Ellipse cx={104} cy={91} rx={10} ry={3.8} fill={colors.brand} opacity={0.45} />
      <Path d="m50 106 28-6 44 9 28-7" stroke={colors.brand} strokeWidth={4} />
      <G fill={colors.white} stroke={colors.ink} strokeWidth={2.4}>
        <Circle cx={50} cy={106} r={4} />
        <Circle cx={150} cy={102} r={4} />
      </G>
      <Pin x={104} y={91} scale={1.65} />
      <Path
        d="M69 35a38 38 0 0 0-3 15m73-15a38 38 0 0 1 3 15M60 30a48 48 0 0 0-4 20m92-20a48 48 0 0 1 4 20"
        stroke={colors.yellow}
        strokeWidth={2.6}
      />
    </>
  );
}
