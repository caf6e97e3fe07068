import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { roundPartsM } from '@/domain/geo/distance';
import type { WalkLeg } from '@/domain/planner/types';
import type { WalkManeuver } from '@/domain/walking/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeWalk, listEstimateLabels } from '@/i18n/describeLeg';
import { describeManeuver } from '@/i18n/describeManeuver';
import { describeCrossing } from '@/i18n/describeStep';
import { formatDuration, formatMetres } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { Disclosure, DottedRow } from './TimelineRow';
import { TurnIcon } from './TurnIcon';

interface ManeuverRowProps {
  maneuver: WalkManeuver;
  distanceM: number;
}

function ManeuverRow({ maneuver, distanceM }: ManeuverRowProps): ReactElement {
  const t = useTranslate();
  return (
    <View accessible style={layoutStyles.row}>
      <TurnIcon turn={maneuver.turn} color="secondaryText" />
      <AppText variant="secondary" style={layoutStyles.fill}>
        {describeManeuver(t, maneuver)}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isTabular maxFontSizeMultiplier={1.2}>
        {formatMetres(distanceM)}
      </AppText>
    </View>
  );
}

/** Rounds the distances so that they add up to the rounded `totalM`. */
export function renderManeuverRows(maneuvers: WalkManeuver[], totalM: number): ReactElement[] {
  const exactDistancesM = maneuvers.map(({ distanceM }) => distanceM);
  const distancesM = roundPartsM(exactDistancesM, totalM);
  return maneuvers.map((maneuver, index) => (
    <ManeuverRow key={index} maneuver={maneuver} distanceM={distancesM[index]} />
  ));
}

/** A walk in the timeline. One that follows streets expands to turn-by-turn directions. */
export function WalkStep({ walk }: { walk: WalkLeg }): ReactElement {
  const t = useTranslate();
  const crossing = describeCrossing(t, walk);

  return (
    <DottedRow>
      <View style={styles.step}>
        {crossing ? <Hint icon="swap-horizontal" text={crossing} /> : null}
        <Disclosure
          title={describeWalk(t, walk)}
          detail={[formatDuration(t, walk.durationMin), ...listEstimateLabels(t, walk)].join(' · ')}
          expandLabel={t('trip.showDirections')}
          collapseLabel={t('trip.hideDirections')}
          rows={renderManeuverRows(walk.maneuvers, walk.distanceM)}
        />
      </View>
    </DottedRow>
  );
}

const styles = StyleSheet.create({ step: { gap: spacing.xs, paddingVertical: spacing.gutter } });
