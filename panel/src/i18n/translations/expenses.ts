const en = {
  title: 'Expenses',
  month: 'Month',
  byDriver: 'Totals by driver',
  empty: 'No expenses in this month. Drivers add them in the app, with a photo of the receipt.',
  type: 'Type',
  total: 'Total',
  litres: 'Litres',
  amount: 'Amount',
  receipt: 'Receipt',
};

const es: typeof en = {
  title: 'Gastos',
  month: 'Mes',
  byDriver: 'Totales por conductor',
  empty:
    'No hay gastos en este mes. Los conductores los anotan en la app, con una foto del recibo.',
  type: 'Tipo',
  total: 'Total',
  litres: 'Litros',
  amount: 'Importe',
  receipt: 'Recibo',
};

export const expenses = { en, es };
