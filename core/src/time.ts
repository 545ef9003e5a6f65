import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

const inZone = (moment: Date, timeZone?: string) =>
  timeZone ? new TZDate(moment, timeZone) : moment;

/** The moment with its UTC offset, in `timeZone` or else the device's own. */
export const toInstant = (moment: Date, timeZone?: string): string =>
  format(inZone(moment, timeZone), "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

export const toCalendarDate = (moment: Date, timeZone?: string): string =>
  format(inZone(moment, timeZone), 'yyyy-MM-dd');
