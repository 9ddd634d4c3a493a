// Checks what is proposed against the athlete's real logs and the form's rules. Each function gives
// an action or throws a Refusal. `athlete` is the request, what was read for it, and `now`.
import isEqual from 'lodash/isEqual.js';
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import * as v from 'valibot';
import { assembleWork, effortDisagrees } from '../../../src/domain/items/items.js';
import { wordsOf } from '../../../src/domain/library/names.js';
import { checkLog } from '../../../src/domain/logs/logs.js';
import { LoggedSession } from '../../../src/domain/records/schemas.js';
import { isRaceLog, isRacePurpose, isRaceTotal } from '../../../src/domain/scoreboard/efforts.js';
import { Refusal } from './refusal.js';
import { editItems, newItems } from './toolItems.js';
import { TOOL_INPUTS } from './tools.js';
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

const given = (fields) => omitBy(fields, isNil);
const typeFor = (compromised) => (compromised ? { type: 'compromisedRun' } : {});

const SAYS_SIMULATION = /\bsim(s|ulat\w+)?\b/i;

/** A race as the race form would save it: its total first, and in the athlete's division. */
function asRace(log, { message, profile }) {
  const said = SAYS_SIMULATION.test(message) ? 'simulation' : 'race';
  return {
    ...log,
    purpose: isRacePurpose(log.purpose) ? log.purpose : said,
    division: log.division ?? profile.division,
    items: partition(log.items, isRaceTotal).flat(),
  };
}

function checked(log, { today, library }) {
  if (log.items.some(effortDisagrees)) {
    throw new Refusal('That distance, time and pace don’t agree. Give me just two of them.');
  }
  const { value, errors } = checkLog(log, { today, library });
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
  return { type: after.items.length ? 'log' : 'debrief', before: null, after };
}

/** The card for a `readLogMessage` reading. It has no negations, so its words mean what they say. */
export function proposeReading(reading, athlete) {
  const words = wordsOf(athlete.message);
  const compromised = words.includes('compromised') && !words.includes('fresh');
  return proposeNewLog({ ...typeFor(compromised), ...reading }, athlete);
}

function proposeChange(type, { log, fields }, athlete) {
  const changed = { ...log, ...fields };
  const gainsTotal = changed.items.some(isRaceTotal) && !log.items.some(isRaceTotal);
  const after = checked(gainsTotal ? asRace(changed, athlete) : changed, athlete);
  if (isEqual(after, checkLog(log, athlete).value)) {
    throw new Refusal('That log already says so, so there is nothing to change.');
  }
  return { type, before: v.parse(LoggedSession, log), after };
}

function realLog(logId, { logs }) {
  const log = logs.find(({ id }) => id === logId);
  if (log) return log;
  throw new Refusal(
    'I can’t find that among your recent logs, so nothing has changed. Older ones are in History, ' +
      'on the Progress tab.',
  );
}

function linkTo(plannedSessionId, { sessions, logs }) {
  if (!plannedSessionId) return {};
  const session = sessions.find(({ id }) => id === plannedSessionId);
  if (!session) throw new Refusal();
  if (logs.some((log) => log.plannedSessionId === plannedSessionId)) {
    throw new Refusal(`**${session.title}** is already logged. Tell me what to change in it.`);
  }
  return { plannedSessionId, ...pick(session, 'title', 'type', 'purpose', 'intensity') };
}

const PROPOSALS = {
  proposeLog({ items, plannedSessionId, compromised, debrief, ...fields }, athlete) {
    return proposeNewLog(
      {
        ...linkTo(plannedSessionId, athlete),
        ...typeFor(compromised),
        ...given(fields),
        ...assembleWork(newItems(items, athlete)),
        debrief: given(debrief),
      },
      athlete,
    );
  },

  proposeEdit({ logId, date, minutes, ...edits }, athlete) {
    const log = realLog(logId, athlete);
    const items = editItems(log.items, edits, athlete);
    const touched = log.items.filter((item) => !items.includes(item));
    const fits = (other) =>
      touched.every(({ exerciseId }) => other.items.some((item) => item.exerciseId === exerciseId));
    requireSingledOut(log, { ...athlete, fits });
    if (items.length === 0 && !log.debrief) {
      return { type: 'delete', before: v.parse(LoggedSession, log), after: null };
    }
    const work = assembleWork(items);
    const groups = [...log.groups, ...work.groups];
    return proposeChange(
      'edit',
      { log, fields: given({ date, minutes, ...work, groups }) },
      athlete,
    );
  },

  proposeDelete({ logId }, athlete) {
    const log = realLog(logId, athlete);
    requireSingledOut(log, athlete);
    return { type: 'delete', before: v.parse(LoggedSession, log), after: null };
  },

  proposeDebrief({ date, logId, replaceNote, ...said }, athlete) {
    const logs = logId
      ? [realLog(logId, athlete)]
      : athlete.logs.filter((log) => log.date === date);
    if (logs.length === 0) return proposeNewLog({ date, items: [], debrief: given(said) }, athlete);
    if (logs.length > 1) throw askWhich(logs, athlete);
    const [log] = logs;
    requireSingledOut(log, athlete);
    const notes = new Set([replaceNote ? '' : log.debrief?.note, said.note]);
    const debrief = { ...log.debrief, ...given(said), note: [...notes].filter(Boolean).join('\n') };
    return proposeChange('debrief', { log, fields: { debrief } }, athlete);
  },
};

export function proposeFromCall({ toolName, input }, athlete) {
  if (!Object.hasOwn(TOOL_INPUTS, toolName) || !v.is(TOOL_INPUTS[toolName], input)) {
    throw new Refusal();
  }
  return PROPOSALS[toolName](input, athlete);
}
