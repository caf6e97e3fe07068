import { useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { radii, spacing } from '@/theme/metrics';

/** Replaces the library's handle, whose accessibility label is always English. */
export function SheetHandle(): ReactElement {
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
