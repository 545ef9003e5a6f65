import type { Status } from '@arriero/core/consignment/consignment';
import type { ExpenseType } from '@arriero/core/expenses/expense';
import { EXPENSE_TYPE_LABELS, STATUS_LABELS } from '@arriero/core/labels';
import type { Language } from '@arriero/core/language';
import { toInstant } from '@arriero/core/time';
import { useTranslation } from 'react-i18next';

export const LOCALES: Record<Language, string> = { es: 'es-ES', en: 'en-GB' };

function createFormatters(language: Language) {
  const locale = LOCALES[language];
  const createUtcFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const day = createUtcFormat({ dateStyle: 'medium' });
  const month = createUtcFormat({ month: 'long', year: 'numeric' });
  const number = new Intl.NumberFormat(locale, { useGrouping: true });
  const euros = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: 'EUR',
    useGrouping: true,
  });
  const formatDate = (calendarDate: string) => day.format(new Date(calendarDate));
  function formatDateTime(instant: string) {
    // "+01:00" is shortened to "+1".
    const offset = instant.endsWith('Z') ? '' : instant.slice(-6).replace(/\b0|:00$/g, '');
    return `${formatDate(instant.slice(0, 10))}, ${instant.slice(11, 16)} (UTC${offset})`;
  }
  return {
    date: formatDate,
    month: (yearAndMonth: string) => month.format(new Date(yearAndMonth)),
    /** The wall-clock time of `instant` with its own UTC offset, as the documents print it. */
    dateTime: formatDateTime,
    /** A server timestamp, converted to the browser's time zone. */
    localDateTime: (instant: string) => formatDateTime(toInstant(new Date(instant))),
    number: (value: number) => number.format(value),
    kg: (value: number) => `${number.format(value)}\u00A0kg`,
    status: (status: Status) => STATUS_LABELS[language][status],
    expenseType: (type: ExpenseType) => EXPENSE_TYPE_LABELS[language][type],
    money: (cents: number) => euros.format(cents / 100),
  };
}
export type Format = ReturnType<typeof createFormatters>;

const FORMATS = { es: createFormatters('es'), en: createFormatters('en') };

export const useLanguage = (): Language =>
  useTranslation().i18n.resolvedLanguage === 'en' ? 'en' : 'es';

export const useFormat = (): Format => FORMATS[useLanguage()];

/** Joins the non-empty `parts` into one line. */
export const joinParts = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');
