// Rule 24: the sessions that a block only holds a place for, ready to save.
import uniqBy from 'lodash/uniqBy.js';
import { daysBetween } from '../../../utils/days.js';

const BLANK = { items: [], groups: [], order: 0, skipped: false };

function fixedSession(draft, order) {
  const { date, phase, minutes, eased, fixed } = draft;
  const notes = [
    eased && 'Hold back to RPE 6 today: this week has no room for another hard day.',
    minutes < fixed.minutes && `Keep it to ${minutes} minutes, or go lighter all the way through.`,
  ];
  return {
    ...BLANK,
    date,
    phase,
    minutes,
    order,
    title: fixed.title,
    type: fixed.type,
    purpose: 'training',
    intensity: eased ? 'moderate' : fixed.intensity,
    notes: notes.filter(Boolean).join(' '),
    fixed: true,
  };
}

/** Planned sessions, but for `id` and `blockId`: one for each fixed draft and each other race. */
export function commitmentsOf(drafts, { options, calendar, firstDay }) {
  const fixed = drafts.map((draft, index) =>
    fixedSession(draft, index - drafts.findIndex(({ day }) => day === draft.day)),
  );
  const races = uniqBy(options.otherRaces, 'date').flatMap(({ date, title }) => {
    const day = daysBetween(options.startDate, date);
    if (day < firstDay || day >= calendar.dayCount || day === calendar.raceDay) return [];
    return {
      ...BLANK,
      date,
      phase: calendar.phaseOn(day),
      minutes: null,
      title: title.trim() || 'Race',
      type: 'mixed',
      purpose: 'race',
      intensity: 'hard',
      notes: 'The two days before it and the three after are kept easy.',
    };
  });
  return [...fixed, ...races];
}
