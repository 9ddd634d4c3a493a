// The drafts of logs. A key names the form ('log', 'race', or the metric of a test) and its subject.
// The timer's own log is found through its bar, so its key is the other way round.
import { METRIC_CODES } from '../../data/race.js';
import { readDraft } from './stored.js';

const FORMS = ['log', 'race', ...METRIC_CODES];
const UNPLANNED = 'new';

export const logDraftKey = (form, { logId, plannedSessionId, workoutId }) =>
  workoutId ? `timer/${form}` : `${form}/${logId ?? plannedSessionId ?? UNPLANNED}`;

function paramsOf(key, log) {
  const [form, subject] = key.split('/');
  return {
    ...(METRIC_CODES.includes(form) && { testMetric: form }),
    ...(subject !== UNPLANNED && { [subject === log.id ? 'logId' : 'plannedSessionId']: subject }),
  };
}

/**
 * The logs that were begun and are not among the saved `logs`, newest first, each as
 * { key, form, log, isRace, params } with the params that open it.
 */
export const unfinishedLogs = (drafts, logs) =>
  [...drafts]
    .filter(([key, stored]) => stored && FORMS.includes(key.split('/')[0]))
    .map(([key, stored]) => {
      const { form } = readDraft(key, stored);
      const { log } = form;
      return { key, form, log, isRace: key.startsWith('race/'), params: paramsOf(key, log) };
    })
    .filter(({ log }) => !logs.has(log.id))
    .sort((a, b) => b.log.createdAt - a.log.createdAt);

/** The planned sessions that are being logged or timed. */
export function startedSessionIds(drafts, logs) {
  const isTiming = drafts.get('timer/events')?.some(({ type }) => type === 'start');
  const timed = isTiming && drafts.get('timer/workout')?.session;
  const begun = [...unfinishedLogs(drafts, logs).map(({ log }) => log), timed];
  return new Set(begun.flatMap((each) => each?.plannedSessionId ?? []));
}
