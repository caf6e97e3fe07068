import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  /** Set on a filter chip; omit on an action chip. */
  isSelected?: boolean;
  variant?: 'inset' | 'floating';
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = 'accent',
  isSelected,
  variant = 'inset',
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[layoutStyles.tightRow, styles.pill, styles[isSelected ? 'selected' : variant]]}>
        {icon && <Icon name={icon} size={15} color={isSelected ? 'onAccent' : iconColor} />}
        <AppText variant="label" color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.md + 2, paddingVertical: 8, borderRadius: radii.pill },
  inset: { backgroundColor: colors.inset },
  floating: { backgroundColor: colors.card, boxShadow: shadows.card },
  selected: { backgroundColor: colors.accent },
}));
