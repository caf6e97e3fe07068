import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme/metrics';

interface AboutItemProps {
  illustration: ReactNode;
  title: string;
  text: string;
  children?: ReactNode;
}

export function AboutItem({ illustration, title, text, children }: AboutItemProps): ReactElement {
  const isSideBySide = !useIsCompactLayout();
  return (
    <View accessible style={[styles.item, isSideBySide && styles.sideBySide]}>
      {illustration}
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
