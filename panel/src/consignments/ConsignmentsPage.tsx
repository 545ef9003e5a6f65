import { statusSchema, type Consignment } from '@arriero/core/consignment/consignment';
import { consignmentFilterSchema, searchReplySchema } from '@arriero/core/consignment/search';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useApi, usePagedApi } from '../api/queries';
import { LinkButton } from '../common/Button';
import { DownloadButton } from '../common/DownloadButton';
import { CheckFilter, Filters, InputFilter, SelectFilter } from '../common/filters';
import { QueryResult, NextPageButton } from '../common/QueryResult';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { Table, TwoLineCell, type Column } from '../common/Table';
import { useFilters } from '../common/useFilters';
import { EvidenceExport } from '../compliance/EvidenceExport';
import { useFormat, useLanguage } from '../i18n/format';
import { DriverFilter } from '../users/DriverFilter';
import { DocumentLinks } from './DocumentLinks';
import { FirstSteps } from './FirstSteps';
import { StatusChip } from './StatusChip';
import { useTripColumns } from './tripColumns';

function ConsignmentTable({ consignments }: { consignments: Consignment[] }) {
  const { t } = useTranslation();
  const columns: Column<Consignment>[] = [
    {
      title: t('consignments.number'),
      cell: ({ id, number, reference }) => (
        <TwoLineCell
          primary={
            <Link className="link whitespace-nowrap font-bold" to={`/consignments/${id}`}>
              {number}
            </Link>
          }
          secondary={reference}
        />
      ),
    },
    ...useTripColumns<Consignment>(({ driverName }) => driverName),
    {
      title: t('consignments.status'),
      cell: ({ status, flags }) => (
        <TwoLineCell
          primary={<StatusChip status={status} />}
          secondary={flags.length > 0 && <b className="text-stop">{t('consignments.flagged')}</b>}
        />
      ),
      kind: 'nowrap',
    },
    { title: t('consignments.documents'), cell: (row) => <DocumentLinks consignment={row} /> },
  ];
  return (
    <Table
      label={t('consignments.title')}
      columns={columns}
      rows={consignments}
      getRowKey={({ id }) => id}
      empty={
        <>
          {t('common.noMatches')}{' '}
          <LinkButton variant="link" to="/consignments">
            {t('consignments.clearFilters')}
          </LinkButton>
        </>
      }
    />
  );
}

/** Announces flagged consignments, which may not be on the list's first page. */
function AttentionNotice() {
  const { t } = useTranslation();
  const { data } = useApi('/consignments/search', searchReplySchema, { flagged: true, limit: 1 });
  if (!data?.consignments.length) return null;
  const showButton = <LinkButton to="?flagged=true">{t('consignments.showFlagged')}</LinkButton>;
  return (
    <Notice tone="warning" action={showButton}>
      {t('consignments.someFlagged')}
    </Notice>
  );
}

export function ConsignmentsPage() {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const filter = useFilters(consignmentFilterSchema);
  const search = usePagedApi('/consignments/search', searchReplySchema, filter);
  const isUnfiltered = Object.keys(filter).length === 0 && !search.isPlaceholderData;
  const statusOptions = statusSchema.options.map((value) => ({
    value,
    label: format.status(value),
  }));

  const importLink = <LinkButton to="/consignments/import">{t('imports.open')}</LinkButton>;

  if (isUnfiltered && search.data?.pages[0]?.consignments.length === 0) {
    return (
      <Page title={t('consignments.title')} actions={importLink}>
        <FirstSteps />
      </Page>
    );
  }
  return (
    <Page
      title={t('consignments.title')}
      actions={
        <>
          <EvidenceExport from={filter.from} to={filter.to} />
          <DownloadButton
            path="/admin/exports/consignments"
            query={{ ...filter, language }}
            fileName={`${t('consignments.title')}.xlsx`}
          >
            {t('common.export')}
          </DownloadButton>
          {importLink}
          <LinkButton to="/consignments/new" variant="primary">
            {t('consignments.new')}
          </LinkButton>
        </>
      }
    >
      {!filter.flagged && <AttentionNotice />}
      <Filters>
        <InputFilter
          type="search"
          name="q"
          label={t('common.search')}
          placeholder={t('consignments.search')}
        />
        <SelectFilter
          name="status"
          label={t('consignments.status')}
          options={[{ value: '', label: t('common.all') }, ...statusOptions]}
        />
        <DriverFilter />
        <InputFilter type="date" name="from" label={t('consignments.from')} />
        <InputFilter type="date" name="to" label={t('consignments.to')} />
        <CheckFilter name="flagged" label={t('consignments.flagged')} />
      </Filters>
      <QueryResult query={search}>
        {({ pages }) => (
          <ConsignmentTable consignments={pages.flatMap((page) => page.consignments)} />
        )}
      </QueryResult>
      <NextPageButton query={search} />
    </Page>
  );
}
