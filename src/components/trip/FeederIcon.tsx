import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { feederShapes } from '@/theme/feederShapes';
import { iconSizes } from '@/theme/metrics';

interface FeederIconProps {
  mode: keyof typeof feederShapes.pathsByMode;
  size?: number;
  color?: ColorName;
}

/** A decorative tricycle or shuttle, used like `Icon`. */
export function FeederIcon({
  mode,
  size = iconSizes.row,
  color = 'text',
}: FeederIconProps): ReactElement {
  const paint = useColors()[color];
  const { fillPath, strokePath } = feederShapes.pathsByMode[mode];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${feederShapes.size} ${feederShapes.size}`}
    >
      <Path d={fillPath} fill={paint} fillRule="evenodd" />
      <Path
        d={strokePath}
        fill="none"
        stroke={paint}
        strokeWidth={feederShapes.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
