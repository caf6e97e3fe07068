import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useColors } from '@/hooks/useTheme';
import { radii, shadows, spacing } from '@/theme/metrics';

const COLOR_NAMES_BY_SEVERITY = {
  error: { foreground: 'onAccent', background: 'warning' },
  notice: { foreground: 'onToast', background: 'toast' },
} as const;

interface WarningBannerProps {
  severity: keyof typeof COLOR_NAMES_BY_SEVERITY;
  icon: IconName;
  title: string;
  advice: string;
  action?: { label: string; onPress: () => void };
}

/** A solid banner: a tinted one does not stand out from the map in sunlight. */
export function WarningBanner({
  severity,
  icon,
  title,
  advice,
  action,
}: WarningBannerProps): ReactElement {
  const { foreground, background } = COLOR_NAMES_BY_SEVERITY[severity];
  // A notice may stay for the whole trip, so it leaves a compact layout's room to the step card.
  const isCondensed = useIsCompactLayout() && severity === 'notice';
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <View style={layoutStyles.row}>
        <Icon name={icon} size={28} color={foreground} />
        <View accessible style={layoutStyles.fill}>
          <AppText
            variant={isCondensed ? 'label' : 'header'}
            color={foreground}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          {!isCondensed && (
            <AppText variant="secondary" color={foreground} maxFontSizeMultiplier={1.3}>
              {advice}
            </AppText>
          )}
        </View>
        {action && isCondensed && (
          <IconButton
            variant="inset"
            icon="settings-outline"
            accessibilityLabel={action.label}
            onPress={action.onPress}
          />
        )}
      </View>
      {action && !isCondensed && <Button isCompact variant="neutral" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    // The bottom panel's rounded corners overlap the banner.
    marginBottom: -radii.sheet,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sheetGutter,
    paddingBottom: radii.sheet + spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.overMap,
  },
});
