// Rule 24: the sessions that a block only holds a place for, ready to save.
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { daysBetween } from '../../../utils/days.js';

const BLANK = { items: [], groups: [], order: 0, skipped: false };

const SHORTEST_OWN_MINUTES = 15;
const IN_ITS_PLACE = { title: 'Easy recovery', type: 'recovery', intensity: 'easy', minutes: 15 };

export const fixedMinutesOf = (drafts) => sumBy(drafts, ({ fixed }) => fixed?.minutes ?? 0);
export const ownOf = (drafts) => drafts.filter(({ fixed }) => !fixed);

/** Nobody leaves a class half way, so one that these minutes have no room for is missed whole. */
export function withClassesThatFit(drafts, minutes) {
  const missed = minBy(
    drafts.filter(({ fixed }) => fixed?.minutes > IN_ITS_PLACE.minutes),
    ({ fixed }) => Number(fixed.type === 'strength'),
  );
  const fits = fixedMinutesOf(drafts) + ownOf(drafts).length * SHORTEST_OWN_MINUTES <= minutes;
  if (fits || !missed) return drafts;
  const instead = { ...missed, eased: false, fixed: IN_ITS_PLACE, missedTitle: missed.fixed.title };
  return withClassesThatFit(
    drafts.map((draft) => (draft === missed ? instead : draft)),
    minutes,
  );
}

function notesOf({ phase, eased, deload, comeback, missedTitle }) {
  if (missedTitle)
    return `This lighter week has no room for “${missedTitle}”. Walk or stretch instead.`;
  if (eased) return 'Hold back to RPE 6 today: this week has no room for another hard day.';
  return deload || comeback || phase === 'taper'
    ? 'This is a lighter week, so go lighter here too.'
    : '';
}

function fixedSession(draft, order) {
  const { date, phase, minutes, eased, fixed } = draft;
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
    notes: notesOf(draft),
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
