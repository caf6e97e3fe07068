import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { BottomPanel } from './BottomPanel';
import { SheetHandle } from './SheetHandle';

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
