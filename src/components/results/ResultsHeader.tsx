import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LateNightNotice } from '@/components/notices/TravelNotices';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import type { OptionSelection } from './useOptionSelection';

/** Each setting that makes the results differ from the default ones. */
function SettingBadges({ isDetour }: { isDetour: boolean }): ReactElement | null {
  const t = useTranslate();
  const { ridePreference, passengerType, avoidedRouteIds } = useAppStore(
    'preferences',
    (state) => state,
  );
  const prefersAircon = ridePreference === 'aircon';
  const isDiscounted = passengerType === 'discounted';
  const count = avoidedRouteIds.length;
  if (!isDetour && !prefersAircon && !isDiscounted && count === 0) return null;

  return (
    <View style={[layoutStyles.wrappingRow, styles.note]}>
      {isDetour && <Badge tone="accent" icon="sync" label={t('results.longWayRound')} />}
      {prefersAircon && (
        <Badge tone="aircon" icon="snow" label={t('common.ridePreference.aircon')} />
      )}
      {count > 0 && (
        <Badge icon="remove-circle-outline" label={t('results.avoidedCount', { count })} />
      )}
      {isDiscounted && <Badge icon="pricetag-outline" label={t('trip.discountedFare')} />}
    </View>
  );
}

interface ResultsHeaderProps {
  title: string;
  selection: OptionSelection;
  onOpenOptions: () => void;
}

export function ResultsHeader({
  title,
  selection,
  onOpenOptions,
}: ResultsHeaderProps): ReactElement {
  const label = useTranslate()('results.options.title');
  const isCompact = useIsCompactLayout();
  const selectedOption = useStore(selection, (state) => state.selectedOption);
  useAnnouncement(title);

  return (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="header" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        {isCompact ? (
          <IconButton
            icon="options"
            color="accent"
            accessibilityLabel={label}
            onPress={onOpenOptions}
            style={styles.iconButton}
          />
        ) : (
          <Button isCompact variant="plain" icon="options" label={label} onPress={onOpenOptions} />
        )}
      </View>
      {selectedOption && <LateNightNotice option={selectedOption} style={styles.note} />}
      {selectedOption && <SettingBadges isDetour={selectedOption.isDetour} />}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter },
  title: { flex: 1, paddingVertical: spacing.xs },
  note: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  iconButton: { marginRight: spacing.xs },
});
