import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { Canvas, Plate } from './parts';

const WIDTHS_BY_SIZE = { small: 74, large: 168 };

/** One stroked path per letter. */
const LETTER_PATHS = [
  'M0 16V0h5.5a4.9 4.9 0 0 1 0 9.8H0',
  'M14 16l6.5-16L27 16M16 12h9',
  'M34 0v16M44.5 0l-10 9.5m3.7-3L45 16',
  'M51 16l6.5-16L64 16M53 12h9',
  'M71 0v16h4a7.5 8 0 0 0 0-16Z',
  'M87 0h12M93 0v16',
  'M104 8a7.5 8.2 0 1 0 15 0 7.5 8.2 0 1 0-15 0',
];

/** The app's name on a signboard. */
export function Wordmark({ size }: { size: keyof typeof WIDTHS_BY_SIZE }): ReactElement {
  return (
    <View accessible role="img" accessibilityLabel="Pakadto">
      <Canvas width={WIDTHS_BY_SIZE[size]} viewBoxWidth={112} viewBoxHeight={32}>
        <Plate x={0.5} y={0.5} width={111} height={31}>
          <Path
            transform="translate(12 9.7) scale(0.73)"
            d={LETTER_PATHS.join('')}
            strokeWidth={3.8}
          />
        </Plate>
      </Canvas>
    </View>
  );
}
