import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { radii, shadows } from '@/theme/metrics';

import { SheetHandle } from './SheetHandle';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overMap,
    pointerEvents: 'none',
  },
}));

/**
 * The props that every bottom sheet shares. By default the library exposes the whole sheet to
 * screen readers as one slider with an English label.
 */
export const SHEET_DEFAULTS: Partial<BottomSheetProps> = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};
