import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { radii } from '@/theme/metrics';

import { Canvas, Pin, Plate, useIllustrationColors } from './parts';

/** A signboard in a windscreen. */
function ReadStep(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path d="M11 17h42l3 33H8Z" fill={colors.glass} stroke={colors.brand} strokeWidth={4} />
      <Path d="M7 14.5h50" stroke={colors.chromeShade} strokeWidth={4.5} />
      <Path d="m41 27 4-5m1 5 2-2.5" stroke={colors.white} strokeWidth={1.8} />
      <Plate x={13} y={30} width={38} height={16}>
        <Path d="M8 8h8m5 0h9" strokeWidth={2.6} />
      </Plate>
    </>
  );
}

/** A waving hand. */
function HailStep(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <G transform="rotate(12 32 44)">
        <Path
          d="M25.5 33V18m6 15V14m6 19V16m5.5 17V22M26 42l-9-10"
          stroke={colors.brand}
          strokeWidth={5}
        />
        <Path d="M23 31h22.5v6q0 7-4.5 10v4H27v-4q-4-3-4-10Z" fill={colors.brand} />
        <Rect
          x={24.5}
          y={49}
          width={19}
          height={7}
          rx={2.5}
          fill={colors.ink}
          stroke={colors.inkOutline}
        />
      </G>
      <Path
        d="M21 12q-4 3-5 9m-1-13q-5 5-6 12m45 18q0 5-3 8"
        stroke={colors.yellow}
        strokeWidth={2.2}
      />
    </>
  );
}

/** A peso coin on a banknote. */
function PayStep(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <G transform="rotate(-12 28 26)">
        <Rect x={8} y={14} width={42} height={24} rx={3} fill={colors.brand} />
        <Rect
          x={12}
          y={18}
          width={34}
          height={16}
          rx={1.5}
          stroke={colors.glass}
          strokeWidth={1.3}
        />
        <Circle cx={24} cy={26} r={4.5} fill={colors.glass} />
      </G>
      <Circle
        cx={41}
        cy={41}
        r={14}
        fill={colors.yellow}
        stroke={colors.backdrop}
        strokeWidth={2}
      />
      <Path
        d="M38 48V34h3.5a4.5 4.5 0 0 1 0 9H38m-3-5.8h14m-14 2.8h14"
        stroke={colors.ink}
        strokeWidth={1.7}
      />
    </>
  );
}

/** A speech bubble beside a pin. */
function AlightStep(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path
        d="M14 10h22a7 7 0 0 1 7 7v9a7 7 0 0 1-7 7H21l-8 7v-7a7 7 0 0 1-6-7v-9a7 7 0 0 1 7-7Z"
        fill={colors.ink}
        stroke={colors.inkOutline}
      />
      <Path d="M15 18h20m-20 7h12" stroke={colors.white} strokeWidth={2.8} />
      <Path d="M12 55h26" stroke={colors.guide} strokeWidth={2.4} strokeDasharray="0.1 6" />
      <Pin x={46} y={57} scale={0.74} />
    </>
  );
}

const SIZE = 64;

const DRAWINGS_BY_STEP = { read: ReadStep, hail: HailStep, pay: PayStep, alight: AlightStep };

export type RideStepName = keyof typeof DRAWINGS_BY_STEP;

/** A decorative tile for one step of riding a jeep, hidden from screen readers. */
export function RideStepIllustration({ step }: { step: RideStepName }): ReactElement {
  const Drawing = DRAWINGS_BY_STEP[step];
  const colors = useIllustrationColors();
  return (
    <View aria-hidden>
      <Canvas width={SIZE} viewBoxWidth={SIZE} viewBoxHeight={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={radii.card} fill={colors.backdrop} />
        <Drawing />
      </Canvas>
    </View>
  );
}
