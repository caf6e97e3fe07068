import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { iconSizes, shadows, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: Segment<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  /** Draws a slimmer control inside touch targets of the same height. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  selectedValue,
  onChange,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { playHaptic } = useServices();

  function selectSegment(value: Value): void {
    if (value === selectedValue) return;
    playHaptic('selection');
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.control, style]}>
      <View style={[styles.track, isCompact && styles.compactTrack]} />
      {segments.map(({ value, label, icon, iconColor }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => selectSegment(value)}
            style={[styles.target, isCompact && styles.compactTarget]}
          >
            <View
              style={[
                styles.segment,
                isCompact && styles.compactSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              {icon && <Icon name={icon} size={iconSizes.inline} color={iconColor ?? color} />}
              <AppText
                variant={isCompact ? 'compactLabel' : 'label'}
                color={color}
                isCentered
                style={layoutStyles.shrink}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Segments stack when large text does not fit on one line.
  control: { flexDirection: 'row', flexWrap: 'wrap' },
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: 22,
    backgroundColor: colors.inset,
  },
  compactTrack: { top: 7, bottom: 7, borderRadius: 15 },
  compactTarget: { paddingHorizontal: 2, paddingVertical: 9 },
  compactSegment: { paddingHorizontal: 8 },
  target: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: spacing.xs,
    paddingVertical: 4,
    borderRadius: 19,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));
