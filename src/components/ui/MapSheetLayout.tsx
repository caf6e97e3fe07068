import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { createStylesHook } from '@/hooks/useTheme';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { MaxFontScaleContext } from './AppText';
import { BackButton } from './BackButton';
import { layoutStyles } from './layoutStyles';
import { IsSheetExpandedContext, SHEET_DEFAULTS, SheetToggle } from './sheetParts';

export interface MapSheetHandle {
  collapseSheet: () => void;
}

interface MapSheetLayoutProps {
  /** `padding` is the part of the map that the top bar and the collapsed sheet cover. */
  renderMap: (padding: EdgeInsets) => ReactNode;
  /** Shown over the map, to the right of the back button. */
  topBar?: ReactNode;
  /** Stays at the bottom of the screen. */
  footer?: ReactNode;
  /** The collapsed sheet's share of the screen height. */
  collapsedFraction?: number;
  children: ReactNode;
  ref?: Ref<MapSheetHandle>;
}

/** A full-screen map under a draggable sheet. */
export function MapSheetLayout({
  renderMap,
  topBar,
  footer,
  collapsedFraction = 0.4,
  children,
  ref,
}: MapSheetLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [topBarHeight, onTopBarLayout] = useLayoutHeight(MIN_TARGET_SIZE);

  const topOffset = insets.top + spacing.sm;
  const collapsedHeight = Math.round(useSafeAreaFrame().height * collapsedFraction);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const mapPadding = { top: topOffset + topBarHeight, bottom: collapsedHeight, left: 0, right: 0 };

  const collapseSheet = useCallback(() => sheetRef.current?.collapse(), []);
  useImperativeHandle(ref, () => ({ collapseSheet }));
  useHardwareBack(collapseSheet, useIsFocused() && isExpanded);

  return (
    <View style={layoutStyles.fill}>
      <View style={layoutStyles.fill}>
        {renderMap(mapPadding)}
        <View
          onLayout={onTopBarLayout}
          style={[layoutStyles.row, styles.topBar, { top: topOffset }]}
        >
          <BackButton variant="floating" />
          {topBar}
        </View>
        <IsSheetExpandedContext value={isExpanded}>
          <BottomSheet
            {...SHEET_DEFAULTS}
            ref={sheetRef}
            animateOnMount={false}
            enableDynamicSizing={false}
            handleComponent={SheetToggle}
            onChange={(snapIndex) => setIsExpanded(snapIndex > 0)}
            snapPoints={snapPoints}
            topInset={mapPadding.top + spacing.sm}
          >
            <BottomSheetScrollView>
              <View style={{ paddingBottom: spacing.gutter + (footer ? 0 : insets.bottom) }}>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </IsSheetExpandedContext>
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          <MaxFontScaleContext value={1.4}>{footer}</MaxFontScaleContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  topBar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
