import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useTheme';

interface ScreenProps {
  background?: 'page' | 'groupedPage';
  children: ReactNode;
}

/** A page that starts below the status bar. Scrolling content adds the bottom inset itself. */
export function Screen({ background = 'page', children }: ScreenProps): ReactElement {
  const backgroundColor = useColors()[background];
  const paddingTop = useSafeAreaInsets().top;
  return <View style={{ flex: 1, backgroundColor, paddingTop }}>{children}</View>;
}
