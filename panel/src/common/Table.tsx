import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const PAGE_SIZE = 100;

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** `numeric` is right-aligned; `wide` takes a full line in a narrow window. */
  kind?: 'numeric' | 'nowrap' | 'wide';
}

interface Props<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey?: (row: Row) => string;
  /** Shown in place of a table with no rows. */
  empty?: ReactNode;
}

const KIND_CLASSES = {
  numeric: 'tabular-nums md:whitespace-nowrap md:text-right',
  nowrap: 'md:whitespace-nowrap',
  wide: 'col-span-2 md:min-w-48',
};
const getCellClasses = (kind?: keyof typeof KIND_CLASSES) =>
  `md:px-2 md:py-2.5 ${kind ? KIND_CLASSES[kind] : ''}`;

export function Table<Row>({ label, columns, rows, getRowKey, empty }: Props<Row>) {
  if (rows.length === 0) {
    return <p className="rounded-2xl bg-tile px-6 py-10 text-center text-soft">{empty}</p>;
  }
  return (
    // Focusable, so that a keyboard can scroll a table wider than the window.
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-x-auto">
      <table aria-label={label} className="responsive-table w-full text-left">
        <thead>
          <tr className="border-b border-line text-sm">
            {columns.map(({ title, kind }) => (
              <th key={title} scope="col" className={getCellClasses(kind)}>
                {title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr
              key={getRowKey?.(row) ?? index}
              className="border-b border-rule last:border-0 md:hover:bg-wash"
            >
              {columns.map(({ title, kind, cell }) => (
                <td key={title} data-label={title} className={getCellClasses(kind)}>
                  {cell(row) || '–'}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A table of in-memory rows that renders one more page at a time. */
export function PagedTable<Row>({ rows, ...tableProps }: Props<Row>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <Table {...tableProps} rows={rows.slice(0, visibleCount)} />
      {rows.length > visibleCount && (
        <div className="text-center">
          <Button onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
            {t('common.showMore')}
          </Button>
        </div>
      )}
    </>
  );
}

/** A cell with a primary value above a secondary one. */
export const TwoLineCell = ({
  primary,
  secondary,
}: {
  primary: ReactNode;
  secondary: ReactNode;
}) => (
  <>
    <div>{primary || '–'}</div>
    <div className="text-sm text-soft">{secondary}</div>
  </>
);
