import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Signboard } from '@/components/trip/Signboard';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Hint } from '@/components/ui/Hint';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import type { RouteLine } from '@/domain/dataset/types';
import { measurePathLengthM } from '@/domain/geo/distance';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDistance } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { AvoidSwitch } from './AvoidSwitch';

const DIRECTION_ICONS = {
  loop: 'repeat',
  bidirectional: 'swap-horizontal',
  oneway: 'arrow-forward',
} as const;

/** The signboard, terminals, length and avoid switch. */
export function RouteSummary({ route }: { route: RouteLine }): ReactElement {
  const t = useTranslate();
  const names = route.terminals.map(({ name }) => name).join(' – ');
  const distance = formatDistance(measurePathLengthM(route.path));

  return (
    <View style={styles.summary}>
      <Signboard route={route} size="large" />
      <View style={styles.hints}>
        {names !== '' && <Hint icon="flag-outline" text={t('routes.terminals', { names })} />}
        <Hint
          icon={DIRECTION_ICONS[route.direction]}
          text={t(`routes.length.${route.direction}`, { distance })}
        />
      </View>
      {route.pathQuality === 'estimated' && (
        <Notice
          icon="information-circle"
          tone="accent"
          title={t('trip.estimatedPath')}
          message={t('routes.estimatedPathHint')}
        />
      )}
      <Divider />
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText>{t('trip.avoidRoute')}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {t('routes.avoidHint')}
          </AppText>
        </View>
        <AvoidSwitch route={route} />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  hints: { gap: 4 },
});
