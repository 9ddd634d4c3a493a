// Any version of any record in words, for the athlete to recognise it and tell it from another.
import upperFirst from 'lodash/upperFirst.js';
import { DIVISIONS, LIFTING, METRICS, RACES_DONE, STATIONS } from '../../data/race.js';
import {
  CATEGORIES,
  EQUIPMENT,
  INTENSITIES,
  MEASURES,
  MOVEMENTS,
  PHASES,
  PURPOSES,
  SESSION_TYPES,
} from '../../data/vocabulary.js';
import { formatDay, formatDayRange } from '../../utils/days.js';
import { formatDuration, formatHours, formatMinutes } from '../../utils/durations.js';
import { logTitle } from '../logs/logs.js';
import { describeAmount } from '../raceDay/planWording.js';
import { formatTimeOfDay } from '../raceDay/raceWeek.js';
import { REPORT_REASONS } from '../records/actionSchemas.js';

const yes = (isSo) => (isSo ? 'Yes' : null);
const fullDay = (day) => day && formatDay(day, 'EEE d MMM yyyy');
const listed = (list, describe) => list?.map(describe).join(', ');

const GENERATION_STATES = { generating: 'Generating', partial: 'Partial', failed: 'Failed' };

const workoutFacts = ({ type, purpose, intensity, minutes }) => ({
  Type: SESSION_TYPES[type],
  Purpose: PURPOSES[purpose],
  Intensity: INTENSITIES[intensity],
  Length: minutes && formatMinutes(minutes),
});

const planFacts = (prefs) => ({
  'Sessions a week': prefs.sessionsPerWeek,
  'Session length': prefs.sessionMinutes && formatMinutes(prefs.sessionMinutes),
  Equipment: listed(prefs.equipment, (kit) => EQUIPMENT[kit]),
  Avoiding: listed(prefs.avoid, (movement) => MOVEMENTS[movement]),
  'Fixed sessions': listed(prefs.fixedSessions, ({ title }) => title),
  Away: listed(prefs.away, ({ from, to }) => formatDayRange(from, to)),
});

const partnerFacts = ({ name, fiveKSec, timesSec, shares }) => ({
  Partner: name,
  'Their 5 km': fiveKSec && formatDuration(fiveKSec),
  'Their times': listed(
    Object.entries(timesSec),
    ([metric, sec]) => `${METRICS[metric].short} ${formatDuration(sec)}`,
  ),
  'Your shares': listed(
    Object.entries(shares),
    ([code, { own }]) => `${STATIONS[code].short} ${describeAmount(code, own)}`,
  ),
});

const raceFacts = ({ basis, typedSec, startMinute }) => ({
  'Race plan': basis === 'typed' ? typedSec && formatDuration(typedSec) : upperFirst(basis),
  'Start time': startMinute && formatTimeOfDay(startMinute),
});

