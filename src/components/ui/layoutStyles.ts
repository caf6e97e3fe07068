import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

/** Flexbox fragments that most components share. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.xs },
});
