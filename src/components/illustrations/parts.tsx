import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useScheme } from '@/hooks/useTheme';
import { illustrationColorsByScheme, type IllustrationColors } from '@/theme/illustrationColors';

export function useIllustrationColors(): IllustrationColors {
  return illustrationColorsByScheme[useScheme()];
}

interface CanvasProps {
  /** In dp. The height follows from the view box. */
  width: number;
  viewBoxWidth: number;
  viewBoxHeight: number;
  children: ReactNode;
}

/** An SVG whose shapes default to no fill and round strokes. */
export function Canvas({
  width,
  viewBoxWidth,
  viewBoxHeight,
  children,
}: CanvasProps): ReactElement {
  return (
    <Svg
      width={width}
      height={(width * viewBoxHeight) / viewBoxWidth}
      viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

/** The sun disc and the ground line at y = 126 that every scene shares. */
export function Backdrop(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path d="M65.1 126a66 66 0 1 1 69.8 0Z" fill={colors.backdrop} />
      <Path d="M4 127h5m6 0h170m6 0h5" stroke={colors.ground} strokeWidth={2} />
    </>
  );
}

interface PalmProps {
  x: number;
  y: number;
  scale?: number;
}

/** The silhouette of a coconut palm, rooted at `x`, `y`. */
export function Palm({ x, y, scale = 1 }: PalmProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={colors.scenery}>
      <Path d="M-2.5 0Q-3-30 4-54l2.5 1Q1-30 2.5 0Z" />
      <Path d="M5-53q-15-3-22 11 2-20 22-14-8-8-20-4 13-11 22 3 3-14 17-10-11 1-14 11 17-5 21 11-9-10-21-8 11 6 9 19-3-13-12-18-10 5-11 17-5-13 9-18Z" />
    </G>
  );
}

interface PinProps {
  x: number;
  y: number;
  scale?: number;
}

/** A map pin, 40 high at scale 1, with its tip at `x`, `y`. */
export function Pin({ x, y, scale = 1 }: PinProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M0 0C-6-7-15-15-15-25a15 15 0 0 1 30 0C15-15 6-7 0 0Z" fill={colors.brand} />
      <Path d="M0 0C6-7 15-15 15-25A15 15 0 0 0 2-39.9C14-33 12-18 0 0Z" fill={colors.brandShade} />
      <Circle cy={-25} r={6} fill={colors.white} />
    </G>
  );
}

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

interface SparkleProps {
  x: number;
  y: number;
  scale?: number;
}

export function Sparkle({ x, y, scale = 1 }: SparkleProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6Z"
      fill={colors.yellow}
    />
  );
}
