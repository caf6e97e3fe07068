import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Backdrop } from '../parts/Backdrop';
import { Palm } from '../parts/Palm';
import { Plate } from '../parts/Plate';
import { Sparkle } from '../parts/Sparkle';
import { useIllustrationColors } from '../useIllustrationColors';

/** A check mark on a signboard under fiesta bunting. */
export function ArrivedScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Palm x={30} y={126} scale={0.85} />
      <Palm x={162} y={126} scale={0.7} />
      <Path d="M22 14q78 34 156 0" stroke={colors.chromeShade} strokeWidth={1.4} />
      <Path d="m32 18 13 5-11 11Zm61 13h14l-7 13Zm62-8 13-5-2 16Z" fill={colors.brand} />
      <Path d="m52 25 13 3-10 12Zm62 5.5 14-1.5-5 14Z" fill={colors.yellow} />
      <Path d="m72 29 14 1.5L77 43Zm63-1 13-3-3 15Z" fill={colors.success} />
      <Path
        d="M74 100v26m52-26v26"
        stroke={colors.chromeShade}
        strokeWidth={3.5}
        strokeLinecap="butt"
      />
      <Plate x={52} y={58} width={96} height={44}>
        <Circle cx={24} cy={22} r={13.5} fill={colors.success} stroke="none" />
        <Path d="m18 22.5 4.3 4.3L30.5 18" strokeWidth={3.4} />
        <Path d="M47 17h36" strokeWidth={4.4} />
        <Path d="M47 28h22" stroke={colors.guide} strokeWidth={3.4} />
      </Plate>
      <Sparkle x={163} y={56} />
      <Sparkle x={39} y={52} scale={0.7} />
    </>
  );
}
