import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { iconSizes } from '@/theme/metrics';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The enclosing control or the adjacent text carries its meaning. */
export function Icon({ name, size = iconSizes.row, color = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
