// What to know about a log that the timer wrote: a new best, and any time left blank.
import { useState } from 'react';
import { newsOf } from '../../domain/logs/remarks.js';
import { buildScoreboard } from '../../domain/scoreboard/scoreboard.js';
import { useScoreboard, useScoreboardInputs } from '../../hooks/useScoreboard.js';
import Banner from '../kit/Banner.js';

export default function TimedLogNews({ timed: { log, blank } }) {
  const athlete = useScoreboardInputs();
  const before = useScoreboard();
  const [{ message, isBest }] = useState(() => {
    const after = buildScoreboard({ ...athlete, logs: [...athlete.logs, log] });
    return newsOf(log, { before, after, division: athlete.division });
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
