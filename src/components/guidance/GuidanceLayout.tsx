import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuidanceMap } from '@/components/map/GuidanceMap';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { findRejoinPoint } from '@/domain/guidance/direction';
import { getCurrentStep } from '@/domain/guidance/session';
import type { Guidance } from '@/domain/guidance/types';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { spacing } from '@/theme/metrics';

import { MapControls } from './MapControls';
import { StepCard } from './StepCard';

const ESTIMATED_OVERLAY_HEIGHT = 190;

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
  const [topHeight, measureTop] = useLayoutHeight(ESTIMATED_OVERLAY_HEIGHT);
  const [bottomHeight, measureBottom] = useLayoutHeight(ESTIMATED_OVERLAY_HEIGHT);
  const [isFollowing, setIsFollowing] = useState(true);
  const stopFollowing = useCallback(() => setIsFollowing(false), []);

  const { option } = guidance.itinerary;
  const { state, deviation, isAlighting } = guidance.session;
  const fix = hasLocationAccess ? guidance.session.fix : null;
  const { leg, legIndex } = getCurrentStep(guidance);
  const hasEnded = state === 'ended';

  return (
    <>
      <GuidanceMap
        option={option}
        currentLegIndex={hasEnded ? option.legs.length : legIndex}
        position={fix}
        rejoinPoint={deviation && fix && findRejoinPoint(leg, fix)}
        isFollowing={isFollowing}
        onUserPan={stopFollowing}
        padding={{ top: topHeight, bottom: bottomHeight, left: 0, right: 0 }}
      />
      <View onLayout={measureTop} style={[styles.top, { paddingTop: insets.top + spacing.xs }]}>
        {(!hasEnded || isAlighting) && <StepCard guidance={guidance} />}
      </View>
      {!hasEnded && (
        <MapControls
          isFollowing={isFollowing}
          onRecentre={() => setIsFollowing(true)}
          onShowDriverCard={onShowDriverCard}
        />
      )}
      <View onLayout={measureBottom} style={styles.bottom}>
        {warning}
        <BottomPanel style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          {children}
        </BottomPanel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexShrink: 1, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  bottom: { marginTop: 'auto', pointerEvents: 'box-none' },
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.sheetGutter,
  },
});
