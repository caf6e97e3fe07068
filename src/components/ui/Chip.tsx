import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { createStylesHook } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

/** A horizontal list of chips. Gesture Handler's ScrollView also scrolls inside a sheet. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  /** Set on a filter chip; omit on an action chip. */
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = 'accent',
  isSelected,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[layoutStyles.tightRow, styles.pill, isSelected ? styles.selected : styles.inset]}
      >
        {icon && <Icon name={icon} size={15} color={isSelected ? 'onAccent' : iconColor} />}
        <AppText
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.md + 2, paddingVertical: 8, borderRadius: radii.pill },
  inset: { backgroundColor: colors.inset },
  selected: { backgroundColor: colors.accent },
}));
