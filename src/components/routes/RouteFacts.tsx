import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { Area, AreaId, RouteLine, VehicleKind } from '@/domain/dataset/types';
import type { Translate } from '@/i18n/translate';
import type { ColorName } from '@/theme/colors';
import { iconSizes, spacing } from '@/theme/metrics';

/** Formats the route's name, which spells out what its signboard abbreviates. */
export function formatFullName(route: RouteLine): string {
  return route.name.replaceAll(' - ', ' – ');
}

export interface RouteFact {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

export const vehicleIcons: Record<VehicleKind, IconName> = { traditional: 'bus', modern: 'snow' };

export function formatAreaName(t: Translate, areas: Area[], areaId: AreaId): string {
  if (areaId === 'city') return t('routes.city');
  return areas.find(({ id }) => id === areaId)?.name ?? areaId;
}

/** Returns the route's area and vehicle kinds. */
export function listRouteFacts(t: Translate, areas: Area[], route: RouteLine): RouteFact[] {
  const vehicleFacts = route.vehicleKinds.map((kind): RouteFact => ({
    text: t(`common.vehicle.${kind}`),
    icon: vehicleIcons[kind],
    color: kind === 'modern' ? 'aircon' : 'secondaryText',
  }));
  return [{ text: formatAreaName(t, areas, route.area) }, ...vehicleFacts];
}

/** A wrapping line of short facts, each with an optional icon. */
export function RouteFacts({ facts }: { facts: RouteFact[] }): ReactElement {
  return (
    <View style={styles.facts}>
      {facts.map(({ text, icon, color = 'secondaryText' }, index) => (
        <View key={index} style={styles.fact}>
          {icon && <Icon name={icon} size={iconSizes.inline} color={color} />}
          <AppText variant="secondary" color={color} style={layoutStyles.shrink}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
});
