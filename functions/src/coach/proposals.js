// Checks what is proposed against the athlete's real logs and the form's rules. Each function gives
// an action or throws a Refusal. `athlete` is the request, what was read for it, and `now`.
import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { PURPOSES } from '../../../src/data/vocabulary.js';
import {
  choiceIn,
  dayIn,
  fieldIn,
  flagIn,
  listIn,
  textIn,
  Unreadable,
} from '../../../src/domain/ai/written.js';
import { countIn, secondsIn } from '../../../src/domain/generation/writtenFigures.js';
import { isSession } from '../../../src/domain/items/items.js';
import { wordsOf } from '../../../src/domain/library/names.js';
import { workAsPlanned } from '../../../src/domain/logs/asPlanned.js';
import { checkLog } from '../../../src/domain/logs/logs.js';
import { LIMITS } from '../../../src/domain/records/limits.js';
import { LoggedSession } from '../../../src/domain/records/schemas.js';
import { isRaceLog, isRacePurpose, isRaceTotal } from '../../../src/domain/scoreboard/efforts.js';
import { addDays } from '../../../src/utils/days.js';
import { roundTo } from '../../../src/utils/numbers.js';
import { proposePlanChange } from './planChanges.js';
import { Refusal } from './refusal.js';
import { editWork } from './toolWork.js';
import { askWhich, requireSingledOut } from './whichLog.js';

const FIELD_NAMES = new Map([
  ['rpe', 'RPE'],
  ['sleepHours', 'hours of sleep'],
  ['distanceM', 'distance in metres'],
  ['durationSec', 'time in seconds'],
  ['loadKg', 'load in kg'],
  ['paceSecPerKm', 'pace in seconds per km'],
  ['restSec', 'rest in seconds'],
  ...['energy', 'sets', 'reps', 'rounds', 'minutes', 'note'].map((field) => [field, field]),
]);

const NO_WORK = { items: [], groups: [] };

const typeFor = (compromised) => (compromised ? { type: 'compromisedRun' } : {});

