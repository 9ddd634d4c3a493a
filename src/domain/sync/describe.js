// Any version of any record in words, for the athlete to recognise it and tell it from another.
import { DIVISIONS, METRICS } from '../../data/race.js';
import { CATEGORIES, MEASURES, SESSION_TYPES } from '../../data/vocabulary.js';
import { formatDay, formatDayRange } from '../../utils/days.js';
import { formatDuration, formatMinutes } from '../../utils/durations.js';
import { logTitle } from '../logs/logs.js';

const DESCRIPTIONS = {
  profile: {
    noun: 'Profile',
    title: () => 'Your profile',
    facts: (profile) => ({
      Name: profile.displayName,
      Division: DIVISIONS[profile.division].label,
      Units: `${profile.weightUnit}, ${profile.distanceUnit}`,
      'Race date': profile.raceDate && formatDay(profile.raceDate),
      'AI features': profile.aiConsentAt ? 'Allowed' : 'Off',
    }),
  },
  targets: {
    noun: 'Target',
    title: (target) => METRICS[target.metric].label,
    facts: (target) => ({
      Baseline: target.baselineSec && formatDuration(target.baselineSec),
      Target: formatDuration(target.targetSec),
    }),
  },
  exercises: {
    noun: 'Exercise',
    title: (exercise) => exercise.name,
    facts: (exercise) => ({
      Category: CATEGORIES[exercise.category],
      Measure: MEASURES[exercise.measure],
      Archived: exercise.archived ? 'Yes' : null,
      Notes: exercise.notes,
    }),
  },
  blocks: {
    noun: 'Block',
    title: (block) => block.name,
    facts: (block) => ({
      Dates: formatDayRange(block.startDate, block.endDate),
      Description: block.description,
    }),
  },
  plannedSessions: {
    noun: 'Planned session',
    title: (session) => session.title,
    facts: (session) => ({
      Date: formatDay(session.date),
      Type: SESSION_TYPES[session.type],
      Length: session.minutes && formatMinutes(session.minutes),
      Skipped: session.skipped ? 'Yes' : null,
      Notes: session.notes,
    }),
  },
  loggedSessions: {
    noun: 'Log',
    title: logTitle,
    facts: ({ date, minutes, debrief }) => ({
      Date: formatDay(date),
      Length: minutes && formatMinutes(minutes),
      RPE: debrief?.rpe,
      Energy: debrief?.energy,
      'Hours of sleep': debrief?.sleepHours,
      Note: debrief?.note,
    }),
  },
  templates: { noun: 'Template', title: (template) => template.title, facts: () => ({}) },
  chatMessages: {
    noun: 'Chat message',
    title: (message) => (message.role === 'user' ? 'Your message' : 'The coach’s reply'),
    facts: ({ text, actionState }) => ({
      Text: text,
      Action: actionState === 'none' ? null : actionState,
    }),
  },
};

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
  if (kind === 'trash') return { title: 'Recently deleted', detail: 'Sync' };
  if (kind === 'replaced') return { title: 'Your list of replaced edits', detail: 'Sync' };
  const { noun, title } = DESCRIPTIONS[kind];
  if (record.deleted)
    return { title: current ? title(current, library) : noun, detail: 'Deletion' };
  const detail = record.date ? `${noun} · ${formatDay(record.date)}` : noun;
  return { title: title(record, library), detail };
}

/** Why a pending entry has not reached the server. */
export function unsyncedReason({ refusal }, { online, phase }) {
  if (refusal === 'refused') return 'The server refused it. Retry, or edit it and save again.';
  if (refusal === 'contended') return 'Another device is changing it too.';
  if (!online) return 'Waiting for a connection.';
  return phase === 'waiting' ? 'The server could not be reached.' : 'Sending…';
}
