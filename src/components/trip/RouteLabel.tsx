import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import type { RouteLine } from '@/domain/dataset/types';

import { RouteChip } from './RouteChip';
import { Signboard } from './Signboard';

/** A route's code beside its signboard. */
export function RouteLabel({ route }: { route: RouteLine }): ReactElement {
  return (
    <View style={layoutStyles.tightRow}>
      <RouteChip route={route} />
      <Signboard route={route} />
    </View>
  );
}
