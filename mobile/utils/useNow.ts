import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '@arriero/core/time';

const TICK_MS = 30_000;

function useClock<Reading>(read: () => Reading): Reading {
  const [reading, setReading] = useState(read);
  useEffect(() => {
    const tick = () => setReading(read());
    const timer = setInterval(tick, TICK_MS);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [read]);
  return reading;
}

const now = () => Date.now();
const today = () => toCalendarDate(new Date());

/** The time in epoch milliseconds, fresh enough for "5 minutes ago". */
export const useNow = () => useClock(now);

/** The phone's calendar date, which turns at midnight with the screen open. */
export const useToday = () => useClock(today);
