// An athlete with a long history, drawn afresh each time: three blocks, a full chat and many logs.
import mapValues from 'lodash/mapValues.js';
import random from 'lodash/random.js';
import range from 'lodash/range.js';
import sample from 'lodash/sample.js';
import { STATION_CODES } from '../../src/data/race.js';
import { numberItems } from '../../src/domain/items/items.js';
import { raceEffort } from '../../src/domain/logs/raceItems.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { plannedBlock, SEVEN_DAYS } from './plannedBlock.js';
import { LAST_RACE_SEC, aiBlockAthlete } from './aiBlock.js';
import { logOf } from './trainingLogs.js';

const CHAT = [
  { role: 'user', text: 'Where am I losing the most time?' },
  {
    role: 'assistant',
    text: 'Two places:\n- Running: **1:12** over the race\n- Wall balls: **0:46**',
  },
];

/** Today holds the sample's session and, after it, one of 16 items named "Sixteen". */
export function veteranAthlete({ logCount, today = toDay(Date.now()) }) {
  const planning = aiBlockAthlete({ today, aiConsentAt: 1 }).filter(
    ({ kind, record }) => kind !== 'loggedSessions' || record.id === 'simulation',
  );
  const sessions = planning
    .filter(({ kind }) => kind === 'plannedSessions')
    .map(({ record }) => record);
  const logs = range(logCount - 1).map((turn) => {
    const date = addDays(today, -Math.ceil((turn + 1) * 0.9));
    const raceDaySec = mapValues(LAST_RACE_SEC, (sec) => sec * random(0.93, 1.1));
    return logOf({ ...sample(sessions), id: null, date }, { turn, raceDaySec });
  });
  const sixteen = {
    ...sessions.find(({ date }) => date === today),
    id: 'sixteen',
    title: 'Sixteen',
    order: 1,
    items: numberItems(
      STATION_CODES.flatMap((code) => ['run1k', code]).map((metric) =>
        raceEffort(metric, 'openMen'),
      ),
    ),
  };
  const messages = range(200).map((at) => ({
    id: `m${at}`,
    ...CHAT[at % 2],
    createdAt: Date.now() - (300 - at) * 3_600_000,
  }));

  return [
    ...planning,
    put('plannedSessions', sixteen),
    ...plannedBlock({ startDate: addDays(today, -220), weeks: 26, week: SEVEN_DAYS }).changes,
    ...plannedBlock({ id: 'summer', name: 'Summer', startDate: addDays(today, 60), weeks: 8 })
      .changes,
    ...logs.map((log) => put('loggedSessions', log)),
    ...messages.map((message) => put('chatMessages', message)),
  ];
}
