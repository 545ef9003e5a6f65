import { expenseTypeSchema } from '@arriero/core/expenses/expense';
import type { DriverTotals, LedgerEntry } from '@arriero/core/expenses/ledger';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../common/Button';
import { FilePreview } from '../common/FilePreview';
import { Section } from '../common/Page';
import { Table, type Column } from '../common/Table';
import { useFormat } from '../i18n/format';

export function TotalsSection({ totals }: { totals: DriverTotals[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const totalCents = totals.reduce((sum, { cents }) => sum + cents.all, 0);
  const columns: Column<DriverTotals>[] = [
    { title: t('fields.driver'), cell: ({ driverName }) => driverName },
    ...expenseTypeSchema.options.map((type): Column<DriverTotals> => ({
      title: format.expenseType(type),
      cell: ({ cents }) => format.money(cents[type]),
      kind: 'numeric',
    })),
    {
      title: t('expenses.total'),
      cell: ({ cents }) => <b>{format.money(cents.all)}</b>,
      kind: 'numeric',
    },
  ];
  return (
    <Section
      title={t('expenses.byDriver')}
      actions={<b className="px-2 text-lg tabular-nums">{format.money(totalCents)}</b>}
    >
      <Table
        label={t('expenses.byDriver')}
        columns={columns}
        rows={totals}
        getRowKey={({ driverId }) => driverId}
      />
    </Section>
  );
}

export function ExpenseTable({ expenses }: { expenses: LedgerEntry[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const columns: Column<LedgerEntry>[] = [
    { title: t('fields.date'), cell: ({ date }) => format.date(date), kind: 'nowrap' },
    { title: t('fields.driver'), cell: ({ driverName }) => driverName },
    { title: t('expenses.type'), cell: ({ type }) => format.expenseType(type) },
    {
      title: t('consignments.one'),
      cell: ({ consignmentId, consignmentNumber }) =>
        consignmentNumber && (
          <LinkButton variant="link" to={`/consignments/${consignmentId}`}>
            {consignmentNumber}
          </LinkButton>
        ),
    },
    {
      title: t('expenses.receipt'),
      cell: ({ receiptFileId, driverName, date }) => (
        <FilePreview
          fileId={receiptFileId}
          title={`${t('expenses.receipt')}, ${driverName}, ${format.date(date)}`}
        >
          {t('expenses.receipt')}
        </FilePreview>
      ),
    },
    {
      title: t('expenses.litres'),
      cell: ({ litres }) => litres !== null && format.number(litres),
      kind: 'numeric',
    },
    {
      title: t('expenses.amount'),
      cell: ({ amountCents }) => format.money(amountCents),
      kind: 'numeric',
    },
  ];
  return (
    <Table
      label={t('expenses.title')}
      columns={columns}
      rows={expenses}
      getRowKey={({ id }) => id}
      empty={t('expenses.empty')}
    />
  );
}
