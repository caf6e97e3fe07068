import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { RouteLine } from '@/domain/dataset/types';
import type { Endpoint, TripOption } from '@/domain/planner/types';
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

export function TripTimeline({ option, onAvoidRoute }: TripTimelineProps): ReactElement {
  const { legs } = option;
  return (
    <View>
      <EndpointRow option={option} endpoint="from" />
      {legs[0].kind === 'ride' && <ConnectorRow />}
      {legs.map((leg, index) =>
        leg.kind === 'walk' ? (
          <WalkStep key={index} walk={leg} />
        ) : (
          <View key={index}>
            <RideStep option={option} ride={leg} onAvoidRoute={onAvoidRoute} />
            {legs.at(index + 1)?.kind !== 'walk' && <ConnectorRow />}
          </View>
        ),
      )}
      <EndpointRow option={option} endpoint="to" />
    </View>
  );
}

const styles = StyleSheet.create({ connector: { height: spacing.section } });
