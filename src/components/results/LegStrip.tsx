import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteChip } from '@/components/trip/RouteChip';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Leg } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';

/** The trip at a glance: walk › route › route › walk. */
export function LegStrip({ legs }: { legs: Leg[] }): ReactElement {
  const t = useTranslate();
  const isWalkOnly = legs.every((leg) => leg.kind === 'walk');
  return (
    <View style={styles.strip}>
      {legs.map((leg, index) => (
        <View key={index} style={styles.leg}>
          {index > 0 && <Icon name="chevron-forward" size={11} color="secondaryText" />}
          {leg.kind === 'ride' ? <RouteChip route={leg.route} showsAircon /> : <Icon name="walk" />}
        </View>
      ))}
      {isWalkOnly && <AppText>{t('results.walkThere')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2, rowGap: 4 },
  leg: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 24 },
});
