// The stand-in model's session writer. It sees only the brief, as a real model would, and gives the
// same sessions for the same brief.
import meanBy from 'lodash/meanBy.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { assembleWork, partsOf } from '../../src/domain/items/items.js';
import { listOf } from '../../src/utils/words.js';
import { BUILT_IN_EXERCISES } from '../../src/data/exercises.js';
import { WRITERS } from '../../src/domain/planner/buildBlock.js';
import { deskFor } from '../../src/domain/planner/desk.js';
import { stationSets } from '../../src/domain/planner/stationItems.js';
import { readWishes } from './sessions/wishes.js';

const ITEM_FIELDS = [
  'sets',
  'reps',
  'distanceM',
  'durationSec',
  'loadKg',
  'paceSecPerKm',
  'restSec',
  'easy',
  'note',
];
const MACHINE_NOUNS = { bike: 'ride', airBike: 'ride', row: 'row', skiErg: 'ski', walk: 'walk' };
const WORN_RPE = 8;

const OFF_DAY_NOTES = {
  easy: 'Short of time? Do less of it, never the same work faster.',
  moderate: 'On a tired day, drop a set or a round and keep the form.',
  hard: 'If the warm-up feels heavy or you slept badly, cut the main work by a third and keep the pace.',
  measured: 'If you are ill or sore, move it by a few days: a tired time tells you little.',
};
const WEEK_NOTES = {
  base: 'base is for easy miles and clean technique, so finish with something left.',
  build: 'the work now grows longer and moves up to race loads.',
  specific: 'from here, training looks more and more like race day.',
  taper: 'the volume drops and the pace stays, so that you arrive fresh and sharp.',
  recovery: 'training starts again once this recovery week is done.',
  deload: 'a lighter week, in which the last ones sink in. Add nothing.',
};

function personalNotes(items, { desk, brief }) {
  const { wishes, slot } = desk;
  const rated = brief.recentLogs.filter(({ rpe }) => rpe).slice(-3);
  const asked = items.find(({ exerciseId }) => wishes.more.includes(exerciseId));
  return [
    OFF_DAY_NOTES[slot.purpose === 'training' ? slot.intensity : 'measured'],
    `Week ${slot.week} of ${brief.week.count}: ${WEEK_NOTES[slot.deload ? 'deload' : slot.phase]}`,
    asked && slot.purpose === 'training' && `${asked.exerciseName}: the focus you asked for.`,
    wishes.soreSpots.length > 0 &&
      `Written to spare your ${listOf(wishes.soreSpots)}. Stop if it hurts, and have it seen if it lasts.`,
    slot.week === 1 &&
      meanBy(rated, 'rpe') >= WORN_RPE &&
      'Your last sessions felt very hard, so stay at the easy end today.',
  ].filter(Boolean);
}

// A rewrite that asks for a station gets it, even in a session that had none.
function withFinisher(items, desk) {
  const [code] = desk.wishes.moreToday.filter(desk.can);
  if (!code || items.some(({ exerciseId }) => exerciseId === code)) return items;
  return items.toSpliced(-1, 0, stationSets(code, { seconds: 360, restSec: 60, desk }));
}

// Lone items that follow one another share a part.
function writtenParts(items) {
  const written = (item) => ({ exercise: item.exerciseName, ...pickBy(pick(item, ITEM_FIELDS)) });
  const parts = [];
  for (const { group, items: members } of partsOf(assembleWork(items))) {
    const last = parts.at(-1);
    if (!group && last && !last.rounds) last.items.push(...members.map(written));
    else parts.push({ ...pickBy(pick(group, ['rounds', 'restSec'])), items: members.map(written) });
  }
  return parts;
}

/** One session for each of the brief's slots, in the shape that the model is asked for. */
export function writeSessions(brief) {
  return brief.slots.map((slot) => {
    const wishes = readWishes(brief);
    const isOut = ({ id, name, movements }) =>
      !brief.exercises.includes(name) ||
      wishes.banned.includes(id) ||
      movements.some((movement) => wishes.spared.includes(movement));
    const library = new Map(
      BUILT_IN_EXERCISES.map((each) => [each.id, { ...each, archived: isOut(each) }]),
    );
    const variant = brief.rewrite ? 1 : 0;
    const desk = deskFor(slot, { options: brief.athlete, library, wishes, variant });
    const { title, notes, items: usual } = WRITERS[slot.kind](desk);
    const items = withFinisher(usual, desk);
    const noun = desk.runs ? 'run' : MACHINE_NOUNS[desk.machine];
    const worded = (text) =>
      text.replace(/\brun(?=s?\b)/g, noun).replace(/^Run\b/, upperFirst(noun));
    return {
      date: slot.date,
      title: worded(title),
      notes: [worded(notes), ...personalNotes(items, { desk, brief })].join(' '),
      parts: writtenParts(items),
    };
  });
}
