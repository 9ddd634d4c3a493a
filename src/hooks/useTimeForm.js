// The way into the timer from a log being written.
import { sessionFromForm } from '../domain/timer/fromForm.js';
import { useNotice } from './useNotice.js';
import { useItemFormat } from './useRecords.js';
import { useOpenTimer } from './useTimer.js';

/** Gives `timeForm(form)`. `way` is as for `useOpenTimer`. */
export function useTimeForm(way) {
  const { timeSession } = useOpenTimer(way);
  const itemFormat = useItemFormat();
  const notify = useNotice();
  return (form) => {
    const { session, problem } = sessionFromForm(form, itemFormat);
    if (session) timeSession(session);
    else notify({ message: problem, tone: 'error' });
  };
}
