import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Jeep } from './Jeep';
import { Backdrop, Canvas, Palm, Pin, Plate, Sparkle, useIllustrationColors } from './parts';

/** A check mark on a signboard under fiesta bunting. */
function ArrivedScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Palm x={30} y={126} scale={0.85} />
      <Palm x={162} y={126} scale={0.7} />
      <Path d="M22 14q78 34 156 0" stroke={colors.chromeShade} strokeWidth={1.4} />
      <Path d="m32 18 13 5-11 11Zm61 13h14l-7 13Zm62-8 13-5-2 16Z" fill={colors.brand} />
      <Path d="m52 25 13 3-10 12Zm62 5.5 14-1.5-5 14Z" fill={colors.yellow} />
      <Path d="m72 29 14 1.5L77 43Zm63-1 13-3-3 15Z" fill={colors.success} />
      <Path
        d="M74 100v26m52-26v26"
        stroke={colors.chromeShade}
        strokeWidth={3.5}
        strokeLinecap="butt"
      />
      <Plate x={52} y={58} width={96} height={44}>
        <Circle cx={24} cy={22} r={13.5} fill={colors.success} stroke="none" />
        <Path d="m18 22.5 4.3 4.3L30.5 18" strokeWidth={3.4} />
        <Path d="M47 17h36" strokeWidth={4.4} />
        <Path d="M47 28h22" stroke={colors.guide} strokeWidth={3.4} />
      </Plate>
      <Sparkle x={163} y={56} />
      <Sparkle x={39} y={52} scale={0.7} />
    </>
  );
}

/** A jeep with a steaming engine behind a traffic cone. */
function ErrorScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Jeep x={14} y={126} scale={0.82} />
      <G fill={colors.chromeShade}>
        <Circle cx={150} cy={84} r={3} />
        <Circle cx={156} cy={73} r={5} />
        <Path d="M146 62a10 10 0 0 1-2-19 14 14 0 0 1 26-6 12.5 12.5 0 0 1 2 25Z" />
      </G>
      <Path d="M159 38v10m0 7v.1" stroke={colors.white} strokeWidth={4} />
      <Path d="m166 123 8-26q2-3 4 0l8 26Z" fill={colors.brand} />
      <Path d="M171.2 106h9.6l2.1 7h-13.8Z" fill={colors.white} />
      <Path d="M164 124h24" stroke={colors.brandShade} strokeWidth={4} />
    </>
  );
}

/** A full jeep passing coconut palms. */
function JeepScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Palm x={160} y={104} scale={1.3} />
      <Palm x={25} y={80} scale={0.95} />
      <Path
        d="M82 22q4-4 7 1 3-5 7-1m6 8q3-3 5 1 2-4 5-1"
        stroke={colors.guide}
        strokeWidth={1.4}
      />
      <Jeep x={12} y={126} />
    </>
  );
}

/** A pin on a folded map with a route. */
function LocationScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Path d="m48 66 34-7 36 7 34-7 18 55-46 9-48-9-46 9Z" fill={colors.paper} />
      <Path d="m82 59 36 7 6 57-48-9Z" fill={colors.paperShade} />
      <Path
        d="m48 66 34-7 36 7 34-7 18 55-46 9-48-9-46 9ZM42 84l38-8 40 8 38-7M65 63l-11 55m81-55 12 55"
        stroke={colors.ground}
        strokeWidth={1.5}
      />
      <Ellipse cx={104} cy={91} rx={21} ry={8} fill={colors.brand} opacity={0.2} />
      <Ellipse cx={104} cy={91} rx={10} ry={3.8} fill={colors.brand} opacity={0.45} />
      <Path d="m50 106 28-6 44 9 28-7" stroke={colors.brand} strokeWidth={4} />
      <G fill={colors.white} stroke={colors.ink} strokeWidth={2.4}>
        <Circle cx={50} cy={106} r={4} />
        <Circle cx={150} cy={102} r={4} />
      </G>
      <Pin x={104} y={91} scale={1.65} />
      <Path
        d="M69 35a38 38 0 0 0-3 15m73-15a38 38 0 0 1 3 15M60 30a48 48 0 0 0-4 20m92-20a48 48 0 0 1 4 20"
        stroke={colors.yellow}
        strokeWidth={2.6}
      />
    </>
  );
}

/** A magnifying glass over a post of signboards. */
function NoMatchScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Path d="M84 18v108" stroke={colors.chromeShade} strokeWidth={3.5} strokeLinecap="butt" />
      <G transform="rotate(-4 84 34)">
        <Plate x={48} y={23} width={72} height={22}>
          <Path d="M11 11h16m7 0h27" strokeWidth={3.6} />
        </Plate>
      </G>
      <G transform="rotate(3 84 61)">
        <Plate x={42} y={50} width={80} height={22}>
          <Path d="M11 11h28m7 0h23" strokeWidth={3.6} />
        </Plate>
      </G>
      <G transform="rotate(-2 84 88)">
        <Plate x={52} y={77} width={66} height={22}>
          <Path d="M11 11h12m7 0h25" strokeWidth={3.6} />
        </Plate>
      </G>
      <Path d="m147 98 18 20" stroke={colors.brandShade} strokeWidth={9} />
      <Circle cx={128} cy={77} r={25} fill={colors.glass} stroke={colors.brand} strokeWidth={6.5} />
      <Path d="m120 69 16 16m0-16-16 16" stroke={colors.ink} strokeWidth={4.4} />
    </>
  );
}

