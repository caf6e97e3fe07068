import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

/** The sun disc and the ground line at y = 126 that every scene shares. */
export function Backdrop(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path d="M65.1 126a66 66 0 1 1 69.8 0Z" fill={colors.backdrop} />
      <Path d="M4 127h5m6 0h170m6 0h5" stroke={colors.ground} strokeWidth={2} />
    </>
  );
}
