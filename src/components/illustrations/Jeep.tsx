import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Plate, useIllustrationColors } from './parts';

interface WheelProps {
  x: number;
  y: number;
  radius: number;
}

function Wheel({ x, y, radius }: WheelProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={colors.ink} stroke={colors.inkOutline} />
      <Circle cx={x} cy={y} r={radius * 0.56} fill={colors.chrome} />
      <Circle cx={x} cy={y} r={radius * 0.24} fill={colors.brand} />
    </>
  );
}

function JeepHood(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path d="M156 43q1-12-3-22M127 43v-7" stroke={colors.chromeShade} strokeWidth={1.3} />
      <Path d="m153 21-10 5 12 2Z" fill={colors.yellow} />
      <Rect x={125} y={31} width={4} height={7} rx={2} fill={colors.chromeShade} />
      <Ellipse cx={165} cy={50} rx={3.5} ry={4} fill={colors.yellow} />
      <Path d="M122 42l37 1.5q6 .5 6 6V69h-43Z" fill={colors.chrome} />
      <Path d="M127 47.5h29" stroke={colors.brand} strokeWidth={2} />
      <Rect x={160} y={64} width={15} height={5.5} rx={2.7} fill={colors.chromeShade} />
      <Path d="m127 69 7-13h25l5 8v5Z" fill={colors.ink} />
      <Path
        d="M118 67.5h6q2 0 3-2l5-8.5q1-2 4-2h21q3 0 4.5 2l3.5 5"
        stroke={colors.brand}
        strokeWidth={4}
      />
    </>
  );
}

const WINDOW_X_POSITIONS = [13, 32, 51, 70];
const RIDER_POSITIONS = [
  [21, 42],
  [59, 42],
  [78, 42],
  [101, 44],
];

function JeepCabin(): ReactElement {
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

interface JeepProps {
  x: number;
  y: number;
  scale?: number;
}

/** A jeepney facing right, 176 by 84 at scale 1. `x` is its rear and `y` the ground. */
export function Jeep({ x, y, scale = 1 }: JeepProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) translate(0 -84)`}>
      <JeepCabin />
      <JeepHood />
      <Path d="M27 69a15.2 15.2 0 0 1 30 0Z" fill={colors.ink} />
      <Wheel x={42} y={72} radius={12} />
      <Wheel x={146} y={72} radius={12} />
      <Wheel x={104} y={57} radius={8.5} />
    </G>
  );
}
