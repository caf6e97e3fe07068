import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { RouteLine } from '@/domain/dataset/types';
import { isWalkLeg } from '@/domain/planner/tripOption';
import type { Endpoint, FeederLeg, Leg, TripOption } from '@/domain/planner/types';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeFeeder, describePickup, listFeederAdvice } from '@/i18n/describeFeeder';
import { describeLegLength } from '@/i18n/describeLeg';
import { formatPlaceLabel } from '@/i18n/describePlace';
import { iconSizes, radii, spacing } from '@/theme/metrics';

import { EndpointMarker } from './EndpointMarker';
import { FeederIcon } from './FeederIcon';
import { RideStep } from './RideStep';
import { DetailText, DottedRow, EstimateBadges, TimelineRow, VehicleRow } from './TimelineRow';
import { WalkStep } from './WalkStep';

interface EndpointRowProps {
  option: TripOption;
  endpoint: Endpoint;
}

function EndpointRow({ option, endpoint }: EndpointRowProps): ReactElement {
  const t = useTranslate();
  return (
    <TimelineRow rail={<EndpointMarker endpoint={endpoint} />}>
      <AppText variant="button">{formatPlaceLabel(t, option[endpoint])}</AppText>
    </TimelineRow>
  );
}

function FeederStep({ feeder }: { feeder: FeederLeg }): ReactElement {
  const t = useTranslate();
  const color = useColors().feeder;
  return (
    <VehicleRow leg={feeder} color={color} title={describePickup(t, feeder)}>
      <View accessible style={layoutStyles.row}>
        <View style={[styles.feederTile, { backgroundColor: color }]}>
          <FeederIcon mode={feeder.mode} size={iconSizes.control} color="onFeeder" />
        </View>
        <View style={layoutStyles.fill}>
          <AppText>{describeFeeder(t, feeder)}</AppText>
          <DetailText text={describeLegLength(t, feeder)} />
        </View>
      </View>
      <EstimateBadges leg={feeder} />
      {listFeederAdvice(t, feeder).map((advice) => (
        <Hint key={advice} text={advice} />
      ))}
    </VehicleRow>
  );
}

/** Separates a vehicle from an adjacent row when no walk lies between them. */
function ConnectorRow(): ReactElement {
  return (
    <DottedRow>
      <View style={styles.connector} />
    </DottedRow>
  );
}

function isDotted(leg: Leg | undefined): boolean {
  return leg !== undefined && isWalkLeg(leg);
}

interface TripTimelineProps {
  option: TripOption;
  onAvoidRoute: (route: RouteLine) => void;
}

export function TripTimeline({ option, onAvoidRoute }: TripTimelineProps): ReactElement {
  const { legs } = option;

  function renderStep(leg: Leg, previousLeg: Leg | undefined): ReactElement {
    switch (leg.kind) {
      case 'walk':
        return <WalkStep walk={leg} />;
      case 'ride':
        return (
          <RideStep
            option={option}
            ride={leg}
            previousLeg={previousLeg}
            onAvoidRoute={onAvoidRoute}
          />
        );
      case 'feeder':
        return <FeederStep feeder={leg} />;
    }
  }

  return (
    <View>
      <EndpointRow option={option} endpoint="from" />
      {!isDotted(legs[0]) && <ConnectorRow />}
      {legs.map((leg, index) => (
        <View key={index}>
          {renderStep(leg, legs[index - 1])}
          {!isDotted(leg) && !isDotted(legs[index + 1]) && <ConnectorRow />}
        </View>
      ))}
      <EndpointRow option={option} endpoint="to" />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { height: spacing.sheetGutter },
  feederTile: { padding: 7, borderRadius: radii.tile },
});
