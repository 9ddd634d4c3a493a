// The athlete's scoreboard, built once for every screen that shows it.
import { useMemo } from 'react';
import { effortsAt } from '../domain/scoreboard/history.js';
import { buildScoreboard } from '../domain/scoreboard/scoreboard.js';
import { oncePer } from '../utils/oncePer.js';
import { useProfile, useRecordList, useRecords } from './useRecords.js';

const scoreboardOf = oncePer((profile) =>
  oncePer((targets) =>
    oncePer((logs) => buildScoreboard({ division: profile.division, targets, logs })),
  ),
);

export const useScoreboard = () =>
  scoreboardOf(useProfile())(useRecords('targets'))(useRecordList('loggedSessions'));

/** Every logged effort that counts for this metric, in no order. */
export function useEfforts(metric) {
  const { division } = useProfile();
  const logs = useRecordList('loggedSessions');
  return useMemo(() => effortsAt(metric, { division, logs }), [metric, division, logs]);
}
