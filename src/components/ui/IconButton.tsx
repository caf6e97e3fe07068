import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { iconSizes, radii, shadows } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` is for buttons over a map. */
  variant?: 'plain' | 'inset' | 'floating';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = 'text',
  iconSize = iconSizes.control,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: {},
  inset: { backgroundColor: colors.inset },
  floating: { backgroundColor: colors.card, boxShadow: shadows.overMap },
}));
