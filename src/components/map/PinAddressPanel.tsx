import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { LatLng } from '@/domain/geo/coordinates';
import { SETTLE_DELAY_MS } from '@/domain/map/camera';
import type { AddressIndex, PlaceRef } from '@/domain/places/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { createAddressedPlace } from '@/i18n/describePlace';
import type { Translate } from '@/i18n/translate';
import type { CameraChange } from '@/services/map/types';
import { spacing } from '@/theme/metrics';

type PinState = { status: 'moving' | 'outsideArea' } | { status: 'settled'; place: PlaceRef };

function resolvePin(
  t: Translate,
  addressIndex: AddressIndex | null,
  point: LatLng | null,
): PinState {
  if (!addressIndex || !point) return { status: 'moving' };
  const address = addressIndex.findAddress(point);
  if (!address) return { status: 'outsideArea' };
  return { status: 'settled', place: createAddressedPlace(t, point, 'pin', address) };
}

/** Tracks the place under a pin at the map's centre. */
export function useMapPin(
  initialPoint: LatLng,
): [pin: PinState, onCameraChange: (change: CameraChange) => void] {
  const t = useTranslate();
  const addressIndex = useAppStore('dataset', (state) => state.addressIndex);
  const [settledPoint, setSettledPoint] = useState<LatLng | null>(initialPoint);
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const onCameraChange = useCallback(({ center }: CameraChange) => {
    setSettledPoint(null);
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(() => setSettledPoint(center), SETTLE_DELAY_MS);
  }, []);

  useEffect(() => () => clearTimeout(settleTimer.current), []);

  return [resolvePin(t, addressIndex, settledPoint), onCameraChange];
}

/** Larger text would let the panel cover the pin on a small phone. */
const MAX_FONT_SCALE = 1.3;

interface PinAddressPanelProps extends Pick<ViewProps, 'onLayout'> {
  pin: PinState;
  onConfirm: (place: PlaceRef) => void;
}

function describePin(t: Translate, pin: PinState): string {
  if (pin.status === 'settled') return pin.place.label;
  return t(pin.status === 'outsideArea' ? 'common.outsideArea' : 'map.findingAddress');
}

export function PinAddressPanel({ pin, onConfirm, onLayout }: PinAddressPanelProps): ReactElement {
  const t = useTranslate();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.gutter);
  const areaNames = useAppStore('dataset', (state) => state.dataset.areas).map(({ name }) => name);
  const isOutside = pin.status === 'outsideArea';
  const title = describePin(t, pin);
  useAnnouncement(pin.status === 'moving' ? null : title);

  return (
    <BottomPanel onLayout={onLayout} style={[styles.panel, { paddingBottom }]}>
      <View style={styles.address}>
        <IconTile
          shape="disc"
          icon={isOutside ? 'alert' : 'location'}
          tone={isOutside ? 'warning' : 'accent'}
        />
        <View style={layoutStyles.fill}>
          <AppText
            variant="header"
            color={pin.status === 'moving' ? 'secondaryText' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={3}
          >
            {title}
          </AppText>
          <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {isOutside ? t('map.coveredAreas', { areas: areaNames.join(', ') }) : t('map.pickHint')}
          </AppText>
        </View>
      </View>
      <Button
        label={t('map.confirm')}
        isDisabled={pin.status !== 'settled'}
        onPress={() => pin.status === 'settled' && onConfirm(pin.place)}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.md,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.sheetGutter,
  },
  // Two lines of address fit, so the panel rarely changes height between pins.
  address: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 64 },
});
