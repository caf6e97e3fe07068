import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { TurnKind } from '@/domain/walking/types';
import type { ColorName } from '@/theme/colors';

/** Ionicons has no turn arrows, so each is another arrow, transformed. */
const GLYPHS_BY_TURN: Record<TurnKind, { name: IconName; transform?: ViewStyle['transform'] }> = {
  depart: { name: 'walk' },
  straight: { name: 'arrow-up' },
  slightLeft: { name: 'arrow-up', transform: [{ rotate: '-45deg' }] },
  slightRight: { name: 'arrow-up', transform: [{ rotate: '45deg' }] },
  left: { name: 'return-up-back' },
  right: { name: 'return-up-forward' },
  uTurn: { name: 'arrow-down' },
};

interface TurnIconProps {
  turn: TurnKind;
  size?: number;
  color?: ColorName;
}

export function TurnIcon({ turn, ...iconProps }: TurnIconProps): ReactElement {
  const { name, transform = [] } = GLYPHS_BY_TURN[turn];
  return (
    <View style={{ transform }}>
      <Icon name={name} {...iconProps} />
    </View>
  );
}
