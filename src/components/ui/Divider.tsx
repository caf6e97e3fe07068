import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';

/** Aligns a divider with the title of a `ListRow` that leads with an `IconTile`. */
export const ROW_TITLE_INSET = 64;

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const backgroundColor = useColors().hairline;
  return <View style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor }} />;
}
