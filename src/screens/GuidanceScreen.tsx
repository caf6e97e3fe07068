import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ArrivalSummary } from '@/components/guidance/ArrivalSummary';
import { DriverCard } from '@/components/guidance/DriverCard';
import { GuidanceLayout } from '@/components/guidance/GuidanceLayout';
import { GuidanceWarning } from '@/components/guidance/GuidanceWarning';
import { StepList } from '@/components/guidance/StepList';
import { TripControls } from '@/components/guidance/TripControls';
import { useGuidanceCues } from '@/components/guidance/useGuidanceCues';
import {
  useFirstStepFallback,
  useGuidanceTracking,
  useLocationAccess,
  useStoredTripRefresh,
  useWakeLock,
} from '@/components/guidance/useGuidanceTracking';
import { LocationAccessSheet } from '@/components/location/LocationAccessSheet';
import { SavePlaceSheet } from '@/components/saved/SavePlaceSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { Cue } from '@/domain/guidance/cues';
import { getCurrentStep } from '@/domain/guidance/session';
import { getActivity, isRideStep } from '@/domain/guidance/steps';
import { isDropOffNear } from '@/domain/guidance/tripProgress';
import type { Guidance } from '@/domain/guidance/types';
import { isFeederLeg } from '@/domain/planner/tripOption';
import { useStores } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useTranslate } from '@/hooks/useTranslate';

type ModalName = 'driverCard' | 'confirmEnd' | 'savePlace' | 'locationAccess' | 'stepList';

function ActiveGuidance({ guidance }: { guidance: Guidance }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [modalName, setModalName] = useState<ModalName | null>(null);
  const closeModal = useCallback(() => setModalName(null), []);
  const showDriverCard = useCallback(() => setModalName('driverCard'), []);

  const destination = guidance.itinerary.option.to;
  const hasEnded = guidance.session.state === 'ended';
  const step = getCurrentStep(guidance);
  const hasDriver = isRideStep(step) || getActivity(step) === 'takingFeeder';

  const isFocused = useIsFocused();
  const isVisible = useIsInForeground() && isFocused;
  const access = useLocationAccess(isVisible);
  const accessProblem = access === 'granted' || hasEnded ? null : access;
  useGuidanceTracking(isVisible && access === 'granted');
  useFirstStepFallback(guidance.session.isLocating && accessProblem !== null);
  useGuidanceCues(guidance, isFocused, revealAlert);
  useWakeLock(isFocused && !hasEnded);
  useStoredTripRefresh(isVisible);

  // A modal closes with its subject.
  if (modalName === 'driverCard' && !hasDriver) closeModal();
  if (modalName === 'locationAccess' && !accessProblem) closeModal();

  useHardwareBack(
    () => (hasEnded ? navigation.popToTop() : setModalName('confirmEnd')),
    isFocused && modalName === null,
  );

  /** No modal may hide an alert. The driver card shows "Get ready" itself. */
  function revealAlert(alert: Cue): void {
    if (modalName !== 'driverCard' || alert !== 'getReady') closeModal();
  }

  function endGuidance(): void {
    closeModal();
    navigation.goBack();
  }

  return (
    <View style={layoutStyles.fill}>
      <View aria-hidden={modalName === 'driverCard'} collapsable={false} style={layoutStyles.fill}>
        <GuidanceLayout
          guidance={guidance}
          hasLocationAccess={access === 'granted'}
          onShowDriverCard={hasDriver ? showDriverCard : undefined}
          warning={
            <GuidanceWarning
              guidance={guidance}
              accessProblem={accessProblem}
              onResolveAccess={() => setModalName('locationAccess')}
            />
          }
        >
          {hasEnded ? (
            <ArrivalSummary
              destination={destination}
              onSave={() => setModalName('savePlace')}
              onDone={() => navigation.popToTop()}
            />
          ) : (
            <TripControls guidance={guidance} onOpenModal={setModalName} />
          )}
        </GuidanceLayout>
      </View>

      {modalName === 'driverCard' && (
        <DriverCard
          dropOff={step.leg.to}
          isHired={isFeederLeg(step.leg) && step.leg.mode === 'tricycle'}
          isDropOffNear={isDropOffNear(step, guidance.session)}
          onClose={closeModal}
        />
      )}
      {modalName === 'stepList' && (
        <StepList itinerary={guidance.itinerary} shownStepIndex={step.index} onClose={closeModal} />
      )}
      {modalName === 'savePlace' && <SavePlaceSheet place={destination} onClose={closeModal} />}
      {modalName === 'locationAccess' && accessProblem && (
        <LocationAccessSheet problem={accessProblem} onClose={closeModal} />
      )}
      {modalName === 'confirmEnd' && (
        <ConfirmSheet
          title={t('guidance.confirmEnd.title')}
          message={t('guidance.confirmEnd.message')}
          confirmLabel={t('guidance.confirmEnd.confirm')}
          cancelLabel={t('guidance.confirmEnd.cancel')}
          onConfirm={endGuidance}
          onCancel={closeModal}
        />
      )}
    </View>
  );
}

export function GuidanceScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const store = useStores().guidance;
  const [guidance, setGuidance] = useState(store.getState().guidance);

  // The last state stays on screen during the closing transition, after guidance has ended.
  useLayoutEffect(
    () => store.subscribe((state) => state.guidance && setGuidance(state.guidance)),
    [store],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', store.getState().endGuidance),
    [navigation, store],
  );

  return guidance && <ActiveGuidance guidance={guidance} />;
}
