import iconCodePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { createCanvas } from '@napi-rs/canvas';

import { categoryIcons } from '@/components/places/categoryIcons';
import {
  MAP_IMAGE_SCALE,
  mapImageNames,
  PLACE_IMAGE_PREFIX,
  type MapImage,
} from '@/services/map/assetTypes';
import { radii } from '@/theme/metrics';

import { createSdfRenderer, SDF_BUFFER, SDF_CUTOFF, SDF_RADIUS } from './sdf';

const ICON_FONT_MODULE =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const ICON_SIZE = 13;
const CHIP_WIDTH = 26;
const CHIP_HEIGHT = 18;

function encodeSdfImage(distances: Uint8ClampedArray, width: number): MapImage {
  const canvas = createCanvas(width, distances.length / width);
  const context = canvas.getContext('2d');
  const pixels = context.createImageData(canvas.width, canvas.height);
  distances.forEach((distance, index) => (pixels.data[index * 4 + 3] = distance));
  context.putImageData(pixels, 0, 0);
  return { uri: canvas.toDataURL('image/png'), isSdf: true };
}

/** Returns the signed distance in dp to the chip's outline, from a point relative to its centre. */
function measureChipDistance(x: number, y: number): number {
  const excessX = Math.max(Math.abs(x) - CHIP_WIDTH / 2 + radii.chip, 0);
  const excessY = Math.max(Math.abs(y) - CHIP_HEIGHT / 2 + radii.chip, 0);
  return Math.hypot(excessX, excessY) - radii.chip;
}

function renderChipImage(): MapImage {
  const width = (CHIP_WIDTH + 2 * SDF_BUFFER) * MAP_IMAGE_SCALE;
  const height = (CHIP_HEIGHT + 2 * SDF_BUFFER) * MAP_IMAGE_SCALE;
  const distances = new Uint8ClampedArray(width * height).map((_, index) => {
    const x = ((index % width) + 0.5 - width / 2) / MAP_IMAGE_SCALE;
    const y = (Math.floor(index / width) + 0.5 - height / 2) / MAP_IMAGE_SCALE;
    return 255 * (1 - SDF_CUTOFF - measureChipDistance(x, y) / SDF_RADIUS);
  });
  return encodeSdfImage(distances, width);
}

/** Renders the images that take their colour from a layer: the route chip and category icons. */
export function renderSdfImages(): Record<string, MapImage> {
  const fontPath = require.resolve(ICON_FONT_MODULE);
  const renderer = createSdfRenderer('Ionicons', fontPath, ICON_SIZE, MAP_IMAGE_SCALE);
  const images = { [mapImageNames.chip]: renderChipImage() };
  for (const [category, iconName] of Object.entries(categoryIcons)) {
    const { data, width } = renderer.draw(String.fromCodePoint(iconCodePoints[iconName]));
    images[PLACE_IMAGE_PREFIX + category] = encodeSdfImage(data, width);
  }
  return images;
}
