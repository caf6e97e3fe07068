import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FeederIcon } from '@/components/trip/FeederIcon';
import { RouteLabel } from '@/components/trip/RouteLabel';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { MAX_ACCESS_WALK_M } from '@/domain/planner/limits';
import { getRouteRides } from '@/domain/planner/tripOption';
import type { FeederLeg, Leg, RideLeg, WalkLeg } from '@/domain/planner/types';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeInterchangeableRoutes } from '@/i18n/describeOption';
import { formatDistance } from '@/i18n/format';
import { iconSizes, radii, spacing } from '@/theme/metrics';

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" style={layoutStyles.shrink}>
      {text}
    </AppText>
  );
}

function RideSummary({ ride }: { ride: RideLeg }): ReactElement {
  const t = useTranslate();
  const [{ route }] = getRouteRides(ride);
  const interchangeableRoutes = describeInterchangeableRoutes(t, ride);
  return (
    <>
      <RouteLabel route={route} showsAircon />
      {route.isUnconfirmed && (
        <Badge tone="warning" icon="help-circle" label={t('results.unconfirmedRoute')} />
      )}
      {interchangeableRoutes !== null && <Caption text={interchangeableRoutes} />}
    </>
  );
}

function FeederSummary({ feeder }: { feeder: FeederLeg }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { mode, connection } = feeder;
  const captions = [
    feeder.isStraightLine && t('results.estimatedDistance'),
    connection && t('results.connectionYear', { year: connection.year }),
  ].filter(Boolean);
  return (
    <>
      <View style={styles.plate}>
        <View style={styles.feederIcon}>
          <FeederIcon mode={mode} color="onFeeder" />
        </View>
        <AppText variant="compactLabel" style={styles.plateText}>
          {t(`results.leg.${mode}`, { distance: formatDistance(feeder.distanceM) })}
        </AppText>
      </View>
      {captions.length > 0 && <Caption text={captions.join(' · ')} />}
    </>
  );
}

function WalkSummary({ walk }: { walk: WalkLeg }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View style={styles.walkIcon}>
        <Icon name="walk" size={16} />
      </View>
      <AppText variant="compactLabel" style={styles.plateText}>
        {t('results.leg.walk', { distance: formatDistance(walk.distanceM) })}
      </AppText>
    </View>
  );
}

/** Returns null for an ordinary walk, which only counts toward the card's total. */
function renderLeg(leg: Leg): ReactElement | null {
  switch (leg.kind) {
    case 'ride':
      return <RideSummary ride={leg} />;
    case 'feeder':
      return <FeederSummary feeder={leg} />;
    case 'walk':
      return leg.purpose === 'direct' || leg.distanceM > MAX_ACCESS_WALK_M ? (
        <WalkSummary walk={leg} />
      ) : null;
  }
}

/** What the rider takes, in order, one line each. */
export function OptionLegs({ legs }: { legs: Leg[] }): ReactElement[] {
  const styles = useStyles();
  return legs
    .map(renderLeg)
    .filter((summary) => summary !== null)
    .map((summary, index) => (
      <View key={index} style={styles.leg}>
        {index > 0 && (
          <View style={styles.transferIcon}>
            <Icon name="return-down-forward" size={iconSizes.row} color="secondaryText" />
          </View>
        )}
        <View style={styles.summary}>{summary}</View>
      </View>
    ));
}

const useStyles = createStylesHook((colors) => ({
  leg: { flexDirection: 'row', marginBottom: 4 },
  transferIcon: { paddingTop: spacing.xxs, paddingHorizontal: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: colors.inset,
  },
  plateText: { flexShrink: 1, paddingHorizontal: 7, paddingVertical: 4 },
  feederIcon: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.feeder,
  },
  walkIcon: { justifyContent: 'center', marginRight: -4, paddingLeft: 4 },
}));
