import type { ReactElement, ReactNode } from 'react';

import type { Dataset } from '@/domain/dataset/types';
import { computeBounds, getBoundsCenter } from '@/domain/geo/bounds';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { createProjection, type PlanarPoint } from '@/domain/geo/projection';
import { formatDistance } from '@/i18n/format';

const WIDTH = 520;
const HEIGHT = 440;
const PADDING = 40;
const MIN_METRES_PER_UNIT = 3;
const SCALE_BAR_LENGTHS_M = [10_000, 5000, 2000, 1000, 500, 200];
const MAX_SCALE_BAR_WIDTH = 110;
const LABEL_SPACING = { x: 170, y: 34 };

/** Converts coordinates to SVG units. */
export interface Viewport {
  metresPerUnit: number;
  project: (point: LatLng) => PlanarPoint;
}

export interface MapLabel {
  point: LatLng;
  text: string;
}

export function fitViewport(points: LatLng[]): Viewport {
  const bounds = computeBounds(points);
  const projection = createProjection(getBoundsCenter(bounds));
  const corner = projection.project([bounds.north, bounds.east]);
  const metresPerUnit = Math.max(
    corner.x / (WIDTH / 2 - PADDING),
    corner.y / (HEIGHT / 2 - PADDING),
    MIN_METRES_PER_UNIT,
  );
  return {
    metresPerUnit,
    project(point) {
      const { x, y } = projection.project(point);
      return { x: WIDTH / 2 + x / metresPerUnit, y: HEIGHT / 2 - y / metresPerUnit };
    },
  };
}

export function formatPoint(viewport: Viewport, point: LatLng): string {
  const { x, y } = viewport.project(point);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function formatPathData(viewport: Viewport, lines: LatLng[][]): string {
  return lines
    .map((line) => `M${line.map((point) => formatPoint(viewport, point)).join('L')}`)
    .join('');
}

interface SvgMapProps {
  /** Supplies the base map: the sea, the roads that routes use, and the major landmarks. */
  dataset: Dataset;
  viewport: Viewport;
  description: string;
  /** In order of priority. A label that would overlap an earlier one is left out. */
  labels: MapLabel[];
  children: ReactNode;
}

export function SvgMap({
  dataset,
  viewport,
  description,
  labels,
  children,
}: SvgMapProps): ReactElement {
  const landmarkLabels = dataset.landmarks
    .filter((landmark) => landmark.isMajor)
    .map((landmark) => ({ point: toLatLng(landmark), text: landmark.shortName ?? landmark.name }));
  const paths = dataset.routes.map((route) => route.path);
  const visibleLabels = selectLabels(viewport, [...labels, ...landmarkLabels]);
  const renderLabels = (isProminent: boolean): ReactElement[] =>
    visibleLabels
      .filter((label) => labels.includes(label) === isProminent)
      .map((label, index) => (
        <Label key={index} viewport={viewport} label={label} isProminent={isProminent} />
      ));
  return (
    <svg className="map" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} role="img" aria-label={description}>
      <path className="sea" d={formatPathData(viewport, [dataset.seaOutline])} />
      <path className="roads" d={formatPathData(viewport, paths)} />
      {renderLabels(false)}
      {children}
      {renderLabels(true)}
      <ScaleBar metresPerUnit={viewport.metresPerUnit} />
    </svg>
  );
}

function selectLabels(viewport: Viewport, labels: MapLabel[]): MapLabel[] {
  const selected: MapLabel[] = [];
  for (const label of labels) {
    const { x, y } = viewport.project(label.point);
    const isVisible = x > 0 && x < WIDTH && y > PADDING / 2 && y <= HEIGHT - PADDING + 1;
    const isOverlapping = selected
      .map(({ point }) => viewport.project(point))
      .some(
        (other) =>
          Math.abs(other.x - x) < LABEL_SPACING.x && Math.abs(other.y - y) < LABEL_SPACING.y,
      );
    if (isVisible && !isOverlapping) selected.push(label);
  }
  return selected;
}

interface LabelProps {
  viewport: Viewport;
  label: MapLabel;
  isProminent: boolean;
}

function Label({ viewport, label, isProminent }: LabelProps): ReactElement {
  const isNearRightEdge = viewport.project(label.point).x > WIDTH - LABEL_SPACING.x;
  return (
    <g
      className={isProminent ? 'label prominent' : 'label'}
      transform={`translate(${formatPoint(viewport, label.point)})`}
    >
      <circle r={isProminent ? 4.5 : 2} />
      <text x={isNearRightEdge ? -10 : 10} y={4} textAnchor={isNearRightEdge ? 'end' : 'start'}>
        {label.text}
      </text>
    </g>
  );
}

function ScaleBar({ metresPerUnit }: { metresPerUnit: number }): ReactElement {
  const [lengthM] = SCALE_BAR_LENGTHS_M.filter((m) => m <= MAX_SCALE_BAR_WIDTH * metresPerUnit);
  return (
    <g className="label" transform={`translate(14 ${HEIGHT - 12})`}>
      <path className="scale" d={`M0 -4V0h${(lengthM / metresPerUnit).toFixed(1)}v-4`} />
      <text x={4} y={-5}>
        {formatDistance(lengthM)}
      </text>
    </g>
  );
}
