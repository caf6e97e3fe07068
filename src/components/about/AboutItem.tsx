import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/theme/metrics';

/** Below this window width, at the default text size, a picture leaves too little for the text. */
const MIN_SIDE_BY_SIDE_WIDTH = 340;

interface AboutItemProps {
  picture: ReactNode;
  title: string;
  text: string;
  children?: ReactNode;
}

export function AboutItem({ picture, title, text, children }: AboutItemProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View accessible style={[styles.item, isSideBySide && styles.sideBySide]}>
      {picture}
      <View style={[styles.texts, isSideBySide && layoutStyles.fill]}>
        <AppText variant="header">{title}</AppText>
        <AppText variant="body" color="secondaryText">
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  texts: { gap: spacing.xxs },
});
