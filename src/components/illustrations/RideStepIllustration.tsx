import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { radii } from '@/theme/metrics';

import { Canvas } from './Canvas';
import { AlightStep } from './steps/AlightStep';
import { HailStep } from './steps/HailStep';
import { PayStep } from './steps/PayStep';
import { ReadStep } from './steps/ReadStep';
import { useIllustrationColors } from './useIllustrationColors';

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
