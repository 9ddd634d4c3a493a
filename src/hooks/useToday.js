// Today's date, which rolls over at midnight and when the app comes back to the front.
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toDay } from '../utils/days.js';

const MINUTE_MS = 60_000;

/** `read(now())`, looked at on every minute, so that a changed clock or zone is caught too. */
export function useClock(now, read = toDay) {
  const [value, setValue] = useState(() => read(now()));

  useEffect(() => {
    let timer;
    function look() {
      clearTimeout(timer);
      setValue(read(now()));
      timer = setTimeout(look, MINUTE_MS - (now() % MINUTE_MS));
    }
    look();
    const waking = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [now, read]);

  return value;
}

export const TodayContext = createContext(null);

export const useToday = () => use(TodayContext);
