import { isDeepStrictEqual } from 'node:util';

import type { ReactElement } from 'react';

import type { Dataset, RouteLine } from '@/domain/dataset/types';
import { measureDistanceM, measurePathLengthM } from '@/domain/geo/distance';
import { formatDistance, formatSignboard } from '@/i18n/format';

import type { Change, Review } from './buildReview';
import {
  findUnsharedPieces,
  isPathReversed,
  listDrivenPieces,
  type PathPiece,
} from './comparePaths';
import {
  Badge,
  FieldChanges,
  formatDifference,
  RouteCode,
  type FieldFormatters,
} from './primitives';
import { fitViewport, formatPathData, formatPoint, SvgMap, type Viewport } from './SvgMap';

/** In SVG units. */
const ARROW_SPACING = 56;
const MIN_LENGTH_CHANGE_M = 10;

const DIRECTION_NAMES: Record<RouteLine['direction'], string> = {
  loop: 'Loop',
  bidirectional: 'Both ways',
  oneway: 'One way',
};

const FIELD_FORMATTERS: FieldFormatters<RouteLine> = {
  Code: (route) => route.code,
  Name: (route) => route.name,
  Signboard: (route) => route.signboard,
  Area: (route) => route.area,
  Vehicles: (route) => route.vehicleKinds.join(', '),
  Direction: (route) => DIRECTION_NAMES[route.direction],
  Colour: (route) => route.color,
  'Fare zone': (route) => route.fareZoneId,
  Terminals: (route) =>
    route.terminals.map(({ name, isStand }) => (isStand ? `${name} (stand)` : name)).join(', '),
  Unconfirmed: (route) => (route.isUnconfirmed ? 'yes' : 'no'),
  'Unmapped end': (route) => route.unmappedEnd,
  Source: (route) => `${route.source}, ${route.sourceDate}, ${route.pathQuality}`,
};

export function RouteCard({
  review,
  change,
}: {
  review: Review;
  change: Change<RouteLine>;
}): ReactElement {
  const { before, after, latest } = change;
  const viewport = fitViewport([...latest.path, ...(before?.path ?? [])]);
  const isSameOnMap = (['path', 'direction', 'terminals', 'active'] as const).every((field) =>
    isDeepStrictEqual(before?.[field], after?.[field]),
  );
  return (
    <article className="card">
      <h3>
        <RouteCode route={latest} />
        <span className="signboard">{formatSignboard(latest)}</span>
        <RouteBadges {...change} />
      </h3>
      {before && after && (
        <>
          <FieldChanges before={before} after={after} formatters={FIELD_FORMATTERS} />
          <StreetChanges before={before} after={after} />
        </>
      )}
      {!isSameOnMap && (
        <div className="columns">
          <RouteMap side="before" dataset={review.released} change={change} viewport={viewport} />
          <RouteMap side="after" dataset={review.working} change={change} viewport={viewport} />
        </div>
      )}
    </article>
  );
}

function RouteBadges({ before, after }: Change<RouteLine>): ReactElement {
  if (!before) return <Badge tone="success" text="Added" />;
  if (!after) return <Badge tone="warning" text="Removed" />;
  const lengthBeforeM = measurePathLengthM(before.path);
  const growthM = measurePathLengthM(after.path) - lengthBeforeM;
  const percentage = Math.round((100 * Math.abs(growthM)) / lengthBeforeM);
  return (
    <>
      {before.active && !after.active && <Badge tone="warning" text="Suspended" />}
      {!before.active && after.active && <Badge tone="success" text="Resumed" />}
      {isPathReversed(before, after) && <Badge tone="warning" text="Direction reversed" />}
      {Math.abs(growthM) >= MIN_LENGTH_CHANGE_M && (
        <Badge
          tone="accent"
          text={`${formatDifference(growthM, formatDistance)} (${percentage}%)`}
        />
      )}
    </>
  );
}

/** Lists only the street names that one side lacks, because a route has dozens. */
function StreetChanges({ before, after }: { before: RouteLine; after: RouteLine }): ReactElement {
  const isShared = (name: string | null): boolean =>
    [before, after].every((route) => route.streets.some((street) => street.name === name));
  const formatStreets = (route: RouteLine): string => {
    const names = new Set(route.streets.map((street) => street.name));
    return [...names].filter((name) => name && !isShared(name)).join(', ');
  };
  return <FieldChanges before={before} after={after} formatters={{ Streets: formatStreets }} />;
}

interface RouteMapProps {
  side: 'before' | 'after';
  dataset: Dataset;
  change: Change<RouteLine>;
  viewport: Viewport;
}

function RouteMap({ side, dataset, change, viewport }: RouteMapProps): ReactElement {
  const route = change[side];
  const otherRoute = side === 'before' ? change.after : change.before;
  const description = route ? describePath(route) : 'No route';
  const unsharedPieces = route && otherRoute ? findUnsharedPieces(route, otherRoute) : [];
  const labels = route?.terminals.map(({ name, pathIndex }) => ({
    point: route.path[pathIndex],
    text: name,
  }));
  return (
    <figure>
      <figcaption>
        <strong className="capitalized">{side}</strong> {description}
      </figcaption>
      <SvgMap dataset={dataset} viewport={viewport} description={description} labels={labels ?? []}>
        <path
          className={`unshared ${side}`}
          d={formatPathData(
            viewport,
            unsharedPieces.map(({ start, end }) => [start, end]),
          )}
        />
        {route && <RoutePath route={route} viewport={viewport} />}
      </SvgMap>
    </figure>
  );
}

/** Returns "15.9 km · Loop: Libertad → Bata → Libertad". */
function describePath({ path, direction, terminals, active }: RouteLine): string {
  const names = terminals.map((terminal) => terminal.name);
  const stops = direction === 'loop' ? [...names, ...names.slice(0, 1)] : names;
  const order = stops.join(direction === 'bidirectional' ? ' ⇄ ' : ' → ');
  const service = active ? `${DIRECTION_NAMES[direction]}: ${order}` : 'Not running';
  return `${formatDistance(measurePathLengthM(path))} · ${service}`;
}

function RoutePath({ route, viewport }: { route: RouteLine; viewport: Viewport }): ReactElement {
  const pathData = formatPathData(viewport, [route.path]);
  return (
    <g opacity={route.active ? 1 : 0.3}>
      <path className="casing" d={pathData} />
      <path className="route" d={pathData} stroke={route.color} />
      {selectArrowPieces(route, ARROW_SPACING * viewport.metresPerUnit).map((piece, index) => (
        // An arrow stands to the right of the line, so that a two-way street shows both.
        <path
          key={index}
          className="arrow"
          d="M8 -5l3.5 9l-3.5 -2l-3.5 2z"
          transform={`translate(${formatPoint(viewport, piece.start)}) rotate(${Math.round(piece.bearingDeg)})`}
        />
      ))}
    </g>
  );
}

function selectArrowPieces(route: RouteLine, spacingM: number): PathPiece[] {
  const selected: PathPiece[] = [];
  let offsetM = 0;
  for (const piece of listDrivenPieces(route)) {
    if (offsetM >= (selected.length + 0.5) * spacingM) selected.push(piece);
    offsetM += measureDistanceM(piece.start, piece.end);
  }
  return selected;
}
