import { compact } from '@arriero/core/directory/identifiers';
import { fold } from '@arriero/core/typed/fold';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useParams } from 'react-router';
import { z } from 'zod';
import { LinkButton } from './Button';
import { CheckFilter, Filters, InputFilter } from './filters';
import { Page } from './Page';
import { PagedTable, type Column } from './Table';
import { useFilters } from './useFilters';

const filterSchema = z.object({ q: z.string().optional(), inactive: z.stringbool().optional() });

interface Props<Row> {
  kind: 'clients' | 'vehicles' | 'users';
  records: Row[];
  /** The first column, which opens the record. */
  nameColumn: Column<Row>;
  columns: Column<Row>[];
  getSearchTexts: (record: Row) => (string | null)[];
  /** Archived or disabled. */
  isInactive: (record: Row) => boolean;
  /** The dialog at `/kind/new` and at `/kind/:id`. */
  renderEditor: (record?: Row) => ReactNode;
}

/** A company's clients, vehicles or users: few enough to search in the browser. */
export function RecordsPage<Row extends { id: string }>(props: Props<Row>) {
  const { kind, records, nameColumn, columns, getSearchTexts, isInactive, renderEditor } = props;
  const { t } = useTranslation();
  const { id } = useParams();
  const { search } = useLocation();
  const { q = '', inactive = false } = useFilters(filterSchema);

  const matchesQuery = (text: string | null) =>
    compact(fold(text ?? '')).includes(compact(fold(q)));
  const rows = records.filter(
    (row) => isInactive(row) === inactive && getSearchTexts(row).some(matchesQuery),
  );
  const selectedRecord = records.find((record) => record.id === id);
  const renderLink = (record: Row) => (
    <Link className="link font-bold" to={`/${kind}/${record.id}${search}`} preventScrollReset>
      {nameColumn.cell(record)}
    </Link>
  );

  return (
    <Page
      title={t(`${kind}.title`)}
      actions={
        <LinkButton variant="primary" to={`/${kind}/new${search}`}>
          {t(`${kind}.new`)}
        </LinkButton>
      }
    >
      <Filters>
        <InputFilter
          type="search"
          name="q"
          label={t('common.search')}
          placeholder={t(`${kind}.search`)}
        />
        <CheckFilter name="inactive" label={t(`${kind}.inactive`)} />
      </Filters>
      <PagedTable
        label={t(`${kind}.title`)}
        columns={[{ ...nameColumn, cell: renderLink }, ...columns]}
        rows={rows}
        getRowKey={(record) => record.id}
        empty={t(q || inactive ? 'common.noMatches' : `${kind}.empty`)}
      />
      <Fragment key={id}>
        {(selectedRecord || id === 'new') && renderEditor(selectedRecord)}
      </Fragment>
    </Page>
  );
}
