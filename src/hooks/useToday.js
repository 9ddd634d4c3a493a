// Today's date, which rolls over at midnight and when the app comes back to the front.
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toDay } from '../utils/days.js';

export const TodayContext = createContext(null);

export const useToday = () => use(TodayContext);

const MINUTE_MS = 60_000;

/** The source of TodayContext. It looks on every minute, so a changed clock or zone is caught too. */
export function useDayClock(now) {
  const [today, setToday] = useState(() => toDay(now()));

  useEffect(() => {
    let timer;
    function look() {
      clearTimeout(timer);
      setToday(toDay(now()));
      timer = setTimeout(look, MINUTE_MS - (now() % MINUTE_MS));
    }
    look();
    const waking = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [now]);

  return today;
}
