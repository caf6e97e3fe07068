import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { RouteLine } from '@/domain/dataset/types';
import type { Endpoint, Leg, TripOption } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeLeg } from '@/i18n/describeLeg';
import { spacing } from '@/theme/metrics';

import { EndpointMarker } from './EndpointMarker';
import { RideStep } from './RideStep';
import { TimelineRow, WalkRail } from './TimelineRow';
import { WalkStep } from './WalkStep';

function EndpointRow({
  option,
  endpoint,
}: {
  option: TripOption;
  endpoint: Endpoint;
}): ReactElement {
  return (
    <TimelineRow rail={<EndpointMarker endpoint={endpoint} />}>
      <AppText variant="button">{option[endpoint].label}</AppText>
    </TimelineRow>
  );
}

/** Separates a ride from an adjacent row when no walk lies between them. */
function ConnectorRow(): ReactElement {
  return (
    <TimelineRow rail={<WalkRail />}>
      <View style={styles.connector} />
    </TimelineRow>
  );
}

interface TripTimelineProps {
  option: TripOption;
  onAvoidRoute: (route: RouteLine) => void;
}

function hasWalkRail(leg: Leg | undefined): boolean {
  return leg !== undefined && { walk: true, ride: false, feeder: false }[leg.kind];
}

export function TripTimeline({ option, onAvoidRoute }: TripTimelineProps): ReactElement {
  const t = useTranslate();
  const { legs } = option;

  function renderStep(leg: Leg): ReactElement {
    switch (leg.kind) {
      case 'feeder':
        return <AppText>{describeLeg(t, leg, 'regular')}</AppText>;
      case 'walk':
        return <WalkStep walk={leg} />;
      case 'ride':
        return <RideStep option={option} ride={leg} onAvoidRoute={onAvoidRoute} />;
    }
  }

  return (
    <View>
      <EndpointRow option={option} endpoint="from" />
      {!hasWalkRail(legs[0]) && <ConnectorRow />}
      {legs.map((leg, index) => (
        <View key={index}>
          {renderStep(leg)}
          {!hasWalkRail(leg) && !hasWalkRail(legs[index + 1]) && <ConnectorRow />}
        </View>
      ))}
      <EndpointRow option={option} endpoint="to" />
    </View>
  );
}

const styles = StyleSheet.create({ connector: { height: spacing.section } });
