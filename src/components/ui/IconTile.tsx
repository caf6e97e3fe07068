import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { colorNamesByTone, type Tone } from '@/theme/colors';
import { radii } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  shape?: 'tile' | 'disc';
  size?: number;
}

export function IconTile({
  icon,
  tone = 'neutral',
  shape = 'tile',
  size = 36,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = colorNamesByTone[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: shape === 'disc' ? radii.pill : radii.tile,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
