import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '../useIllustrationColors';

/** A peso coin on a banknote. */
export function PayStep(): ReactElement {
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
