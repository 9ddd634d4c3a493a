// The athlete's scoreboard, built once for every screen that shows it.
import { effortsAt } from '../domain/scoreboard/history.js';
import { buildScoreboard } from '../domain/scoreboard/scoreboard.js';
import { weakMemo } from '../utils/weakMemo.js';
import { useProfile, useRecordList, useRecords } from './useRecords.js';

const scoreboardOf = weakMemo((profile) =>
  weakMemo((targets) =>
    weakMemo((logs) => buildScoreboard({ division: profile.division, targets, logs })),
  ),
);

export const useScoreboard = () =>
  scoreboardOf(useProfile())(useRecords('targets'))(useRecordList('loggedSessions'));

/** Every logged effort that counts for this metric, in no order. */
export function useEfforts(metric) {
  const { division } = useProfile();
  const logs = useRecordList('loggedSessions');
  return effortsAt(metric, { division, logs });
}
