// The workout in hand, and the ways into the timer.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../constants/routes.js';
import { sessionFromPlan } from '../domain/timer/sessions.js';
import { useNotice } from './useNotice.js';
import { useStores, useStoreState } from './useStores.js';

/** { workout, steps, events, progress }, or null. It does not change as the clock ticks. */
export const useTiming = () => useStoreState('timer', (timer) => timer.timing);

/** The timer store's actions. */
export const useTimer = () => useStores().timer.getState();

/** Opens the timer over this screen, or with 'replace' in its place. A workout still to be saved comes first. */
export function useOpenTimer(way = 'navigate') {
  const navigation = useNavigation();
  const { prepare } = useTimer();
  const notify = useNotice();
  const showTimer = () => navigation[way](Routes.Timer);

  function timeSession(session) {
    if (!prepare(session))
      notify({ message: 'Save or discard this workout first', icon: 'stopwatch', tone: 'behind' });
    showTimer();
  }

  return {
    showTimer,
    timeSession,
    timePlan: (planned) => timeSession(sessionFromPlan(planned)),
  };
}
