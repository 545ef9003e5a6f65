import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '@arriero/core/language';

const CONVENTIONS = {
  en: { tag: 'en-GB', locale: enGB, day: 'EEEE d MMMM', month: 'MMMM yyyy' },
  es: { tag: 'es-ES', locale: es, day: "EEEE, d 'de' MMMM", month: "MMMM 'de' yyyy" },
};

const WALL_CLOCK = 'YYYY-MM-DDTHH:mm'.length;

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function createFormatters(language: Language) {
  const { tag, locale, day, month } = CONVENTIONS[language];
  const numbers = new Intl.NumberFormat(tag, { maximumFractionDigits: 3 });
  const euros = new Intl.NumberFormat(tag, { style: 'currency', currency: 'EUR' });

  // A moment with an offset reads as the clock did where it happened, like on the printed note.
  // One in UTC belongs to no place, and reads as the phone's clock did.
  const as = (pattern: string) => (iso: string) =>
    capitalised(
      format(parseISO(iso.endsWith('Z') ? iso : iso.slice(0, WALL_CLOCK)), pattern, { locale }),
    );
  const formatDay = as(day);
  const formatDate = as('d MMM yyyy');

  return {
    number: (value: number) => numbers.format(value),
    kg: (value: number) => `${numbers.format(value)}\u00A0kg`,
    money: (cents: number) => euros.format(cents / 100),
    /** Thursday 7 January */
    day: formatDay,
    /** January 2027 */
    month: as(month),
    /** 7 Jan 2027 */
    date: formatDate,
    /** Like `day` in the year of `today`, and like `date` in any other. */
    dayHeading: (date: string, today: string) =>
      isSameYear(parseISO(date), parseISO(today)) ? formatDay(date) : formatDate(date),
    /** 7 Jan */
    shortDate: as('d MMM'),
    /** 07:42 */
    time: as('HH:mm'),
    /** 7 Jan, 07:42 */
    dateTime: as('d MMM, HH:mm'),
    /** 5 minutes ago. Never "in 5 minutes", even when the phone's clock is behind. */
    ago: (instant: string, now: number) =>
      formatDistanceStrict(min([instant, now - 1000]), now, { addSuffix: true, locale }),
  };
}

export const FORMATTERS = { en: createFormatters('en'), es: createFormatters('es') };
export type Formatters = (typeof FORMATTERS)[Language];
