import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Backdrop } from '../parts/Backdrop';
import { Jeep } from '../parts/Jeep';
import { useIllustrationColors } from '../useIllustrationColors';

/** A jeep with a steaming engine behind a traffic cone. */
export function ErrorScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Jeep x={14} y={126} scale={0.82} />
      <G fill={colors.chromeShade}>
        <Circle cx={150} cy={84} r={3} />
        <Circle cx={156} cy={73} r={5} />
        <Path d="M146 62a10 10 0 0 1-2-19 14 14 0 0 1 26-6 12.5 12.5 0 0 1 2 25Z" />
      </G>
      <Path d="M159 38v10m0 7v.1" stroke={colors.white} strokeWidth={4} />
      <Path d="m166 123 8-26q2-3 4 0l8 26Z" fill={colors.brand} />
      <Path d="M171.2 106h9.6l2.1 7h-13.8Z" fill={colors.white} />
      <Path d="M164 124h24" stroke={colors.brandShade} strokeWidth={4} />
    </>
  );
}
