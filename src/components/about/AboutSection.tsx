import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme/metrics';

interface AboutSectionProps {
  title: string;
  children: ReactNode;
}

export function AboutSection({ title, children }: AboutSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.sheetGutter, padding: spacing.gutter },
});
