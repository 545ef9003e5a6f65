import { calendarDate } from '../fields';
import { fold } from './fold';

const MONTH_NAMES = [
  'enero january janvier',
  'febrero february fevrier',
  'marzo march mars',
  'abril april avril',
  'mayo may mai',
  'junio june juin',
  'julio july juillet',
  'agosto august aout',
  'septiembre setiembre september septembre',
  'octubre october octobre',
  'noviembre november novembre',
  'diciembre december decembre',
].map((names) => names.split(' '));

const ORDERS = [
  /^(?<year>\d{4}) (?<month>\d\d?) (?<day>\d\d?)$/,
  /^(?<day>\d\d?) (?<month>\d\d?|[a-z]{3,}) (?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?) (?<year>\d{4})$/,
];

const monthNumber = (month: string) =>
  Number(month) ||
  MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1;

/**
 * A date as people write it in Spanish, English or French, as `YYYY-MM-DD`; null if it is none.
 * In figures the day comes before the month, unless the year leads.
 */
export function parseDate(text: string): string | null {
  const parts = (fold(text).match(/\d+|[a-z]+/g) ?? [])
    .filter((part) => !/^(de|del|of|st|nd|rd|th|er)$/.test(part))
    .join(' ');
  const { year, month, day } = ORDERS.map((order) => order.exec(parts)).find(Boolean)?.groups ?? {};
  if (!year || !month || !day) return null;
  const date = [year.padStart(4, '20'), monthNumber(month), day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return calendarDate.safeParse(date).data ?? null;
}