const DESCRIPTIONS = {
  profile: {
    noun: 'Profile',
    title: () => 'Your profile',
    facts: (profile) => ({
      Name: profile.displayName,
      Division: DIVISIONS[profile.division].label,
      Units: `${profile.weightUnit}, ${profile.distanceUnit}`,
      'Race date': fullDay(profile.raceDate),
      'Raced before': RACES_DONE[profile.racesDone],
      Lifting: LIFTING[profile.lifting],
      ...(profile.planPrefs && planFacts(profile.planPrefs)),
      ...(profile.partner && partnerFacts(profile.partner)),
      ...(profile.raceChoices && raceFacts(profile.raceChoices)),
    }),
  },
  targets: {
    noun: 'Target',
    title: (target) => METRICS[target.metric].label,
    facts: (target) => ({
      Baseline: target.baselineSec && formatDuration(target.baselineSec),
      Timed: target.baselineSec && (target.baselineKind === 'fresh' ? 'Fresh' : 'In a race'),
      'Recent time':
        target.otherBaseline &&
        `${Math.round(target.otherBaseline.distanceM)} m in ${formatDuration(target.otherBaseline.sec)}`,
      'Timed on': fullDay(target.baselineDate),
      Target: formatDuration(target.targetSec),
      'Typed by you': yes(target.targetTyped),
    }),
  },
  exercises: {
    noun: 'Exercise',
    title: (exercise) => exercise.name,
    facts: (exercise) => ({
      Category: CATEGORIES[exercise.category],
      Measure: MEASURES[exercise.measure],
      Station: STATIONS[exercise.stationCode]?.label,
      Archived: yes(exercise.archived),
      Notes: exercise.notes,
    }),
  },
  blocks: {
    noun: 'Block',
    title: (block) => block.name,
    facts: (block) => ({
      Dates: formatDayRange(block.startDate, block.endDate),
      Status: GENERATION_STATES[block.genStatus],
      Description: block.description,
    }),
  },
  plannedSessions: {
    noun: 'Planned session',
    title: (session) => session.title,
    facts: (session) => ({
      Date: fullDay(session.date),
      ...workoutFacts(session),
      Phase: PHASES[session.phase],
      Skipped: yes(session.skipped),
      Notes: session.notes,
    }),
  },
  loggedSessions: {
    noun: 'Log',
    title: logTitle,
    facts: ({ debrief, ...log }) => ({
      Date: fullDay(log.date),
      ...workoutFacts(log),
      Division: DIVISIONS[log.division]?.label,
      'From the plan': yes(log.plannedSessionId),
      'Elapsed time': log.elapsedSec && formatDuration(log.elapsedSec),
      'Heart rate': log.heartRate && `${log.heartRate} bpm`,
      RPE: debrief?.rpe,
      Energy: debrief?.energy,
      Sleep: debrief?.sleepHours && formatHours(debrief.sleepHours),
      Note: debrief?.note,
    }),
  },
  templates: {
    noun: 'Template',
    title: (template) => template.title,
    facts: (template) => ({ ...workoutFacts(template), Notes: template.notes }),
  },
  chatMessages: {
    noun: 'Chat message',
    title: (message) => (message.role === 'user' ? 'Your message' : 'The coach’s reply'),
    facts: ({ text, status, actionState }) => ({
      Text: text,
      Status: status === 'sent' ? null : upperFirst(status),
      Card: actionState === 'none' ? null : upperFirst(actionState),
    }),
  },
  reports: {
    noun: 'Report',
    title: () => 'Your report of a reply',
    facts: ({ reason, note }) => ({ Reason: REPORT_REASONS[reason], Note: note }),
  },
};

const LISTS = { replaced: 'Replaced edits', trash: 'Recently deleted' };

/** Gives { title, facts }, where facts are [label, value] pairs with the blanks left out. */
export function describeVersion({ kind, record }, library) {
  if (record.deleted) return { title: 'Deleted', facts: [] };
  const { title, facts } = DESCRIPTIONS[kind];
  return {
    title: title(record, library),
    facts: Object.entries(facts(record)).filter(([, value]) => (value ?? '') !== ''),
  };
}

/** Gives { title, detail } for a list. A deletion has no name, so it borrows the `current` one. */
export function labelVersion({ kind, record }, { current, library }) {
  if (kind in LISTS) {
    if (record.deleted) return { title: LISTS[kind], detail: 'One taken off the list' };
    return { title: labelVersion(record, { library }).title, detail: LISTS[kind] };
  }
  const { noun, title } = DESCRIPTIONS[kind];
  if (record.deleted)
    return { title: current ? title(current, library) : noun, detail: 'Deletion' };
  const detail = record.date ? `${noun} · ${formatDay(record.date)}` : noun;
  return { title: title(record, library), detail };
}

const REFUSALS = {
  refused: 'The server refused it. Retry, or edit it and save again.',
  contended: 'Another device is changing it too.',
  newer: 'A later version of Sledline has changed it. Update the app to send this.',
  damaged: 'Your account’s copy of it is damaged. Choose whether to replace that.',
};

/** Why a pending entry has not reached the server. */
export function unsyncedReason({ refusal }, { online, phase, outcome }) {
  if (refusal) return REFUSALS[refusal];
  if (!online) return 'Waiting for a connection.';
  if (phase !== 'waiting') return 'Sending…';
  return outcome === 'failed' ? 'An error stopped syncing.' : 'The server could not be reached.';
}
