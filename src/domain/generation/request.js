// What the app sends to generateBlock.
import orderBy from 'lodash/orderBy.js';
import * as v from 'valibot';
import { METRIC_CODES } from '../../data/race.js';
import { addDays } from '../../utils/days.js';
import { upTo } from '../../utils/upTo.js';
import { Envelope } from '../ai/envelope.js';
import { shorten } from '../ai/shorten.js';
import { coversDay } from '../calendar/weeks.js';
import { describeEachPart, describeItem, itemName } from '../items/describe.js';
import { OutlineOptions, Slot } from '../plan/outlineSchemas.js';
import { orNull, text } from '../records/fields.js';
import { FORMAT } from '../records/format.js';
import { LIMITS } from '../records/limits.js';
import { Target, Units } from '../records/profileSchemas.js';
import { Exercise, LoggedSession } from '../records/schemas.js';
import { Debrief } from '../records/workSchemas.js';

/** Room for 26 weeks of a minute each, on a server that answers one call at a time. */
export const GENERATION_TIMEOUT_SEC = 1800;

const RECENT_DAYS = 28;
const MOST_LOGS = 60;
const MOST_EXERCISES = 500;
const LONGEST_SUMMARY = 500;

const summary = text(LONGEST_SUMMARY);

const RecentLog = v.object({
  ...v.pick(LoggedSession, ['date', 'title', 'minutes']).entries,
  work: summary,
  rpe: Debrief.entries.rpe,
  note: summary,
});

export const BlockRequest = v.pipe(
  v.object({
    ...Envelope.entries,
    options: OutlineOptions,
    slots: v.pipe(upTo(LIMITS.blockDays, Slot), v.nonEmpty()),
    focusNote: text(LIMITS.focusNote),
    rewrite: orNull(
      v.object({ note: text(LIMITS.focusNote), title: text(LIMITS.sessionTitle), work: summary }),
    ),
    units: Units,
    targets: upTo(METRIC_CODES.length, v.pick(Target, ['metric', 'baselineSec', 'targetSec'])),
    // The server has the built-in exercises, so only the athlete's own and edited ones travel.
    exercises: upTo(MOST_EXERCISES, v.omit(Exercise, ['notes', 'createdAt'])),
    recentLogs: upTo(MOST_LOGS, RecentLog),
  }),
  v.check(({ options, slots }) =>
    slots.every(({ date }, at) => coversDay(options, date) && date > (slots[at - 1]?.date ?? '')),
  ),
);

function describeWork(work, itemFormat) {
  const lineOf = (item) =>
    `${itemName(item, itemFormat.library)} ${describeItem(item, itemFormat)}`;
  return shorten(describeEachPart(work, lineOf).join('; '), LONGEST_SUMMARY);
}

function recentLogsOf(logs, { today, itemFormat }) {
  const since = addDays(today, -RECENT_DAYS);
  const recent = logs.filter(({ date }) => date > since && date <= today);
  return orderBy(recent, 'date')
    .slice(-MOST_LOGS)
    .map((log) => ({
      ...log,
      work: describeWork(log, itemFormat),
      rpe: log.debrief?.rpe,
      note: shorten(log.debrief?.note ?? '', LONGEST_SUMMARY),
    }));
}

/** `rewrite` is { session, note } when one session is to be written again. */
export function buildRequest({ units, targets, logs, library, today, rewrite, ...outline }) {
  const itemFormat = { library, units };
  const stored = [...library.values()].filter((each) => !each.builtIn || each.updatedAt);
  return v.parse(BlockRequest, {
    ...outline,
    format: FORMAT,
    rewrite: rewrite && {
      note: rewrite.note,
      title: rewrite.session.title,
      work: describeWork(rewrite.session, itemFormat),
    },
    units,
    targets: [...targets.values()],
    exercises: stored.slice(0, MOST_EXERCISES),
    recentLogs: recentLogsOf(logs, { today, itemFormat }),
  });
}
