import type { ReactElement, ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

interface PlateProps {
  x: number;
  y: number;
  width: number;
  height: number;
  children: ReactNode;
}

/** A signboard. `children` are its lettering, positioned from its top left corner. */
export function Plate({ x, y, width, height, children }: PlateProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={width} height={height} rx={5} fill={colors.ink} stroke={colors.inkOutline} />
      <Rect
        x={2.5}
        y={2.5}
        width={width - 5}
        height={height - 5}
        rx={2.8}
        stroke={colors.brand}
        strokeWidth={1.2}
      />
      <G stroke={colors.white}>{children}</G>
    </G>
  );
}
