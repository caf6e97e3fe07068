import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme/metrics';

export const ACTION_ICON_SIZE = 32;

interface ActionHeaderProps {
  /** Drawn in `onAccent`, or in `accent` when `isUrgent`. */
  icon: ReactNode;
  /** Usually the distance to the action. */
  headline: string;
  action: string;
  detail?: string | null;
  /** Fills the header with the accent colour. */
  isUrgent?: boolean;
  /** Full-width rows below the action. */
  children?: ReactNode;
}

/** The next action and the distance to it: what the rider reads at a glance. */
export function ActionHeader({
  icon,
  headline,
  action,
  detail,
  isUrgent = false,
  children,
}: ActionHeaderProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const color = isUrgent ? 'onAccent' : 'text';
  const description = (
    <View style={styles.lines}>
      <AppText role="heading" variant="header" color={color} maxFontSizeMultiplier={1.5}>
        {action}
      </AppText>
      {detail ? (
        <AppText color={isUrgent ? color : 'secondaryText'} maxFontSizeMultiplier={1.5}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <View style={[styles.header, isUrgent && styles.urgentHeader]}>
      <View accessible style={styles.action}>
        <View style={layoutStyles.row}>
          <View
            style={[styles.tile, isCompact && styles.compactTile, isUrgent && styles.urgentTile]}
          >
            {icon}
          </View>
          <View style={[layoutStyles.fill, styles.lines]}>
            <AppText variant="hero" color={color} isTabular maxFontSizeMultiplier={1.15}>
              {headline}
            </AppText>
            {!isCompact && description}
          </View>
        </View>
        {isCompact && description}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: spacing.sm, padding: spacing.gutter },
  urgentHeader: { backgroundColor: colors.accent },
  action: { gap: spacing.xs },
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    marginRight: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  compactTile: { width: 44, height: 44, borderRadius: radii.tile },
  urgentTile: { backgroundColor: colors.onAccent },
  lines: { gap: spacing.xxs },
}));
