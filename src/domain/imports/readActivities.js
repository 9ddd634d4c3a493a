// One file as logs, for use outside the app's own import flow.
import { toDay } from '../../utils/days.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { checkedLogs, unitsUnsaid } from './checkedLogs.js';
import { readFiles } from './readFile.js';

const QUESTIONS = {
  weightUnit: 'it does not say whether its loads are in kg or lb',
  distanceUnit: 'it does not say whether its distances are in km or miles',
};

/**
 * Resolves to { logs, exercises, remarks }, or to { error }. `units`, { weightUnit, distanceUnit },
 * are for a file that names none. `exercises` are those to add to the `library`, and `remarks` say
 * what was left out. An activity with no date is dated `now`.
 */
export async function readActivities(
  bytes,
  { name = 'The file', library = BUILT_IN_LIBRARY, units = {}, now = Date.now() } = {},
) {
  const readings = await readFiles([{ name, read: () => new Uint8Array(bytes) }]);
  const unsaid = unitsUnsaid(readings).find((unit) => !units[unit]);
  if (unsaid) return { error: `${name}: ${QUESTIONS[unsaid]}.` };

  const { entries, unmatched, ...checked } = checkedLogs(readings, {
    library,
    units,
    now,
    today: toDay(now),
  });
  const all = [
    ...entries.map(({ log }) => log),
    ...readings.flatMap(({ backup }) => backup?.loggedSessions ?? []),
  ];
  const logs = [...new Map(all.map((log) => [log.id, log])).values()];
  const remarks = checked.remarks.map(
    (remark) => `${remark.name === name ? name : `${remark.name} in ${name}`}: ${remark.words}.`,
  );
  if (logs.length === 0) return { error: remarks[0] ?? `${name}: it holds no training.` };
  const exercises = [...unmatched.values()]
    .filter(({ isNew }) => isNew)
    .map(({ exercise }) => exercise);
  return { logs, exercises, remarks };
}
