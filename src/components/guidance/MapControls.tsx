import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { MIN_TARGET_SIZE, shadows, spacing } from '@/theme/metrics';

const MAP_ATTRIBUTION_HEIGHT = 28;

/** The height at the bottom of the visible map that the buttons and the attribution cover. */
export const MAP_CONTROLS_HEIGHT = MAP_ATTRIBUTION_HEIGHT + MIN_TARGET_SIZE;

interface MapControlsProps {
  isFollowing: boolean;
  onRecentre: () => void;
  /** Absent unless the rider is waiting or riding. */
  onShowDriverCard?: () => void;
}

function DriverCardButton({ onPress }: { onPress: () => void }): ReactElement {
  const label = useTranslate()('guidance.driver.show');
  const style = useStyles().driverButton;
  const props = { icon: 'chatbox-ellipses-outline', onPress, style } as const;
  // In a compact layout, the label would cover the rider's position.
  return useIsCompactLayout() ? (
    <IconButton {...props} accessibilityLabel={label} />
  ) : (
    <Button {...props} isCompact variant="neutral" label={label} />
  );
}

/** The buttons that float along the bottom of the visible map. */
export const MapControls = memo(function MapControls({
  isFollowing,
  onRecentre,
  onShowDriverCard,
}: MapControlsProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const isVoiceMuted = useAppStore('preferences', (state) => state.isVoiceMuted);
  const setVoiceMuted = useAppStore('preferences', (state) => state.setVoiceMuted);

  function toggleVoice(): void {
    playHaptic('selection');
    setVoiceMuted(!isVoiceMuted);
  }

  return (
    <View style={styles.row}>
      {onShowDriverCard && <DriverCardButton onPress={onShowDriverCard} />}
      <IconButton
        variant="floating"
        icon={isVoiceMuted ? 'volume-mute' : 'volume-high'}
        color={isVoiceMuted ? 'secondaryText' : 'text'}
        accessibilityLabel={t(isVoiceMuted ? 'guidance.unmute' : 'guidance.mute')}
        onPress={toggleVoice}
      />
      <IconButton
        variant="floating"
        icon={isFollowing ? 'navigate' : 'navigate-outline'}
        color={isFollowing ? 'accent' : 'text'}
        accessibilityLabel={t('guidance.recentre')}
        onPress={onRecentre}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: MAP_ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
  },
  driverButton: {
    flexShrink: 1,
    marginRight: 'auto',
    backgroundColor: colors.card,
    boxShadow: shadows.overMap,
  },
}));
