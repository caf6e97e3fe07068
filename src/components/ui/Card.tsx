import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { radii, shadows } from '@/theme/metrics';

interface CardProps extends ViewProps {
  /** `floating` is for cards over a map. */
  variant?: 'grouped' | 'floating';
}

export function Card({ variant = 'grouped', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles[variant], style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  grouped: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: shadows.card },
  floating: {
    backgroundColor: colors.card,
    borderRadius: radii.banner,
    boxShadow: shadows.overMap,
  },
}));
