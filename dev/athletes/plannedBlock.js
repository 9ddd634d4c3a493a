// The records of a block planned from templates.
import { sessionFromTemplate } from '../../src/domain/blocks/templates.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';
import { put } from '../../src/domain/records/changes.js';
import { listDays, toDate } from '../../src/utils/days.js';

const ATHLETE = {
  facts: { division: 'openMen', paces: pacesFrom(260) },
  library: BUILT_IN_LIBRARY,
  units: { weightUnit: 'kg', distanceUnit: 'km' },
};

const FIVE_DAYS = [
  'thresholdRun',
  'stationCircuit',
  'easyRun',
  null,
  'backEndRepeats',
  null,
  'longRun',
];
export const SEVEN_DAYS = FIVE_DAYS.map((templateId) => templateId ?? 'walkAndMobility');

/**
 * Gives { block, sessions, changes }. `week` names a template, or null, for each of a week's days.
 * A session's id counts its day from the start: the first is `${id}-0`.
 */
export function plannedBlock({ id = 'winter', startDate, weeks, week = FIVE_DAYS, ...fields }) {
  const days = listDays(startDate, weeks * 7);
  const block = {
    id,
    name: 'Winter base',
    description: '',
    startDate,
    endDate: days.at(-1),
    source: 'manual',
    genStatus: 'none',
    createdAt: toDate(startDate).getTime(),
    ...fields,
  };
  const sessions = days.flatMap((date, index) => {
    const templateId = week[index % 7];
    if (!templateId) return [];
    return { ...sessionFromTemplate(templateId, ATHLETE), id: `${id}-${index}`, blockId: id, date };
  });
  const changes = [put('blocks', block), ...sessions.map((each) => put('plannedSessions', each))];
  return { block, sessions, changes };
}

/** The change that logs a planned session just as it was planned. */
export const loggedAsPlanned = ({ id, date, title, type, items, groups }) =>
  put('loggedSessions', {
    ...{ date, title, type, items, groups },
    id: `log-${id}`,
    plannedSessionId: id,
    source: 'form',
    createdAt: toDate(date).getTime(),
  });
