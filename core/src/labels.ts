import type { Status } from './consignment/consignment';
import type { ExpenseType } from './expenses/expense';
import type { Language } from './language';

// Display names that the app, the panel and the exported spreadsheets share.

export const STATUS_LABELS: Record<Language, Record<Status, string>> = {
  en: {
    draft: 'Draft',
    assigned: 'Assigned',
    loading: 'Loading',
    in_transit: 'In transit',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  },
  es: {
    draft: 'Borrador',
    assigned: 'Asignado',
    loading: 'En carga',
    in_transit: 'En ruta',
    delivered: 'Entregado',
    cancelled: 'Cancelado',
  },
};

export const EXPENSE_TYPE_LABELS: Record<Language, Record<ExpenseType, string>> = {
  en: { fuel: 'Fuel', toll: 'Toll', meal: 'Meal' },
  es: { fuel: 'Combustible', toll: 'Peaje', meal: 'Dieta' },
};
