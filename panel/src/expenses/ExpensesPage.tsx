import {
  expenseFilterSchema,
  ledgerReplySchema,
  totalsReplySchema,
} from '@arriero/core/expenses/ledger';
import { lightFormat, subMonths } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, usePagedApi } from '../api/queries';
import { DownloadButton } from '../common/DownloadButton';
import { Filters, SelectFilter } from '../common/filters';
import { Page } from '../common/Page';
import { NextPageButton, QueryResult } from '../common/QueryResult';
import { useFilters } from '../common/useFilters';
import { useFormat, useLanguage } from '../i18n/format';
import { DriverFilter } from '../users/DriverFilter';
import { ExpenseTable, TotalsSection } from './tables';

const SELECTABLE_MONTH_COUNT = 72;

const toMonth = (date: Date) => lightFormat(date, 'yyyy-MM');

const listRecentMonths = (today: Date) =>
  Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) => toMonth(subMonths(today, index)));

export function ExpensesPage() {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const [today] = useState(() => new Date());
  const { month = toMonth(today), driverId } = useFilters(expenseFilterSchema);
  const filter = { month, driverId };
  const ledger = usePagedApi('/admin/expenses', ledgerReplySchema, filter);
  const totals = useApi('/admin/expenses/totals', totalsReplySchema, filter).data?.totals ?? [];
  const monthOptions = [...new Set([...listRecentMonths(today), month])].map((value) => ({
    value,
    label: format.month(value),
  }));

  return (
    <Page
      title={t('expenses.title')}
      actions={
        <DownloadButton
          path="/admin/exports/expenses"
          query={{ ...filter, language }}
          fileName={`${t('expenses.title')} ${month}.xlsx`}
        >
          {t('common.export')}
        </DownloadButton>
      }
    >
      <Filters>
        <SelectFilter name="month" label={t('expenses.month')} options={monthOptions} />
        <DriverFilter />
      </Filters>
      {totals.length > 0 && <TotalsSection totals={totals} />}
      <QueryResult query={ledger}>
        {({ pages }) => <ExpenseTable expenses={pages.flatMap((page) => page.expenses)} />}
      </QueryResult>
      <NextPageButton query={ledger} />
    </Page>
  );
}
