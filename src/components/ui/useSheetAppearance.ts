import type { BottomSheetProps } from '@gorhom/bottom-sheet';

import { createStylesHook } from '@/hooks/useTheme';
import { radii, shadows } from '@/theme/metrics';

/** Returns the props that every bottom sheet shares. */
export function useSheetAppearance(): Partial<BottomSheetProps> {
  const styles = useStyles();
  return {
    // The default, true, makes VoiceOver treat the whole sheet as one element.
    accessible: false,
    backgroundStyle: styles.background,
    handleIndicatorStyle: styles.handleIndicator,
  };
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overMap,
  },
  handleIndicator: { width: 40, backgroundColor: colors.outline },
}));
