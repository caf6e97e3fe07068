import type { ReactElement, ReactNode } from 'react';
import { G, Svg } from 'react-native-svg';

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
