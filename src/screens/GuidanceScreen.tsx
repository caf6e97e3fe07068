import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ArrivalSummary } from '@/components/guidance/ArrivalSummary';
import { DriverCard } from '@/components/guidance/DriverCard';
import { GuidanceLayout } from '@/components/guidance/GuidanceLayout';
import { GuidanceWarning } from '@/components/guidance/GuidanceWarning';
import { TripControls } from '@/components/guidance/TripControls';
import { useGuidanceCues } from '@/components/guidance/useGuidanceCues';
import {
  useGuidanceTracking,
  useLocationAccess,
  useWakeLock,
} from '@/components/guidance/useGuidanceTracking';
import { LocationAccessSheet } from '@/components/location/LocationAccessSheet';
import { SavePlaceSheet } from '@/components/saved/SavePlaceSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { getCurrentStep } from '@/domain/guidance/session';
import { isRideStep } from '@/domain/guidance/steps';
import type { Guidance } from '@/domain/guidance/types';
import { useStores } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useTranslate } from '@/hooks/useTranslate';

type ModalName = 'driverCard' | 'confirmEnd' | 'savePlace' | 'locationAccess';

function ActiveGuidance({ guidance }: { guidance: Guidance }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [modalName, setModalName] = useState<ModalName | null>(null);
  const [driverCardLegIndex, setDriverCardLegIndex] = useState(0);
  const closeModal = (): void => setModalName(null);

  const destination = guidance.itinerary.option.to;
  const hasEnded = guidance.session.state === 'ended';
  const step = getCurrentStep(guidance);
  const dropOff = isRideStep(step) ? step.leg.to : null;

  const isFocused = useIsFocused();
  const isVisible = useIsInForeground() && isFocused;
  const access = useLocationAccess(isVisible);
  const accessProblem = access === 'granted' || hasEnded ? null : access;
  useGuidanceTracking(isVisible && access === 'granted');
  useGuidanceCues(guidance, isFocused);
  useWakeLock(isFocused && !hasEnded);

  // A modal closes with its subject: the driver card must not hide the instruction to get off.
  if (modalName === 'driverCard' && (!dropOff || step.legIndex !== driverCardLegIndex))
    closeModal();
  if (modalName === 'locationAccess' && !accessProblem) closeModal();

  // A swipe in a crowded jeep can trigger Back, so it asks before ending the alerts.
  useHardwareBack(
    () => (hasEnded ? navigation.popToTop() : setModalName('confirmEnd')),
    isFocused && modalName === null,
  );

  function showDriverCard(): void {
    setDriverCardLegIndex(step.legIndex);
    setModalName('driverCard');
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
          onShowDriverCard={dropOff ? showDriverCard : undefined}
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
            <TripControls guidance={guidance} onEnd={endGuidance} />
          )}
        </GuidanceLayout>
      </View>

      {modalName === 'driverCard' && dropOff && (
        <DriverCard dropOff={dropOff} onClose={closeModal} />
      )}
      {modalName === 'savePlace' && <SavePlaceSheet place={destination} onClose={closeModal} />}
      {modalName === 'locationAccess' && accessProblem && (
        <LocationAccessSheet problem={accessProblem} onClose={closeModal} />
      )}
      {modalName === 'confirmEnd' && (
        <ConfirmSheet
          title={t('guidance.confirmEnd.title')}
          message={t('guidance.confirmEnd.message')}
          confirmLabel={t('guidance.end')}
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
