import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's measured height, and the `onLayout` handler that measures it. */
export function useLayoutHeight(
  initialHeight: number,
): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen measures zero; its last visible height still applies.
    if (nativeEvent.layout.height > 0) setHeight(Math.round(nativeEvent.layout.height));
  }

  return [height, handleLayout];
}
