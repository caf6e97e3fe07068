import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { radii, shadows } from '@/theme/metrics';

/** The surface of a sheet, or of a fixed panel at the bottom of a map. */
export function BottomPanel({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overMap,
  },
}));
