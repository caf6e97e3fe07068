import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/metrics';

interface PreferenceFieldProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function PreferenceField({ title, hint, children }: PreferenceFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View>
        <AppText role="heading">{title}</AppText>
        {hint ? (
          <AppText variant="secondary" color="secondaryText">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
