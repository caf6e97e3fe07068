import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import type { WalkLeg } from '@/domain/planner/types';
import type { WalkManeuver } from '@/domain/walking/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeManeuver, describeWalk } from '@/i18n/describeLeg';
import { formatDistance, formatDuration } from '@/i18n/format';
import { iconSizes, spacing } from '@/theme/metrics';

import { TimelineRow, WalkRail } from './TimelineRow';
import { TurnIcon } from './TurnIcon';

function ManeuverRow({ maneuver }: { maneuver: WalkManeuver }): ReactElement {
  const t = useTranslate();
  return (
    <View accessible style={layoutStyles.row}>
      <TurnIcon turn={maneuver.turn} color="secondaryText" />
      <AppText variant="secondary" style={layoutStyles.fill}>
        {describeManeuver(t, maneuver)}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isTabular>
        {formatDistance(maneuver.distanceM)}
      </AppText>
    </View>
  );
}

/** A walk in the timeline. One that follows streets expands to turn-by-turn directions. */
export function WalkStep({ walk }: { walk: WalkLeg }): ReactElement {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const instruction = describeWalk(t, walk);
  const duration = formatDuration(t, walk.durationMin);

  if (walk.maneuvers.length === 0) {
    return (
      <TimelineRow rail={<WalkRail />}>
        <View accessible style={styles.step}>
          <AppText>{instruction}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {walk.isStraightLine ? `${duration} · ${t('trip.straightLine')}` : duration}
          </AppText>
        </View>
      </TimelineRow>
    );
  }

  const toggleLabel = t(isExpanded ? 'trip.hideDirections' : 'trip.showDirections');
  return (
    <TimelineRow rail={<WalkRail />}>
      <Touchable
        accessibilityLabel={`${instruction}, ${duration}, ${toggleLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.step}
      >
        <AppText>{instruction}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {`${duration} · `}
          <AppText variant="label" color="accent">{`${toggleLabel} `}</AppText>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={iconSizes.inline}
            color="accent"
          />
        </AppText>
      </Touchable>
      {isExpanded && (
        <View style={styles.maneuvers}>
          {walk.maneuvers.map((maneuver, index) => (
            <ManeuverRow key={index} maneuver={maneuver} />
          ))}
        </View>
      )}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.gutter },
  maneuvers: { gap: spacing.sm, paddingBottom: spacing.sheetGutter },
});
