import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { WEAK_ACCURACY_M } from '@/domain/guidance/thresholds';
import { getTripProgress } from '@/domain/guidance/tripProgress';
import type { Guidance } from '@/domain/guidance/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatPlaceLabel } from '@/i18n/describePlace';
import { formatDistance, formatDuration } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { useIsCondensed } from './ActionHeader';
import { TripProgressBar } from './TripProgressBar';

type OpenModal = (name: 'confirmEnd' | 'stepList') => void;

interface StepButtonsProps {
  stepIndex: number;
  stepCount: number;
  onOpenModal: OpenModal;
}

const EndButton = memo(function EndButton({
  onOpenModal,
}: {
  onOpenModal: OpenModal;
}): ReactElement {
  const label = useTranslate()('guidance.end');
  const props = { icon: 'close', onPress: () => onOpenModal('confirmEnd') } as const;
  return useIsCondensed() ? (
    <IconButton {...props} variant="inset" color="warning" accessibilityLabel={label} />
  ) : (
    <Button {...props} isCompact variant="destructive" label={label} />
  );
});

const StepButtons = memo(function StepButtons({
  stepIndex,
  stepCount,
  onOpenModal,
}: StepButtonsProps): ReactElement {
  const t = useTranslate();
  const isCondensed = useIsCondensed();
  const dispatchEvent = useAppStore('guidance', (state) => state.dispatchEvent);
  const previousProps = {
    isDisabled: stepIndex === 0,
    onPress: () => dispatchEvent({ type: 'previous' }),
  };
  return (
    <View style={isCondensed ? layoutStyles.tightRow : layoutStyles.row}>
      {isCondensed && <EndButton onOpenModal={onOpenModal} />}
      <IconButton
        icon="list"
        variant="inset"
        accessibilityLabel={t('guidance.allSteps')}
        onPress={() => onOpenModal('stepList')}
      />
      {isCondensed ? (
        <IconButton
          {...previousProps}
          icon="chevron-back"
          variant="inset"
          accessibilityLabel={t('guidance.previous')}
        />
      ) : (
        <Button
          {...previousProps}
          isCompact
          variant="neutral"
          label={t('guidance.previous')}
          style={styles.stepButton}
        />
      )}
      <Button
        isCompact
        variant="tinted"
        label={t('guidance.next')}
        isDisabled={stepIndex === stepCount - 1}
        onPress={() => dispatchEvent({ type: 'next' })}
        style={styles.stepButton}
      />
    </View>
  );
});

interface TripControlsProps {
  guidance: Guidance;
  onOpenModal: OpenModal;
}

/** What is left of the trip, with End and the manual step buttons. */
export function TripControls({
  guidance: { itinerary, session },
  onOpenModal,
}: TripControlsProps): ReactElement {
  const t = useTranslate();
  const isCondensed = useIsCondensed();
  const { remainingM, remainingMin, completedFraction } = getTripProgress(itinerary, session);
  const stepCount = itinerary.steps.length;
  const place = formatPlaceLabel(t, itinerary.option.to);
  const isSignalWeak = session.fix !== null && session.fix.accuracyM > WEAK_ACCURACY_M;
  const progressBar = (
    <TripProgressBar
      legs={itinerary.option.legs}
      completedFraction={completedFraction}
      accessibilityLabel={t('guidance.stepCount', {
        step: session.stepIndex + 1,
        total: stepCount,
      })}
    />
  );

  return (
    <>
      {isCondensed ? (
        <View style={layoutStyles.row}>
          <AppText variant="label" isTabular>
            {formatDuration(t, remainingMin)}
          </AppText>
          <View style={layoutStyles.fill}>{progressBar}</View>
        </View>
      ) : (
        <>
          <View style={layoutStyles.row}>
            <View accessible style={layoutStyles.fill}>
              <AppText variant="title" isTabular>
                {formatDuration(t, remainingMin)}
              </AppText>
              <AppText variant="secondary" color="secondaryText" isTabular numberOfLines={1}>
                {isSignalWeak
                  ? t('guidance.roughPosition')
                  : t('guidance.remaining', { distance: formatDistance(remainingM), place })}
              </AppText>
            </View>
            <EndButton onOpenModal={onOpenModal} />
          </View>
          {progressBar}
        </>
      )}
      <StepButtons stepIndex={session.stepIndex} stepCount={stepCount} onOpenModal={onOpenModal} />
    </>
  );
}

const styles = StyleSheet.create({
  stepButton: { flex: 1, paddingHorizontal: spacing.xxs },
});
