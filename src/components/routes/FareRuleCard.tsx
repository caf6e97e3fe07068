import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { findFareRule } from '@/domain/dataset/fareRules';
import type { FareRule, RouteLine } from '@/domain/dataset/types';
import { listFareExamples } from '@/domain/routes/routeDetails';
import { useAppStore } from '@/hooks/useAppContext';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate, formatFare } from '@/i18n/format';
import { translators, type Translate } from '@/i18n/translate';
import { radii, spacing } from '@/theme/metrics';

import { FareExampleTable } from './FareExampleTable';
import { vehicleIcons } from './RouteFacts';

const SOURCE_KEYS = ['routes.fareSources.guide', 'routes.fareSources.nationalRate'] as const;

function describeFareRule(t: Translate, { baseFare, baseKm, perKm, minFare }: FareRule): string {
  const rate = t('routes.fareRule', {
    baseFare: formatFare(baseFare),
    baseKm,
    perKm: formatFare(perKm),
  });
  if (minFare <= baseFare) return rate;
  return `${rate} ${t('routes.minimumFare', { minFare: formatFare(minFare) })}`;
}

/** The dataset names its sources in English. Those that the catalog knows are translated. */
function translateSource(t: Translate, source: string): string {
  const key = SOURCE_KEYS.find((sourceKey) => translators.en(sourceKey) === source);
  return key ? t(key) : source;
}

/** Announces the rule that will replace `rule`, if one is published. */
function UpcomingFare({ rule }: { rule: FareRule }): ReactElement | null {
  const t = useTranslate();
  const upcomingRules = useAppStore('dataset', (state) => state.dataset.upcomingFareRules) ?? [];
  const laterRules = upcomingRules.filter(
    ({ effectiveDate }) => effectiveDate > rule.effectiveDate,
  );
  const nextRule = findFareRule(laterRules, rule.zoneId, rule.vehicleKind);
  if (!nextRule) return null;
  return (
    <Notice
      icon="calendar"
      tone="accent"
      title={t('routes.upcomingFare', { date: formatDate(t, nextRule.effectiveDate) })}
      message={describeFareRule(t, nextRule)}
    />
  );
}

export function FareRuleCard({ route, rule }: { route: RouteLine; rule: FareRule }): ReactElement {
  const t = useTranslate();
  const { vehicleKind } = rule;
  return (
    <View style={[styles.card, { backgroundColor: useColors().inset }]}>
      <View style={layoutStyles.wrappingRow}>
        <Icon
          name={vehicleIcons[vehicleKind]}
          color={vehicleKind === 'modern' ? 'aircon' : 'text'}
        />
        <AppText variant="button" style={styles.title}>
          {t(`common.vehicle.${vehicleKind}`)}
        </AppText>
        {rule.isEstimated && <Badge tone="accent" label={t('trip.estimatedFare')} />}
      </View>
      <AppText variant="body">{describeFareRule(t, rule)}</AppText>
      <MaxFontScaleContext value={1.5}>
        <FareExampleTable examples={listFareExamples(route, rule)} />
      </MaxFontScaleContext>
      <AppText variant="secondary" color="secondaryText">
        {t('routes.fareSource', {
          source: translateSource(t, rule.source),
          date: formatDate(t, rule.effectiveDate),
        })}
      </AppText>
      <UpcomingFare rule={rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md + spacing.xxs, borderRadius: radii.card },
  title: { flexGrow: 1 },
});
