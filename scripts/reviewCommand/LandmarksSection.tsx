import type { ReactElement, ReactNode } from 'react';

import type { Dataset, Landmark } from '@/domain/dataset/types';
import { toCompassDirection } from '@/domain/geo/compass';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg } from '@/domain/geo/distance';
import { formatDistance } from '@/i18n/format';

import { measureShiftM, type Review } from './buildReview';
import { FieldChanges, Section, TableCard, type FieldFormatters } from './primitives';
import { fitViewport, formatPathData, SvgMap } from './SvgMap';

const LIST_COLUMNS = ['Landmark', 'What and where'];

const FIELD_FORMATTERS: FieldFormatters<Landmark> = {
  Name: (landmark) => landmark.name,
  'Short name': (landmark) => landmark.shortName,
  Aliases: (landmark) => landmark.aliases.join(', '),
  Category: (landmark) => landmark.category,
  Where: describeLocation,
  Major: (landmark) => (landmark.isMajor ? 'yes' : 'no'),
};

interface KeptLandmark {
  before: Landmark;
  after: Landmark;
  shiftM: number;
}

export function LandmarksSection({ landmarks, working }: Review): ReactNode {
  if (landmarks.length === 0) return null;
  const removed = landmarks.filter(({ after }) => !after).map(({ latest }) => latest);
  const added = landmarks.filter(({ before }) => !before).map(({ latest }) => latest);
  const kept = landmarks.flatMap(({ before, after }) =>
    before && after ? { before, after, shiftM: measureShiftM(before, after) } : [],
  );
  const moved = kept
    .filter(({ shiftM }) => shiftM > 0)
    .sort((first, second) => second.shiftM - first.shiftM);
  const edited = kept.filter(({ before, after }) =>
    Object.values(FIELD_FORMATTERS).some((format) => format(before) !== format(after)),
  );
  return (
    <Section id="landmarks" title="Landmarks">
      {moved.length + removed.length > 0 && (
        <div className="columns">
          <LandmarkMap dataset={working} moved={moved} removed={removed} />
          <div>
            <TableCard title="Moved" columns={['Landmark', 'By']} rows={moved.map(renderMove)} />
            <TableCard title="Removed" columns={LIST_COLUMNS} rows={removed.map(renderLandmark)} />
          </div>
        </div>
      )}
      <TableCard title="Added" columns={LIST_COLUMNS} rows={added.map(renderLandmark)} />
      <TableCard title="Edited" columns={['Landmark', 'Change']} rows={edited.map(renderEdit)} />
    </Section>
  );
}

function describeLocation({ barangay, area }: Landmark): string {
  return barangay ? `${barangay}, ${area}` : area;
}

function renderLandmark(landmark: Landmark, index: number): ReactElement {
  return (
    <tr key={index}>
      <td>{landmark.name}</td>
      <td className="secondary capitalized">
        {landmark.category} · {describeLocation(landmark)}
      </td>
    </tr>
  );
}

function renderMove({ before, after, shiftM }: KeptLandmark, index: number): ReactElement {
  const direction = toCompassDirection(measureBearingDeg(toLatLng(before), toLatLng(after)));
  return (
    <tr key={index}>
      <td>{after.name}</td>
      <td>
        <strong>{shiftM < 10 ? 'Under 10 m' : formatDistance(shiftM)}</strong> {direction}
      </td>
    </tr>
  );
}

function renderEdit({ before, after }: KeptLandmark, index: number): ReactElement {
  return (
    <tr key={index}>
      <td>{after.name}</td>
      <td>
        <FieldChanges before={before} after={after} formatters={FIELD_FORMATTERS} />
      </td>
    </tr>
  );
}

interface LandmarkMapProps {
  dataset: Dataset;
  moved: KeptLandmark[];
  removed: Landmark[];
}

function LandmarkMap({ dataset, moved, removed }: LandmarkMapProps): ReactElement {
  const moves = moved.map(({ before, after }) => [toLatLng(before), toLatLng(after)]);
  const oldPoints = [...moved.map(({ before }) => before), ...removed].map(toLatLng);
  const viewport = fitViewport([...moves.flat(), ...oldPoints]);
  const labels = moved.map(({ after }) => ({ point: toLatLng(after), text: after.name }));
  return (
    <figure className="card">
      <figcaption>Red dots mark old positions. A line leads to the new one.</figcaption>
      <SvgMap
        dataset={dataset}
        viewport={viewport}
        description="Moved and removed landmarks"
        labels={labels}
      >
        <path className="move" d={formatPathData(viewport, moves)} />
        <path
          className="old-points"
          d={formatPathData(
            viewport,
            oldPoints.map((point) => [point, point]),
          )}
        />
      </SvgMap>
    </figure>
  );
}
