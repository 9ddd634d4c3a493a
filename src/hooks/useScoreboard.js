// The athlete's scoreboard, built once for every screen that shows it.
import memoize from 'lodash/memoize.js';
import { effortsAt } from '../domain/scoreboard/history.js';
import { buildScoreboard } from '../domain/scoreboard/scoreboard.js';
import { weakMemo } from '../utils/weakMemo.js';
import { listOf, useProfile, useRecordList, useRecords } from './useRecords.js';
import { useStores } from './useStores.js';
import { useToday } from './useToday.js';

const remembered = weakMemo((targets) =>
  weakMemo((logs) =>
    memoize((division) =>
      memoize((partner) =>
        memoize((equipment) =>
          memoize((today) =>
            buildScoreboard({ division, partner, equipment, targets, logs, today }),
          ),
        ),
      ),
    ),
  ),
);

export const scoreboardOf = ({ division, partner, equipment, targets, logs, today }) =>
  remembered(targets)(logs)(division)(partner)(equipment)(today);

/** { division, partner, equipment, targets, logs, today }: what the scoreboard's rules take. */
export function useScoreboardInputs() {
  const { division, partner, planPrefs } = useProfile();
  const targets = useRecords('targets');
  const logs = useRecordList('loggedSessions');
  const today = useToday();
  return { division, partner, equipment: planPrefs?.equipment, targets, logs, today };
}

export const useScoreboard = () => scoreboardOf(useScoreboardInputs());

/** Gives `scoreboardNow()`, for actions. It does not subscribe. */
export function useScoreboardNow() {
  const { records } = useStores();
  const { division, partner, planPrefs } = useProfile();
  const today = useToday();
  return () => {
    const { targets, loggedSessions } = records.getState();
    const [equipment, logs] = [planPrefs?.equipment, listOf(loggedSessions)];
    return scoreboardOf({ division, partner, equipment, targets, logs, today });
  };
}

/** Every logged effort that counts for this metric, in no order. */
export const useEfforts = (metric) => effortsAt(metric, useScoreboardInputs());
