import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuidanceMap } from '@/components/map/GuidanceMap';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { snapToPath } from '@/domain/geo/distance';
import { getCurrentStep } from '@/domain/guidance/session';
import { isPreviewing } from '@/domain/guidance/tripProgress';
import type { Guidance } from '@/domain/guidance/types';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { spacing } from '@/theme/metrics';

import { useIsCondensed } from './ActionHeader';
import { MAP_CONTROLS_HEIGHT, MapControls } from './MapControls';
import { StepCard } from './StepCard';

const ESTIMATED_OVERLAY_HEIGHT = 190;

/** The screen height on which the condensed card and panel just fit at the default text size. */
const MIN_SCREEN_HEIGHT = 500;

interface GuidanceLayoutProps {
  guidance: Guidance;
  hasLocationAccess: boolean;
  /** Extends the bottom panel upwards, within reach of a thumb. */
  warning: ReactNode;
  onShowDriverCard?: () => void;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** The follow-me map, centred between the step card and the bottom panel. */
export function GuidanceLayout({
  guidance,
  hasLocationAccess,
  warning,
  onShowDriverCard,
  children,
}: GuidanceLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const maxFontScale = Math.max(1, useSafeAreaFrame().height / MIN_SCREEN_HEIGHT);
  const isCondensed = useIsCondensed();
  const panelStyle = isCondensed ? styles.condensedPanel : styles.panel;
  const [hasWarning, setHasWarning] = useState(false);
  const [topHeight, measureTop] = useLayoutHeight(ESTIMATED_OVERLAY_HEIGHT);
  const [bottomHeight, measureBottom] = useLayoutHeight(ESTIMATED_OVERLAY_HEIGHT);
  const [isFollowing, setIsFollowing] = useState(true);
  const startFollowing = useCallback(() => setIsFollowing(true), []);
  const stopFollowing = useCallback(() => setIsFollowing(false), []);

  const { option } = guidance.itinerary;
  const { state, deviation, isAlighting } = guidance.session;
  // Without a position, the map frames the step that is shown.
  const fix = hasLocationAccess && !isPreviewing(guidance.session) ? guidance.session.fix : null;
  const { leg, legIndex } = getCurrentStep(guidance);
  const hasEnded = state === 'ended';

  return (
    <MaxFontScaleContext value={maxFontScale}>
      <GuidanceMap
        option={option}
        currentLegIndex={hasEnded ? option.legs.length : legIndex}
        position={fix}
        rejoinPoint={deviation && fix && snapToPath(leg.geometry, fix.point).point}
        isFollowing={isFollowing}
        onUserPan={stopFollowing}
        padding={{ top: topHeight, bottom: bottomHeight, left: 0, right: 0 }}
        controlsHeight={hasEnded ? 0 : MAP_CONTROLS_HEIGHT}
      />
      <View onLayout={measureTop} style={[styles.top, { paddingTop: insets.top + spacing.xs }]}>
        {(!hasEnded || isAlighting) && (
          <StepCard guidance={guidance} showsNextStep={!(isCondensed && hasWarning)} />
        )}
      </View>
      <View style={styles.visibleMap}>
        {!hasEnded && (
          <MapControls
            isFollowing={isFollowing}
            onRecentre={startFollowing}
            onShowDriverCard={onShowDriverCard}
          />
        )}
      </View>
      <View onLayout={measureBottom}>
        <View onLayout={({ nativeEvent }) => setHasWarning(nativeEvent.layout.height > 0)}>
          {warning}
        </View>
        <BottomPanel style={[panelStyle, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
          {children}
        </BottomPanel>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  top: { flexShrink: 1, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  visibleMap: { flexGrow: 1, minHeight: '35%', pointerEvents: 'box-none' },
  panel: { gap: spacing.sm, paddingTop: spacing.gutter, paddingHorizontal: spacing.sheetGutter },
  condensedPanel: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
