import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme/metrics';

export const ACTION_ICON_SIZE = 30;

const MIN_REGULAR_HEIGHT = 700;

/** True when the map leaves room for essentials only. The list of all steps has the rest. */
export function useIsCondensed(): boolean {
  const isShort = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
  return useIsCompactLayout() || isShort;
}

/** A line of the step card, below the action. */
export function AdviceLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <Icon name={icon} color="accent" />
      <AppText variant={useIsCondensed() ? 'secondary' : 'row'} style={layoutStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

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
  const isCondensed = useIsCondensed();
  const color = isUrgent ? 'onAccent' : 'text';
  const description = (
    <View style={styles.lines}>
      <AppText role="heading" variant={isCondensed ? 'button' : 'header'} color={color}>
        {action}
      </AppText>
      {detail ? (
        <AppText
          variant={isCondensed ? 'secondary' : 'row'}
          color={isUrgent ? color : 'secondaryText'}
        >
          {detail}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <View
      style={[
        isCondensed ? styles.condensedHeader : styles.header,
        isUrgent && styles.urgentHeader,
      ]}
    >
      <View accessible style={styles.action}>
        <View style={layoutStyles.row}>
          <View
            style={[
              styles.tile,
              isCondensed && styles.condensedTile,
              isUrgent && styles.urgentTile,
            ]}
          >
            {icon}
          </View>
          <View style={[layoutStyles.fill, styles.lines]}>
            <AppText
              variant={isCondensed ? 'title' : 'hero'}
              color={color}
              isTabular
              maxFontSizeMultiplier={1.3}
            >
              {headline}
            </AppText>
            {!isCondensed && description}
          </View>
        </View>
        {isCondensed && description}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: spacing.sm, padding: spacing.gutter },
  condensedHeader: { gap: spacing.xs, padding: spacing.sm },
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
  condensedTile: { width: 38, height: 38, borderRadius: radii.tile },
  urgentTile: { backgroundColor: colors.onAccent },
  lines: { gap: spacing.xxs },
}));
