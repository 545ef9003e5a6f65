import { ROLE_WORDING } from '@arriero/core/documents/wording';
import type { LedgerEntry } from '@arriero/core/expenses/ledger';
import { EXPENSE_TYPE_LABELS } from '@arriero/core/labels';
import type { Language } from '@arriero/core/language';
import type { ExportColumn } from './spreadsheet';

type Column = ExportColumn<Omit<LedgerEntry, 'currency'>>;

export function buildExpenseColumns(language: Language): Column[] {
  return [
    {
      title: { es: 'Fecha', en: 'Date' },
      width: 12,
      format: 'date',
      getValue: (row) => new Date(row.date),
    },
    { title: ROLE_WORDING.driver, width: 26, getValue: (row) => row.driverName },
    {
      title: { es: 'Tipo', en: 'Type' },
      width: 14,
      getValue: (row) => EXPENSE_TYPE_LABELS[language][row.type],
    },
    {
      title: { es: 'Importe (€)', en: 'Amount (€)' },
      width: 12,
      format: 'money',
      getValue: (row) => row.amountCents / 100,
    },
    { title: { es: 'Litros', en: 'Litres' }, width: 10, getValue: (row) => row.litres },
    {
      title: { es: 'Porte', en: 'Consignment' },
      width: 16,
      getValue: (row) => row.consignmentNumber,
    },
  ];
}
