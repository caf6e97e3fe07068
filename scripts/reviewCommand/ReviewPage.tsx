import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ReactElement, ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { sumBy } from '@/domain/collections';
import type { Connection, Notice } from '@/domain/dataset/types';
import { colorsByScheme, type ColorScheme, type Tone } from '@/theme/colors';
import { mapColorsByScheme } from '@/theme/mapColors';
import { textStyles } from '@/theme/typography';

import type { Change, Review } from './buildReview';
import { LandmarksSection } from './LandmarksSection';
import { FaresSection, TripsSection } from './priceSections';
import { formatCount, Section, TableCard } from './primitives';
import { RouteCard } from './RouteCard';

const FIELD_NAMES: Record<Review['changedFields'][number], string> = {
  areas: 'an area’s name or outline',
  seaOutline: 'the sea’s outline',
  attribution: 'the attribution',
};

interface Total {
  label: string;
  count: number;
  sectionId: string;
  tone: Tone;
}

/** Returns a document without scripts or requests. React escapes every name in it. */
export function renderReviewPage(review: Review): string {
  return `<!doctype html>${renderToStaticMarkup(<ReviewPage review={review} />)}`;
}

export function listTotals(review: Review): Total[] {
  const { routes, farePeriods, landmarks, trips } = review;
  const ruleCount = sumBy(farePeriods, (period) => period.rules.length);
  return [
    { label: 'Routes', count: routes.length, sectionId: 'routes', tone: 'accent' },
    { label: 'Fare rules', count: ruleCount, sectionId: 'fares', tone: 'accent' },
    { label: 'Landmarks', count: landmarks.length, sectionId: 'landmarks', tone: 'accent' },
    {
      label: 'Other changes',
      count: countOtherChanges(review),
      sectionId: 'other',
      tone: 'accent',
    },
    { label: 'Trips lost', count: trips.lost.length, sectionId: 'trips', tone: 'warning' },
    { label: 'Trips gained', count: trips.gained.length, sectionId: 'trips', tone: 'success' },
    { label: 'Trips repriced', count: trips.repriced.length, sectionId: 'trips', tone: 'accent' },
  ];
}

function countOtherChanges({ notices, connections, changedFields }: Review): number {
  return notices.length + connections.length + changedFields.length;
}

function ReviewPage({ review }: { review: Review }): ReactElement {
  const { released, working, today } = review;
  const hasChanges = listTotals(review).some(({ count }) => count > 0);
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Pakadto data review</title>
        <style>{buildStyleSheet()}</style>
      </head>
      <body>
        <header>
          <span className="signboard">Pakadto</span>
          <h1>What publishing would change</h1>
          <p className="secondary">
            The working data of {today}, against version {released.version} of{' '}
            {released.publishedAt}.
          </p>
        </header>
        {hasChanges ? (
          <Changes review={review} />
        ) : (
          <main className="card empty">
            <h2>No changes</h2>
            <p className="secondary">The working data equals version {released.version}.</p>
          </main>
        )}
        <footer>
          <small>{working.attribution}</small>
        </footer>
      </body>
    </html>
  );
}

function Changes({ review }: { review: Review }): ReactElement {
  return (
    <main>
      <nav>
        {listTotals(review).map(({ label, count, sectionId, tone }) => (
          <a key={label} className="card" href={count > 0 ? `#${sectionId}` : undefined}>
            <strong className={count > 0 ? tone : 'neutral'}>{formatCount(count)}</strong> {label}
          </a>
        ))}
      </nav>
      {review.routes.length > 0 && (
        <Section
          id="routes"
          title="Routes"
          caption="Arrows show the driving direction. Red marks what is no longer driven, and green what is new."
        >
          {review.routes.map((change) => (
            <RouteCard key={change.latest.id} review={review} change={change} />
          ))}
        </Section>
      )}
      <FaresSection {...review} />
      <LandmarksSection {...review} />
      <OtherSection {...review} />
      <TripsSection {...review.trips} />
    </main>
  );
}

function OtherSection(review: Review): ReactNode {
  const { notices, connections, changedFields } = review;
  if (countOtherChanges(review) === 0) return null;
  return (
    <Section id="other" title="Other changes">
      <ChangeTable title="Notices" changes={notices} describe={describeNotice} />
      <ChangeTable title="Connections" changes={connections} describe={describeConnection} />
      {changedFields.length > 0 && (
        <p className="card">
          Changed: {changedFields.map((field) => FIELD_NAMES[field]).join('; ')}.
        </p>
      )}
    </Section>
  );
}

type Description = [headline: string, ...details: string[]];

interface ChangeTableProps<Item> {
  title: string;
  changes: Change<Item>[];
  describe: (item: Item) => Description;
}

function ChangeTable<Item>({ title, changes, describe }: ChangeTableProps<Item>): ReactElement {
  function renderCell(item: Item | undefined): ReactElement {
    if (!item) return <td className="secondary">None</td>;
    const [headline, ...details] = describe(item);
    return (
      <td>
        {headline}
        <small>{details.join(' · ')}</small>
      </td>
    );
  }

  const rows = changes.map(({ before, after }, index) => (
    <tr key={index}>
      {renderCell(before)}
      {renderCell(after)}
    </tr>
  ));
  return <TableCard title={title} columns={['Before', 'After']} rows={rows} />;
}

function describeNotice(notice: Notice): Description {
  const { text, translations = {}, routeIds, startDate, endDate, source } = notice;
  const routes = routeIds.join(', ') || 'all routes';
  const translatedTexts = Object.values(translations).flatMap((translation) => translation ?? []);
  return [text, `${startDate} to ${endDate}`, routes, source, ...translatedTexts];
}

function describeConnection({ mode, place, pickup, year, source }: Connection): Description {
  const points = [pickup, place].map(({ lat, lng }) => `${lat}, ${lng}`);
  return [`${pickup.name} ⇄ ${place.name}, by ${mode}`, points.join(' ⇄ '), `${source}, ${year}`];
}

/** Prepends the app's design tokens to review.css, as custom properties. */
function buildStyleSheet(): string {
  const fontSizes = Object.entries(textStyles).map(
    ([variant, { fontSize }]) => `--${variant}Size: ${fontSize}px;`,
  );
  const declareColors = (scheme: ColorScheme): string =>
    Object.entries({ ...mapColorsByScheme[scheme], ...colorsByScheme[scheme] })
      .map(([name, color]) => `--${name}: ${color};`)
      .join(' ');
  return `
    :root { ${fontSizes.join(' ')} ${declareColors('light')} }
    @media (prefers-color-scheme: dark) { :root { ${declareColors('dark')} } }
    ${readFileSync(path.join(__dirname, 'review.css'), 'utf8')}`;
}
