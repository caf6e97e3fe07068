import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';
import { Plate } from './Plate';

const WINDOW_X_POSITIONS = [13, 32, 51, 70];
const RIDER_POSITIONS = [
  [21, 42],
  [59, 42],
  [78, 42],
  [101, 44],
];

export function JeepCabin(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path d="M14 18v-5m56 0v5M8 30H3v24h5M1 69h9" stroke={colors.chromeShade} strokeWidth={1.8} />
      <Rect x={20} y={6} width={17} height={11} rx={2.5} fill={colors.yellow} />
      <Rect x={39} y={9} width={20} height={8} rx={4} fill={colors.brandShade} />
      <Path d="M14 13h56" stroke={colors.chromeShade} strokeWidth={1.8} />
      <Plate x={76} y={2} width={42} height={16}>
        <Path d="M8 8h9m5 0h12" strokeWidth={2.6} />
      </Plate>
      <Path d="M8 24h108l6 19v26H12a4 4 0 0 1-4-4Z" fill={colors.brand} />
      <Path d="M8 62h114v7H12a4 4 0 0 1-4-4Z" fill={colors.chrome} />
      <Path d="M8 46h78l-4 3.5H8Z" fill={colors.white} />
      <Path d="M8 51.5h72l-3 2.5H8Z" fill={colors.yellow} />
      {WINDOW_X_POSITIONS.map((x) => (
        <Rect key={x} x={x} y={28} width={16} height={14} rx={3} fill={colors.glass} />
      ))}
      <Path d="M94 28h18l5 16H94a3 3 0 0 1-3-3V31a3 3 0 0 1 3-3Z" fill={colors.glass} />
      {RIDER_POSITIONS.map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y})`} fill={colors.ink}>
          <Circle cy={-7.6} r={2.8} />
          <Path d="M-5 0a5 4.2 0 0 1 10 0Z" />
        </G>
      ))}
      <Path d="m108 40 4-4m-2 2 4 5" stroke={colors.ink} strokeWidth={1.4} />
      <Path d="M4 25v-1a7 7 0 0 1 7-7h105q9 0 14 8Z" fill={colors.chrome} />
      <Path d="M4 25h126" stroke={colors.brandShade} strokeWidth={2} />
    </>
  );
}
