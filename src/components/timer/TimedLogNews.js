// What to know about a log that the timer wrote: a new best, and any time left blank.
import { useState } from 'react';
import { newsOf } from '../../domain/logs/remarks.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useStores } from '../../hooks/useStores.js';
import { useToday } from '../../hooks/useToday.js';
import Banner from '../kit/Banner.js';

export default function TimedLogNews({ timed: { log, blank } }) {
  const { records } = useStores();
  const today = useToday();
  const { partner } = useProfile();
  const [{ message, isBest }] = useState(() => {
    const { targets, loggedSessions } = records.getState();
    return newsOf(log, {
      division: log.division,
      partner,
      targets,
      logs: [...loggedSessions.values()],
      today,
    });
  });
  return (
    <>
      {isBest && <Banner icon="trophy" title={message} />}
      {blank > 0 && (
        <Banner
          tone="accent"
          title={blank === 1 ? 'One time is left blank' : `${blank} times are left blank`}
          detail="A tap came too soon or too late, or the phone’s clock changed. Type any that you know."
        />
      )}
    </>
  );
}
