import { TZDate } from '@date-fns/tz';
import { install } from '@sinonjs/fake-timers';
import { addDays, addMinutes, parse, subMinutes } from 'date-fns';
import { toCalendarDate, toInstant } from '@arriero/core/time';

const TIME_ZONE = 'Europe/Madrid';

/**
 * Moves this process's date, and with it that of the server inside it, so that last week's trips
 * go through the real rules and still bear last week's times.
 */
export function takeOverClock() {
  const present = new TZDate(Date.now(), TIME_ZONE);
  const fake = install({ now: +present, toFake: ['Date'] });
  const set = (moment: Date) => fake.setSystemTime(+moment);
  return {
    /** The calendar date `days` from today. */
    day: (days: number) => toCalendarDate(addDays(present, days)),
    now: (timeZone = TIME_ZONE) => toInstant(new Date(), timeZone),
    goTo: (days: number, time: string) => set(parse(time, 'HH:mm', addDays(present, days))),
    goToMinutesAgo: (minutes: number) => set(subMinutes(present, minutes)),
    pass: (minutes: number) => set(addMinutes(Date.now(), minutes)),
    release: () => fake.uninstall(),
  };
}
export type Clock = ReturnType<typeof takeOverClock>;
