import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenterPin } from '@/components/map/CenterPin';
import { MapCanvas } from '@/components/map/MapCanvas';
import { PinAddressPanel, useMapPin } from '@/components/map/PinAddressPanel';
import { useNetwork, useNetworkOverlays } from '@/components/map/useNetwork';
import { usePlacePicker } from '@/components/places/usePlacePicker';
import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { toLatLng } from '@/domain/geo/coordinates';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/navigation/types';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

const START_ZOOM = 15.2;

/** The map ends under the panel at a fixed height, so a longer address does not move the pin. */
const MAP_BOTTOM = 120;

export function MapPickScreen({ route }: ScreenProps<'MapPick'>): ReactElement {
  const { target } = route.params;
  const t = useTranslate();
  const top = useSafeAreaInsets().top + spacing.sm;
  const { selectPlace, otherEndpoint } = usePlacePicker(target);
  const network = useNetwork();
  const overlays = useNetworkOverlays(network, { isMuted: true });
  const startPlace = useAppStore('placeSelection', (state) => state[target]) ?? otherEndpoint;
  const [startPoint] = useState(startPlace ? toLatLng(startPlace) : network.medianPoint);
  const [pin, onCameraChange] = useMapPin(startPoint);
  const [panelHeight, onPanelLayout] = useLayoutHeight(MAP_BOTTOM);
  const coveredHeight = panelHeight - MAP_BOTTOM;

  return (
    <View style={layoutStyles.fill}>
      <View style={styles.map}>
        <MapCanvas
          accessibilityLabel={t('map.pickMap')}
          overlays={overlays}
          target={{ points: [startPoint], maxZoom: START_ZOOM }}
          // Equal padding keeps the target at the centre, under the pin.
          padding={{ top: coveredHeight, bottom: coveredHeight, left: 0, right: 0 }}
          onCameraChange={onCameraChange}
        />
        <CenterPin isLifted={pin.status === 'moving'} isDisabled={pin.status === 'outsideArea'} />
      </View>
      <View style={[layoutStyles.row, styles.topBar, { top }]}>
        <BackButton variant="floating" />
        <Card variant="floating" style={styles.title}>
          <AppText role="heading" maxFontSizeMultiplier={1.3}>
            {t(`map.pickTitle.${target}`)}
          </AppText>
        </Card>
      </View>
      <PinAddressPanel pin={pin} onConfirm={selectPlace} onLayout={onPanelLayout} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: MAP_BOTTOM },
  topBar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
  },
});
