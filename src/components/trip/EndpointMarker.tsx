import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Endpoint } from '@/domain/planner/types';
import { createStylesHook } from '@/hooks/useTheme';

/** A ring for the start and a square for the destination. */
export function EndpointMarker({ endpoint }: { endpoint: Endpoint }): ReactElement {
  return <View style={useStyles()[endpoint]} />;
}

const useStyles = createStylesHook((colors) => ({
  from: { width: 14, height: 14, borderRadius: 7, borderWidth: 3.5, borderColor: colors.text },
  to: { width: 14, height: 14, borderRadius: 4, backgroundColor: colors.brand },
}));
