import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { colorNamesByTone, type ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'neutral' | 'destructive' | 'plain';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tinted: colorNamesByTone.accent,
  neutral: { foreground: 'text', background: 'inset' },
  destructive: colorNamesByTone.warning,
  plain: { foreground: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = isDisabled
    ? colorNamesByTone.neutral
    : COLORS_BY_VARIANT[variant];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.large,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={foreground}
        isCentered
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: 50, paddingHorizontal: spacing.sheetGutter },
});
