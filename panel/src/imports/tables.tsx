import type { ImportProblem, ImportRow } from '@arriero/core/imports/report';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common/Chip';
import { PagedTable, Table, TwoLineCell, type Column } from '../common/Table';
import { StatusChip } from '../consignments/StatusChip';
import { useTripColumns } from '../consignments/tripColumns';
import { joinParts, useFormat } from '../i18n/format';

export function ProblemTable({ problems }: { problems: ImportProblem[] }) {
  const { t } = useTranslation();
  const columns: Column<ImportProblem>[] = [
    { title: t('imports.row'), cell: ({ row }) => row, kind: 'nowrap' },
    { title: t('imports.column'), cell: ({ column }) => column },
    { title: t('imports.value'), cell: ({ value }) => value },
    {
      title: t('imports.cause'),
      kind: 'wide',
      cell: ({ cause, limit, otherRow }) => t(`problems.faults.${cause}`, { limit, otherRow }),
    },
  ];
  return <Table label={t('imports.problemList')} columns={columns} rows={problems} />;
}

export function PreviewTable({ rows }: { rows: ImportRow[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const columns: Column<ImportRow>[] = [
    { title: t('imports.row'), cell: ({ row }) => row, kind: 'nowrap' },
    { title: t('fields.reference'), cell: ({ reference }) => reference },
    ...useTripColumns<ImportRow>(({ driver }) => driver?.name),
    {
      title: t('consignments.goods'),
      kind: 'wide',
      cell: ({ goodsLines }) =>
        goodsLines.map(({ description, packages, grossKg }, index) => (
          <TwoLineCell
            key={index}
            primary={description}
            secondary={joinParts(
              t('consignments.packages', { count: packages }),
              format.kg(grossKg),
            )}
          />
        )),
    },
    {
      title: t('fields.price'),
      cell: ({ priceCents }) => priceCents !== null && format.money(priceCents),
      kind: 'numeric',
    },
    {
      title: t('consignments.status'),
      cell: ({ alreadyImported, driver }) =>
        alreadyImported ? (
          <Chip>{t('imports.alreadyImported')}</Chip>
        ) : (
          <StatusChip status={driver ? 'assigned' : 'draft'} />
        ),
    },
  ];
  return <PagedTable label={t('imports.preview')} columns={columns} rows={rows} />;
}
