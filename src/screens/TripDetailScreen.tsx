import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TripMap } from '@/components/map/TripMap';
import { LateNightNotice, ServiceNotices } from '@/components/notices/TravelNotices';
import { SavePlaceButton } from '@/components/saved/SavePlaceSheet';
import { TripHero } from '@/components/trip/TripHero';
import { TripTimeline } from '@/components/trip/TripTimeline';
import { TripTitle } from '@/components/trip/TripTitle';
import { useTripActions } from '@/components/trip/useTripActions';
import { useChosenVehicles } from '@/components/trip/VehicleChoice';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { MapSheetLayout } from '@/components/ui/MapSheetLayout';
import { getOfferedRouteIds } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

function TripFooter({
  option,
  onStart,
}: {
  option: TripOption;
  onStart: () => void;
}): ReactElement {
  const t = useTranslate();
  return (
    <View style={styles.footer}>
      <Button
        icon="navigate"
        label={t('trip.startGuidance')}
        onPress={onStart}
        style={styles.startButton}
      />
      <SavePlaceButton
        variant="tinted"
        place={option.to}
        accessibilityLabel={t('trip.saveDestination')}
        style={styles.saveButton}
      />
    </View>
  );
}

function TripDetail({ openedOption }: { openedOption: TripOption }): ReactElement {
  const t = useTranslate();
  const option = useChosenVehicles(openedOption);
  const { startTrip, shareTrip, avoidRoute } = useTripActions(option);
  const mapOptions = useMemo(() => [openedOption], [openedOption]);
  const { from, to } = option;

  return (
    <MapSheetLayout
      renderMap={(padding) => (
        <TripMap
          from={from}
          to={to}
          options={mapOptions}
          selectedOptionId={option.id}
          padding={padding}
        />
      )}
      topBar={
        <>
          <TripTitle from={from} to={to} />
          <IconButton
            icon="share-social-outline"
            variant="floating"
            accessibilityLabel={t('trip.share')}
            onPress={shareTrip}
          />
        </>
      }
      footer={<TripFooter option={option} onStart={startTrip} />}
    >
      <View style={styles.content}>
        <TripHero option={option} />
        <LateNightNotice option={option} />
        <ServiceNotices routeIds={getOfferedRouteIds(option)} />
        <Divider />
        <TripTimeline option={option} onAvoidRoute={avoidRoute} />
        {option.rides > 0 && <Hint text={t('trip.estimateNote')} />}
      </View>
    </MapSheetLayout>
  );
}

export function TripDetailScreen(): ReactElement | null {
  const openedOption = useAppStore('trip', (state) => state.openedOption);
  return openedOption && <TripDetail openedOption={openedOption} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, paddingHorizontal: spacing.sheetGutter },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  startButton: { flexGrow: 6 },
  saveButton: { flexGrow: 1 },
});