/** A route that breaks off at a signboard with a question mark. */
function NoTripScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Path
        d="M84 70v56m32-56v56"
        stroke={colors.chromeShade}
        strokeWidth={3.5}
        strokeLinecap="butt"
      />
      <G transform="rotate(-5 100 52)">
        <Plate x={60} y={28} width={80} height={46}>
          <Path d="M33 17a7 7 0 1 1 11 5.7c-2.5 1.7-4 2.6-4 5.3m0 7.5v.1" strokeWidth={4.4} />
          <Path d="M12 23h11m34 0h11" stroke={colors.guide} strokeWidth={3.4} />
        </Plate>
      </G>
      <Path d="M33 113c16 2 14-20 36-17" stroke={colors.brand} strokeWidth={5} />
      <Path
        d="M129 96c18-1 12 24 33 25"
        stroke={colors.guide}
        strokeWidth={3}
        strokeDasharray="0.1 7"
      />
      <Circle cx={27} cy={112} r={7} fill={colors.white} stroke={colors.brand} strokeWidth={4} />
      <Pin x={170} y={123} scale={0.95} />
    </>
  );
}

/** A jeep that drives on under a crossed-out signal. */
function OfflineScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Palm x={168} y={126} scale={0.8} />
      <Path
        d="M76 60a14 14 0 0 1-1-28 23 23 0 0 1 44-6 17 17 0 0 1 5 34Z"
        fill={colors.paper}
        stroke={colors.ground}
        strokeWidth={1.5}
      />
      <Path
        d="M85 36a21 21 0 0 1 29 0m-23 7a12 12 0 0 1 17 0m-8.5 7v.1"
        stroke={colors.guide}
        strokeWidth={3.8}
      />
      <Path d="m87 25 25 27" stroke={colors.paper} strokeWidth={8} />
      <Path d="m87 25 25 27" stroke={colors.brand} strokeWidth={3.8} />
      <Path d="M18 98h14m-20 8h20m-10 8h10" stroke={colors.ground} strokeWidth={2} />
      <Jeep x={40} y={126} scale={0.68} />
    </>
  );
}

/** Two hanging signboards, for home and for a favourite place. */
function SavedScene(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Backdrop />
      <Palm x={28} y={126} scale={0.75} />
      <Path
        d="m68 42 32-24 32 21M74 70v14m52-17v19"
        stroke={colors.chromeShade}
        strokeWidth={1.8}
      />
      <Circle
        cx={100}
        cy={18}
        r={4.5}
        fill={colors.chrome}
        stroke={colors.chromeShade}
        strokeWidth={1.8}
      />
      <G transform="rotate(-3 100 55)">
        <Plate x={50} y={39} width={100} height={33}>
          <Path d="m12 16 8-7 8 7v8h-5.5v-6h-5v6H12Z" fill={colors.white} />
          <Path d="M37 16.5h30" strokeWidth={4.4} />
        </Plate>
        <Path d="M125 38a2 2 0 0 1 2-2h12a2 2 0 0 1 2 2v25l-8-6-8 6Z" fill={colors.brand} />
      </G>
      <G transform="rotate(3 100 96)">
        <Plate x={58} y={81} width={84} height={30}>
          <Path
            d="m18 7.5 2.3 5 5.4.6-4 3.7 1.1 5.4-4.8-2.7-4.8 2.7 1.1-5.4-4-3.7 5.4-.6Z"
            fill={colors.yellow}
            stroke={colors.yellow}
          />
          <Path d="M35 15h13m8 0h16" strokeWidth={4.4} />
        </Plate>
      </G>
      <Sparkle x={166} y={36} scale={1.2} />
      <Sparkle x={176} y={53} scale={0.7} />
    </>
  );
}

const SCENES_BY_NAME = {
  arrived: ArrivedScene,
  error: ErrorScene,
  jeep: JeepScene,
  location: LocationScene,
  noMatch: NoMatchScene,
  noTrip: NoTripScene,
  offline: OfflineScene,
  saved: SavedScene,
};

type IllustrationName = keyof typeof SCENES_BY_NAME;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** A decorative drawing, hidden from screen readers. */
export function Illustration({ name, width = 200 }: IllustrationProps): ReactElement {
  const Scene = SCENES_BY_NAME[name];
  return (
    <View aria-hidden>
      <Canvas width={width} viewBoxWidth={200} viewBoxHeight={132}>
        <Scene />
      </Canvas>
    </View>
  );
}
