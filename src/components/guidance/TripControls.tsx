import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { WEAK_ACCURACY_M } from '@/domain/guidance/thresholds';
import { getTripProgress } from '@/domain/guidance/tripProgress';
import type { Guidance } from '@/domain/guidance/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDistance, formatDuration } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { TripProgressBar } from './TripProgressBar';

interface TripControlsProps {
  guidance: Guidance;
  onEnd: () => void;
}

/** What is left of the trip, with End and the manual step buttons. */
export function TripControls({ guidance, onEnd }: TripControlsProps): ReactElement {
  const t = useTranslate();
  const isCompact = useIsCompactLayout();
  const dispatchEvent = useAppStore('guidance', (state) => state.dispatchEvent);
  const { itinerary, session } = guidance;
  const { remainingM, remainingMin, completedFraction } = getTripProgress(itinerary, session);
  const stepCount = t('guidance.stepCount', {
    step: session.stepIndex + 1,
    total: itinerary.steps.length,
  });
  const distance = formatDistance(remainingM);
  const place = itinerary.option.to.label;
  const remainingText = isCompact ? distance : t('guidance.remaining', { distance, place });
  const isSignalWeak = session.fix !== null && session.fix.accuracyM > WEAK_ACCURACY_M;

  return (
    <>
      <View style={layoutStyles.row}>
        <View accessible style={layoutStyles.fill}>
          <AppText variant="title" isTabular maxFontSizeMultiplier={1.2}>
            {formatDuration(t, remainingMin)}
          </AppText>
          <AppText
            variant="secondary"
            color="secondaryText"
            isTabular
            maxFontSizeMultiplier={1.5}
            numberOfLines={1}
          >
            {isSignalWeak ? t('guidance.weakSignal') : remainingText}
          </AppText>
        </View>
        <Button
          isCompact
          variant="destructive"
          icon="close"
          label={t('guidance.end')}
          onPress={onEnd}
        />
      </View>
      <TripProgressBar
        legs={itinerary.option.legs}
        completedFraction={completedFraction}
        accessibilityLabel={stepCount}
      />
      <View style={layoutStyles.row}>
        <Button
          isCompact={isCompact}
          variant="neutral"
          label={t('guidance.previous')}
          isDisabled={session.stepIndex === 0}
          onPress={() => dispatchEvent({ type: 'previous' })}
          style={styles.stepButton}
        />
        <Button
          isCompact={isCompact}
          variant="tinted"
          label={t('guidance.next')}
          isDisabled={session.stepIndex === itinerary.steps.length - 1}
          onPress={() => dispatchEvent({ type: 'next' })}
          style={styles.stepButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepButton: { flex: 1, paddingHorizontal: spacing.xxs },
});
