import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Endpoint } from '@/domain/planner/types';
import { useColors } from '@/hooks/useTheme';

interface EndpointMarkerProps {
  endpoint: Endpoint;
  size?: number;
}

/** A ring for the start and a square for the destination. */
export function EndpointMarker({ endpoint, size = 14 }: EndpointMarkerProps): ReactElement {
  const colors = useColors();
  const shapeStyle =
    endpoint === 'from'
      ? { borderRadius: size / 2, borderWidth: size / 4, borderColor: colors.text }
      : { borderRadius: size / 4, backgroundColor: colors.brand };
  return <View style={[{ width: size, height: size }, shapeStyle]} />;
}
