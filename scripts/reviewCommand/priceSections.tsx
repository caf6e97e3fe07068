import type { ReactElement, ReactNode } from 'react';

import type { FareRule } from '@/domain/dataset/types';
import { computeFare } from '@/domain/fares/computeFare';
import { formatFare } from '@/i18n/format';

import type { Change, Review } from './buildReview';
import type { TripChange, TripChanges, TripSummary } from './compareTrips';
import { Badge, formatDifference, RouteCode, Section, TableCard, Transition } from './primitives';

const SAMPLE_DISTANCES_KM = [2, 6, 12];
const FARE_COLUMNS = ['Zone and vehicle', ...SAMPLE_DISTANCES_KM.map((km) => `${km} km`)];
const TRIP_COLUMNS = ['From', 'To', 'Before', 'After'];
/** `publish` asks for confirmation above the same ratio. */
const MAX_USUAL_CHANGE_RATIO = 0.25;

export function FaresSection({ farePeriods, today }: Review): ReactNode {
  if (farePeriods.length === 0) return null;
  return (
    <Section id="fares" title="Fares" caption="The regular fare of one ride.">
      {farePeriods.map(({ date, rules }) => (
        <TableCard
          key={date}
          title={date === today ? 'From today' : `From ${date}`}
          columns={FARE_COLUMNS}
          rows={rules.map((change) => (
            <FareRow key={change.latest.id} {...change} />
          ))}
        />
      ))}
    </Section>
  );
}

function FareRow({ before, after, latest }: Change<FareRule>): ReactElement {
  return (
    <tr>
      <td>
        <strong className="capitalized">
          {latest.zoneId}, {latest.vehicleKind}
        </strong>
        <small>
          {formatFare(latest.baseFare)} for {latest.baseKm} km, then {formatFare(latest.perKm)} a km
        </small>
        <small>
          {latest.source}, {latest.effectiveDate}
          {latest.isEstimated && ', estimated'}
        </small>
      </td>
      {SAMPLE_DISTANCES_KM.map((distanceKm) => {
        const [fareBefore, fareAfter] = [before, after].map(
          (rule) => rule && computeFare(rule, distanceKm * 1000, 'regular'),
        );
        return (
          <td key={distanceKm}>
            <Transition
              before={fareBefore ? formatFare(fareBefore) : 'none'}
              after={fareAfter ? formatFare(fareAfter) : 'none'}
            />{' '}
            <FareDifference before={fareBefore} after={fareAfter} />
          </td>
        );
      })}
    </tr>
  );
}

function FareDifference({ before, after }: { before?: number; after?: number }): ReactNode {
  if (before === undefined || after === undefined || before === after) return null;
  const tone = Math.abs(after - before) > MAX_USUAL_CHANGE_RATIO * before ? 'warning' : 'neutral';
  return <Badge tone={tone} text={formatDifference(after - before, formatFare)} />;
}

export function TripsSection(trips: TripChanges): ReactElement {
  const { lost, gained, repriced, landmarkCount, travelDate } = trips;
  const caption =
    `The app's recommended trip between each two of the ${landmarkCount} major landmarks, ` +
    `at the fares of ${travelDate}, with straight-line walks.`;
  return (
    <Section id="trips" title="Trips" caption={caption}>
      {Object.entries({ Lost: lost, Gained: gained, Repriced: repriced }).map(
        ([title, changes]) => (
          <TableCard
            key={title}
            title={title}
            columns={TRIP_COLUMNS}
            rows={changes.map((change, index) => (
              <TripRow key={index} {...change} />
            ))}
          />
        ),
      )}
      {lost.length + gained.length + repriced.length === 0 && (
        <p className="card">No trip is lost, gained or repriced.</p>
      )}
    </Section>
  );
}

function TripRow({ fromName, toName, before, after }: TripChange): ReactElement {
  return (
    <tr>
      <td>{fromName}</td>
      <td>{toName}</td>
      <td>
        <Trip trip={before} />
      </td>
      <td>
        <Trip trip={after} /> <FareDifference before={before?.fare} after={after?.fare} />
      </td>
    </tr>
  );
}

function Trip({ trip }: { trip: TripSummary | null }): ReactElement {
  if (!trip) return <span className="secondary">No jeepney trip</span>;
  if (trip.routes.length === 0) return <strong>Walk</strong>;
  return (
    <span className="trip">
      <strong>{formatFare(trip.fare)}</strong>
      {trip.routes.map((route) => (
        <RouteCode key={route.id} route={route} />
      ))}
    </span>
  );
}
