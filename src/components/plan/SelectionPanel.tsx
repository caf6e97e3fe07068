import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CategoryDisc } from '@/components/places/PlaceRows';
import { SavePlaceButton } from '@/components/saved/SavePlaceSheet';
import { RouteLabel } from '@/components/trip/RouteLabel';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import type { RouteLine } from '@/domain/dataset/types';
import { toGeoPoint } from '@/domain/geo/coordinates';
import { listSelectionRoutes, NEARBY_RADIUS_M, type MapSelection } from '@/domain/map/mapPress';
import type { PlaceRef } from '@/domain/places/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useTranslate } from '@/hooks/useTranslate';
import { createAddressedPlace } from '@/i18n/describePlace';
import { formatAddress, formatDistance, formatRouteName } from '@/i18n/format';
import { iconSizes, spacing } from '@/theme/metrics';

function PlaceActions({ place }: { place: PlaceRef }): ReactElement {
  const t = useTranslate();
  const fillEndpoint = useAppStore('placeSelection', (state) => state.fillEndpoint);

  return (
    <View style={layoutStyles.wrappingRow}>
      <Button
        isCompact
        variant="tinted"
        icon="radio-button-on"
        label={t('plan.fromHere')}
        onPress={() => fillEndpoint('from', place)}
        style={layoutStyles.grow}
      />
      <Button
        isCompact
        icon="navigate"
        label={t('plan.toHere')}
        onPress={() => fillEndpoint('to', place)}
        style={layoutStyles.grow}
      />
      <SavePlaceButton
        variant="neutral"
        place={place}
        accessibilityLabel={t('plan.savePlace')}
        style={layoutStyles.grow}
      />
    </View>
  );
}

function RouteRow({ route, distance }: { route: RouteLine; distance: string }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityLabel={[formatRouteName(route), distance].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      style={[layoutStyles.tightRow, styles.routeRow]}
    >
      <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
        <RouteLabel route={route} showsAircon />
        {route.isUnconfirmed && <Badge tone="warning" label={t('plan.unconfirmed')} />}
      </View>
      <AppText variant="secondary" color="secondaryText" isTabular>
        {distance}
      </AppText>
      <Icon name="chevron-forward" size={iconSizes.inline} color="secondaryText" />
    </Touchable>
  );
}

function SelectionRoutes({ selection }: { selection: MapSelection }): ReactElement {
  const t = useTranslate();
  const routes = useAppStore('dataset', (state) => state.dataset.routes);
  const nearbyRoutes = useMemo(() => listSelectionRoutes(routes, selection), [routes, selection]);
  const isPlace = selection.kind === 'place';
  const isRemote = nearbyRoutes.every(({ distanceM }) => distanceM > NEARBY_RADIUS_M);
  return (
    <View>
      {isPlace && (
        <AppText role="heading" variant="label" color="secondaryText" style={styles.routesTitle}>
          {t(isRemote ? 'plan.noJeepNearby' : 'plan.jeepsNearby')}
        </AppText>
      )}
      {nearbyRoutes.map(({ route, distanceM }) => (
        <RouteRow
          key={route.id}
          route={route}
          distance={isPlace ? formatDistance(distanceM) : ''}
        />
      ))}
    </View>
  );
}

interface SelectionHeading {
  title: string;
  subtitle?: string;
  /** Absent for routes, and for a point that cannot be an endpoint. */
  place?: PlaceRef;
}

function useSelectionHeading(selection: MapSelection): SelectionHeading {
  const t = useTranslate();
  const addressIndex = useAppStore('dataset', (state) => state.addressIndex);
  const address = addressIndex?.findAddress(selection.point);

  if (selection.kind === 'routes') {
    const title = t('plan.jeepsHere', { count: selection.routeIds.length });
    return { title, subtitle: address ? formatAddress(t, address) : undefined };
  }
  if (!address) return { title: t(addressIndex ? 'common.outsideArea' : 'map.findingAddress') };
  if (selection.name === null) {
    const place = createAddressedPlace(t, selection.point, 'pin', address);
    return { title: t('plan.droppedPin'), subtitle: place.label, place };
  }
  return {
    title: selection.name,
    subtitle: formatAddress(t, { ...address, landmarkName: null }),
    place: { ...toGeoPoint(selection.point), label: selection.name, source: 'search' },
  };
}

interface SelectionPanelProps {
  selection: MapSelection;
  onClose: () => void;
}

/** What the rider pressed on Plan's map, with its actions and the jeeps that pass it. */
export function SelectionPanel({ selection, onClose }: SelectionPanelProps): ReactElement {
  const t = useTranslate();
  const { title, subtitle, place } = useSelectionHeading(selection);
  const isPlace = selection.kind === 'place';
  useAnnouncement(title);
  useHardwareBack(onClose, useIsFocused());

  return (
    <>
      <View style={[layoutStyles.row, styles.header]}>
        {isPlace && selection.category ? (
          <CategoryDisc category={selection.category} />
        ) : (
          <IconTile shape="disc" tone="accent" icon={isPlace ? 'location' : 'bus'} />
        )}
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="header" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="secondary"
              color="secondaryText"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          variant="inset"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
      </View>
      <ScrollView key={selection.point.join()} contentContainerStyle={styles.content}>
        {place && <PlaceActions place={place} />}
        <SelectionRoutes selection={selection} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  routesTitle: { marginBottom: spacing.xxs },
  routeRow: { paddingVertical: 4 },
});
