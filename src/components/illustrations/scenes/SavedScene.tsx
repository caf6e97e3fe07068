import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Backdrop } from '../parts/Backdrop';
import { Palm } from '../parts/Palm';
import { Plate } from '../parts/Plate';
import { Sparkle } from '../parts/Sparkle';
import { useIllustrationColors } from '../useIllustrationColors';

/** Two hanging signboards, for home and for a favourite place. */
export function SavedScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Palm x={28} y={126} scale={0.75} />
      <Path
        d="m68 42 32-24 32 21M74 70v14m52-17v19"
        stroke={colors.chromeShade}
        strokeWidth={1.8}
      />
      <Circle
        cx={100}
        cy={18}
        r={4.5}
        fill={colors.chrome}
        stroke={colors.chromeShade}
        strokeWidth={1.8}
      />
      <G transform="rotate(-3 100 55)">
        <Plate x={50} y={39} width={100} height={33}>
          <Path d="m12 16 8-7 8 7v8h-5.5v-6h-5v6H12Z" fill={colors.white} />
          <Path d="M37 16.5h30" strokeWidth={4.4} />
        </Plate>
        <Path d="M125 38a2 2 0 0 1 2-2h12a2 2 0 0 1 2 2v25l-8-6-8 6Z" fill={colors.brand} />
      </G>
      <G transform="rotate(3 100 96)">
        <Plate x={58} y={81} width={84} height={30}>
          <Path
            d="m18 7.5 2.3 5 5.4.6-4 3.7 1.1 5.4-4.8-2.7-4.8 2.7 1.1-5.4-4-3.7 5.4-.6Z"
            fill={colors.yellow}
            stroke={colors.yellow}
          />
          <Path d="M35 15h13m8 0h16" strokeWidth={4.4} />
        </Plate>
      </G>
      <Sparkle x={166} y={36} scale={1.2} />
      <Sparkle x={176} y={53} scale={0.7} />
    </>
  );
}
