// The athlete's scoreboard, built once for every screen that shows it.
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
