import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { transparentize } from 'color2k';

import {
  ARROW_IMAGE_SIZE,
  MAP_IMAGE_SCALE,
  mapImageNames,
  type MapImage,
} from '@/services/map/assetTypes';
import { feederShapes } from '@/theme/feederShapes';
import { mapColorsByScheme } from '@/theme/mapColors';
import { pinShape } from '@/theme/pinShape';

/** Both colour schemes share the images. */
const { brand, feeder, markerRing } = mapColorsByScheme.light;

const FEEDER_DISC_SIZE = 28;
const FEEDER_ICON_SCALE = 0.7;
const HEADING_RADIUS = 44;
const POSITION_DISC_RADIUS = 11;

function renderImage(
  width: number,
  height: number,
  drawImage: (context: SKRSContext2D) => void,
): MapImage {
  const canvas = createCanvas(width * MAP_IMAGE_SCALE, height * MAP_IMAGE_SCALE);
  const context = canvas.getContext('2d');
  context.scale(MAP_IMAGE_SCALE, MAP_IMAGE_SCALE);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.strokeStyle = markerRing;
  drawImage(context);
  return { uri: canvas.toDataURL('image/png'), isSdf: false };
}

/** Points right, which a symbol on a line aligns with the line's direction. */
function drawArrow(context: SKRSContext2D): void {
  context.lineWidth = 1.7;
  context.stroke(new Path2D('M2.9 2 5.1 4 2.9 6'));
}

function drawPin(context: SKRSContext2D): void {
  const outline = new Path2D(pinShape.outlinePath);
  context.fillStyle = brand;
  context.fill(outline);
  context.lineWidth = pinShape.outlineWidth;
  context.stroke(outline);

  context.fillStyle = markerRing;
  context.arc(pinShape.hole.x, pinShape.hole.y, pinShape.hole.radius, 0, 2 * Math.PI);
  context.fill();
}

/** A sector that points north from the edge of the position disc. */
function drawHeading(context: SKRSContext2D): void {
  const [startAngle, endAngle] = [-0.68 * Math.PI, -0.32 * Math.PI];
  context.translate(HEADING_RADIUS, HEADING_RADIUS);
  const gradient = context.createRadialGradient(0, 0, POSITION_DISC_RADIUS, 0, 0, HEADING_RADIUS);
  gradient.addColorStop(0, transparentize(brand, 0.2));
  gradient.addColorStop(1, transparentize(brand, 1));
  context.fillStyle = gradient;
  context.arc(0, 0, HEADING_RADIUS, startAngle, endAngle);
  context.arc(0, 0, POSITION_DISC_RADIUS, endAngle, startAngle, true);
  context.fill();
}

function renderFeederImage(mode: keyof typeof feederShapes.pathsByMode): MapImage {
  const { fillPath, strokePath } = feederShapes.pathsByMode[mode];
  const radius = FEEDER_DISC_SIZE / 2;
  return renderImage(FEEDER_DISC_SIZE, FEEDER_DISC_SIZE, (context) => {
    context.translate(radius, radius);
    context.fillStyle = feeder;
    context.lineWidth = feederShapes.strokeWidth;
    context.arc(0, 0, radius - 1, 0, 2 * Math.PI);
    context.fill();
    context.stroke();

    context.scale(FEEDER_ICON_SCALE, FEEDER_ICON_SCALE);
    context.translate(-feederShapes.size / 2, -feederShapes.size / 2);
    context.fillStyle = markerRing;
    context.fill(new Path2D(fillPath), 'evenodd');
    context.stroke(new Path2D(strokePath));
  });
}

/** Renders the images that have fixed colours. */
export function renderMarkerImages(): Record<string, MapImage> {
  return {
    [mapImageNames.arrow]: renderImage(ARROW_IMAGE_SIZE, ARROW_IMAGE_SIZE, drawArrow),
    [mapImageNames.blank]: renderImage(6, 6, () => undefined),
    [mapImageNames.heading]: renderImage(2 * HEADING_RADIUS, 2 * HEADING_RADIUS, drawHeading),
    [mapImageNames.pin]: renderImage(pinShape.width, pinShape.height, drawPin),
    [mapImageNames.shuttle]: renderFeederImage('shuttle'),
    [mapImageNames.tricycle]: renderFeederImage('tricycle'),
  };
}
