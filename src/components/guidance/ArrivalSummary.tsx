import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { useIsPlaceSaved } from '@/components/saved/useSavedPlaces';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { PlaceRef } from '@/domain/places/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatPlaceLabel } from '@/i18n/describePlace';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { useIsCondensed } from './ActionHeader';

interface ArrivalSummaryProps {
  destination: PlaceRef;
  onSave: () => void;
  onDone: () => void;
}

export function ArrivalSummary({ destination, onSave, onDone }: ArrivalSummaryProps): ReactElement {
  const t = useTranslate();
  const isCondensed = useIsCondensed();
  const isSaved = useIsPlaceSaved(destination);
  const dispatchEvent = useAppStore('guidance', (state) => state.dispatchEvent);
  return (
    <>
      <View style={styles.summary}>
        {!isCondensed && <Illustration name="arrived" width={130} />}
        <View style={[layoutStyles.tightRow, isCondensed && styles.headingBesideButton]}>
          <Icon name="checkmark-circle" color="success" />
          <AppText
            role="heading"
            variant="header"
            color="success"
            maxFontSizeMultiplier={1.3}
            style={layoutStyles.shrink}
          >
            {t('guidance.arrived')}
          </AppText>
        </View>
        <AppText variant="title" isCentered maxFontSizeMultiplier={1.2} numberOfLines={2}>
          {formatPlaceLabel(t, destination)}
        </AppText>
        <IconButton
          icon="arrow-undo-outline"
          variant="inset"
          accessibilityLabel={t('guidance.previous')}
          onPress={() => dispatchEvent({ type: 'previous' })}
          style={styles.previousButton}
        />
      </View>
      <Button
        variant="tinted"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'trip.saved' : 'trip.saveDestination')}
        isDisabled={isSaved}
        onPress={onSave}
      />
      <Button label={t('guidance.done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  headingBesideButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: MIN_TARGET_SIZE },
  previousButton: { position: 'absolute', top: 0, left: 0 },
});
