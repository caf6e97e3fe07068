import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { textStyles, type TextVariant } from '@/theme/typography';

/** Limits the system's text size setting for a layout that cannot grow or scroll. */
export const MaxFontScaleContext = createContext(2);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses fixed-width digits, for fares and distances. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'row',
  color = 'text',
  isTabular,
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier ?? Infinity, maxFontScale)}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
