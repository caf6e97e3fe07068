import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useTheme';
import { colorNamesByTone, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. A screen reader announces one with the `warning` tone when it appears. */
export function Notice({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  style,
}: NoticeProps): ReactElement {
  const { foreground, background } = colorNamesByTone[tone];
  useAnnouncement(tone === 'warning' ? title : null);

  return (
    <View style={[styles.notice, { backgroundColor: useColors()[background] }, style]}>
      <View style={[layoutStyles.row, styles.content]}>
        <Icon name={icon} color={foreground} />
        <View style={layoutStyles.shrink}>
          <AppText variant="label" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </AppText>
          {message ? <AppText variant="secondary">{message}</AppText> : null}
        </View>
      </View>
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="label" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.banner,
  },
  content: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.sm },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
