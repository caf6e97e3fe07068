import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 330;

/** Returns true when a narrow screen or large text leaves little room for a line of text. */
export function useIsCompactLayout(): boolean {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale < MIN_REGULAR_WIDTH;
}
