import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Usually a compact plain `Button`. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-end',
    minHeight: MIN_TARGET_SIZE - spacing.xs,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
