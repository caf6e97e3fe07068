import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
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

/** Prevents a line break between a number and its unit. */
function joinUnits(children: ReactNode): ReactNode {
  if (typeof children !== 'string') return children;
  return children.replace(/(\d) (m|km|min)\b/g, '$1\u00a0$2');
}

export function AppText({
  variant = 'row',
  color = 'text',
  isTabular,
  isCentered,
  maxFontSizeMultiplier,
  style,
  children,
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
    >
      {joinUnits(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
