import {
  useBottomSheet,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { radii, spacing } from '@/theme/metrics';

import { BottomPanel } from './BottomPanel';

/** Replaces the library's handle, whose accessibility label is always English. */
function SheetHandle(): ReactElement {
  return <View style={useStyles().indicator} />;
}

/** The sheet renders its handle itself, so the handle cannot receive this as a prop. */
export const IsSheetExpandedContext = createContext(false);

/** A handle that also responds to a tap, for users who cannot drag. */
export function SheetToggle(): ReactElement {
  const t = useTranslate();
  const isExpanded = useContext(IsSheetExpandedContext);
  const { snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      accessibilityLabel={t(isExpanded ? 'common.collapseSheet' : 'common.expandSheet')}
      hitSlop={spacing.sm}
      onPress={() => snapToIndex(isExpanded ? 0 : 1)}
    >
      <SheetHandle />
    </Pressable>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <BottomPanel style={[style, { pointerEvents: 'none' }]} />;
}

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

const useStyles = createStylesHook((colors) => ({
  indicator: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
}));