const SAYS_SIMULATION = /\bsim(s|ulat\w+)?\b/i;
const SAYS_NO_SLEEP =
  /\b(no|not|never|zero|0|\w+n['’]?t)\b[\w ]{0,16}\bsle(ep|pt)|sleepless|all.night/i;

/** A race as the race form would save it, with its total first. */
function asRace(log, { message }) {
  const said = SAYS_SIMULATION.test(message) ? 'simulation' : 'race';
  return {
    ...log,
    purpose: isRacePurpose(log.purpose) ? log.purpose : said,
    items: partition(log.items, isRaceTotal).flat(),
  };
}

function checked(log, { today, library, profile: { division }, before }) {
  const { value, errors } = checkLog(log, { today, library, division, before });
  if (value) return value;
  const [[path, message]] = Object.entries(errors);
  const field = FIELD_NAMES.get(path.split('.').at(-1));
  throw new Refusal(`I can’t save that${field ? `, because of the ${field}` : ''}. ${message}.`);
}

/** A new log takes its id from the message, so confirming it twice can only make one. */
function proposeNewLog(fields, athlete) {
  const log = {
    ...fields,
    id: `chat-${athlete.messageId}`,
    source: 'chat',
    createdAt: athlete.now,
  };
  const after = checked(isRaceLog(log) ? asRace(log, athlete) : log, athlete);
  return { type: isSession(after) ? 'log' : 'debrief', before: null, after };
}

/** The card for a `readLogMessage` reading. It has no negations, so its words mean what they say. */
export function proposeReading(reading, athlete) {
  const words = wordsOf(athlete.message);
  const compromised = words.includes('compromised') && !words.includes('fresh');
  return proposeNewLog({ ...typeFor(compromised), ...reading }, athlete);
}

function proposeChange(type, { log, fields }, athlete) {
  const changed = { ...log, ...fields };
  const editing = { ...athlete, before: log };
  const gainsTotal = changed.items.some(isRaceTotal) && !log.items.some(isRaceTotal);
  const after = checked(gainsTotal ? asRace(changed, athlete) : changed, editing);
  if (isEqual(after, checkLog(log, { ...editing, division: after.division }).value)) {
    throw new Refusal('That log already says so, so there is nothing to change.');
  }
  return { type, before: v.parse(LoggedSession, log), after };
}

function realLog(input, { logs }) {
  const log = logs.find(({ id }) => id === textIn(input, ['logId', 'id']));
  if (log) return log;
  throw new Refusal(
    'I can’t find that among your recent logs, so nothing has changed. Older ones are in History, ' +
      'on the Progress tab.',
  );
}

function plannedSessionIn(input, { sessions, logs }) {
  const plannedSessionId = textIn(input, ['plannedSessionId']);
  if (!plannedSessionId) return null;
  const session = sessions.find(({ id }) => id === plannedSessionId);
  if (!session) throw new Refusal();
  if (logs.some((log) => log.plannedSessionId === plannedSessionId)) {
    throw new Refusal(`**${session.title}** is already logged. Tell me what to change in it.`);
  }
  return session;
}

function dateIn(input, { today }) {
  const said = textIn(input, ['date']).toLowerCase();
  const daysAgo = ['today', 'yesterday'].indexOf(said);
  return daysAgo >= 0 ? addDays(today, -daysAgo) : (dayIn(input) ?? said);
}

const detailsIn = (input, athlete) =>
  pickBy({
    date: dateIn(input, athlete),
    title: textIn(input, ['title'], LIMITS.sessionTitle),
    minutes: Math.round(secondsIn(input, ['minutes'], 'min') / 60),
  });

function debriefIn(input, { message }) {
  const sleepSec = secondsIn(input, ['sleepHours'], 'h');
  // Models write 0 for what was never said, but a sleepless night is 0 too.
  const hadNoSleep = fieldIn(input, 'sleepHours') === 0 && SAYS_NO_SLEEP.test(message);
  return {
    ...pickBy({
      note: textIn(input, ['note']),
      rpe: countIn(input, 'rpe'),
      energy: countIn(input, 'energy'),
      sleepHours: sleepSec && roundTo(sleepSec / 3600, 2),
    }),
    ...(hadNoSleep && { sleepHours: 0 }),
  };
}

/** The log's debrief with what has now been said. A note goes under the one that it has. */
function debriefWith({ debrief }, { said, replaceNote }) {
  const notes = new Set([replaceNote ? '' : debrief?.note, said.note]);
  return { ...debrief, ...said, note: [...notes].filter(Boolean).join('\n') };
}

const deletionOf = (log) => ({ type: 'delete', before: v.parse(LoggedSession, log), after: null });

const PROPOSALS = {
  proposeLog(input, athlete) {
    const planned = plannedSessionIn(input, athlete);
    const add = listIn(input, 'items', 'exercises');
    const work = editWork(NO_WORK, { add, groups: fieldIn(input, 'groups') }, athlete);
    const fromPlan = planned && {
      plannedSessionId: planned.id,
      ...pick(planned, 'title', 'type', 'purpose', 'intensity'),
      ...(add.length === 0 && workAsPlanned(planned)),
      ...(planned.items.length === 0 && pick(planned, 'minutes')),
    };
    return proposeNewLog(
      {
        date: planned?.date < athlete.today ? planned.date : athlete.today,
        ...work,
        ...fromPlan,
        ...typeFor(flagIn(input, 'compromised')),
        ...pickBy({ purpose: choiceIn(input, ['purpose'], omit(PURPOSES, 'training')) }),
        ...detailsIn(input, athlete),
        debrief: debriefIn(fieldIn(input, 'debrief') ?? input, athlete),
      },
      athlete,
    );
  },

  proposeEdit(input, athlete) {
    const log = realLog(input, athlete);
    const work = editWork(log, input, athlete);
    const touched = log.items.filter((item) => !work.items.includes(item));
    const fits = (other) =>
      touched.every(({ exerciseId }) => other.items.some((item) => item.exerciseId === exerciseId));
    requireSingledOut(log, { ...athlete, fits });
    if (work.items.length === 0 && touched.length > 0 && !log.debrief) return deletionOf(log);
    const said = debriefIn(fieldIn(input, 'debrief') ?? {}, athlete);
    const fields = { ...detailsIn(input, athlete), ...work, debrief: debriefWith(log, { said }) };
    return proposeChange('edit', { log, fields }, athlete);
  },

  proposeDelete(input, athlete) {
    const log = realLog(input, athlete);
    requireSingledOut(log, athlete);
    return deletionOf(log);
  },

  proposeDebrief(input, athlete) {
    const date = dateIn(input, athlete) || athlete.today;
    const said = debriefIn(fieldIn(input, 'debrief') ?? input, athlete);
    const logs = fieldIn(input, 'logId')
      ? [realLog(input, athlete)]
      : athlete.logs.filter((log) => log.date === date);
    if (logs.length === 0) return proposeNewLog({ date, items: [], debrief: said }, athlete);
    if (logs.length > 1) throw askWhich(logs, athlete);
    const [log] = logs;
    requireSingledOut(log, athlete);
    const debrief = debriefWith(log, { said, replaceNote: flagIn(input, 'replaceNote') });
    return proposeChange('debrief', { log, fields: { debrief } }, athlete);
  },

  proposePlanChange,
};

export function proposeFromCall({ toolName, input }, athlete) {
  if (!Object.hasOwn(PROPOSALS, toolName) || !isPlainObject(input)) throw new Refusal();
  try {
    return PROPOSALS[toolName](input, athlete);
  } catch (error) {
    throw error instanceof Unreadable ? new Refusal() : error;
  }
}
