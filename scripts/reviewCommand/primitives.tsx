import { readableColor } from 'color2k';
import type { ReactElement, ReactNode } from 'react';

import type { RouteLine } from '@/domain/dataset/types';
import { formatSignboard } from '@/i18n/format';
import type { Tone } from '@/theme/colors';

const MAX_OPEN_ROW_COUNT = 10;

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** Formats a difference with its sign, as "+₱2" or "−1.3 km". */
export function formatDifference(difference: number, format: (value: number) => string): string {
  return `${difference < 0 ? '−' : '+'}${format(Math.abs(difference))}`;
}

interface SectionProps {
  id: string;
  title: string;
  caption?: string;
  children: ReactNode;
}

export function Section({ id, title, caption, children }: SectionProps): ReactElement {
  return (
    <section id={id}>
      <h2>{title}</h2>
      {caption && <p className="secondary">{caption}</p>}
      {children}
    </section>
  );
}

export function Badge({ tone, text }: { tone: Tone; text: string }): ReactElement {
  return <span className={`badge ${tone}`}>{text}</span>;
}

export function RouteCode({ route }: { route: RouteLine }): ReactElement {
  const style = { background: route.color, color: readableColor(route.color) };
  return (
    <span className="code" style={style} title={formatSignboard(route)}>
      {route.code}
    </span>
  );
}

/** Shows "before → after", or the one value if they are equal. */
export function Transition({ before, after }: { before: string; after: string }): ReactElement {
  if (before === after) return <span>{after}</span>;
  return (
    <span>
      <span className="secondary">{before} → </span>
      <strong>{after}</strong>
    </span>
  );
}

export type FieldFormatters<Item> = Record<string, (item: Item) => string | null | undefined>;

interface FieldChangesProps<Item> {
  before: Item;
  after: Item;
  /** By label. */
  formatters: FieldFormatters<Item>;
}

/** Lists the fields whose text differs. */
export function FieldChanges<Item>({
  before,
  after,
  formatters,
}: FieldChangesProps<Item>): ReactElement {
  return (
    <dl>
      {Object.entries(formatters)
        .filter(([, format]) => format(before) !== format(after))
        .map(([label, format]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>
              <Transition before={format(before) || 'none'} after={format(after) || 'none'} />
            </dd>
          </div>
        ))}
    </dl>
  );
}

interface TableProps {
  columns: string[];
  rows: ReactElement[];
}

/** Renders nothing without rows, and folds away the rows of a long table after the first few. */
export function TableCard({ title, columns, rows }: TableProps & { title: string }): ReactNode {
  if (rows.length === 0) return null;
  const foldedRows = rows.slice(MAX_OPEN_ROW_COUNT);
  return (
    <article className="card">
      <h3>
        {title} <Badge tone="neutral" text={formatCount(rows.length)} />
      </h3>
      <Table columns={columns} rows={rows.slice(0, MAX_OPEN_ROW_COUNT)} />
      {foldedRows.length > 0 && (
        <details>
          <summary>{formatCount(foldedRows.length)} more</summary>
          <Table columns={columns} rows={foldedRows} />
        </details>
      )}
    </article>
  );
}

function Table({ columns, rows }: TableProps): ReactElement {
  return (
    <div className="scroller">
      <table>
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={column}>{column}</th>
            ))}
          </tr>
        </thead>
        <tbody>{rows}</tbody>
      </table>
    </div>
  );
}
