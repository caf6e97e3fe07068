import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Canvas } from './Canvas';
import { ArrivedScene } from './scenes/ArrivedScene';
import { ErrorScene } from './scenes/ErrorScene';
import { JeepScene } from './scenes/JeepScene';
import { LocationScene } from './scenes/LocationScene';
import { NoMatchScene } from './scenes/NoMatchScene';
import { NoTripScene } from './scenes/NoTripScene';
import { OfflineScene } from './scenes/OfflineScene';
import { SavedScene } from './scenes/SavedScene';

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
