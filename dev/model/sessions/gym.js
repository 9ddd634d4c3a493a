// Strength and station sessions, with or without an easy run.
import clamp from 'lodash/clamp.js';
import upperFirst from 'lodash/upperFirst.js';
import { metricInSentence } from '../../../src/domain/race/standards.js';
import { listOf } from '../../../src/utils/words.js';
import { inRounds } from './desk.js';
import { framed, secondsLeft } from './frame.js';
import { shareFor, stationItem, stationSets, stationsOf } from './stationItems.js';

// Each list runs from the best choice to the one that needs least.
const SQUATS = ['backSquat', 'splitSquat', 'gobletSquat', 'wallSit'];
const HINGES = ['deadlift', 'romanianDeadlift', 'hipThrust', 'gluteBridge'];
const PUSHES = [
  ['overheadPress', 'pushUp'],
  ['benchPress', 'pushUp'],
];
const PULLS = [
  ['dumbbellRow', 'bandRow', 'towelRow'],
  ['pullUp', 'bentOverRow', 'dumbbellRow', 'towelRow'],
];
const TRUNK = ['plank', 'deadBug', 'sidePlank', 'calfRaise'];

const SCHEMES = {
  base: {
    sets: 3,
    reps: 8,
    restSec: 90,
    note: 'RPE 6 to 7: three reps left. Add a little load when every set is clean.',
  },
  build: {
    sets: 4,
    reps: 5,
    restSec: 120,
    note: 'Two reps left in each set. Add 2 to 5% on last time.',
  },
  specific: {
    sets: 3,
    reps: 4,
    restSec: 150,
    note: 'Hold your build loads and move them fast. No grinding.',
  },
  light: { sets: 2, reps: 10, restSec: 60, note: 'Light and crisp, with five reps left.' },
};

function lift(id, { desk, reps, note, ...values }) {
  const { fields, cue } = desk.library.get(id);
  const harder = desk.slot.phase === 'build' || desk.slot.phase === 'specific';
  if (!fields.includes('reps'))
    return desk.item(id, { ...values, durationSec: harder ? 45 : 30, note: cue });
  if (id === 'pullUp')
    return desk.item(id, { ...values, reps: 6, note: 'Use a band or slow lowers if you need to.' });
  if (fields.includes('loadKg')) return desk.item(id, { ...values, reps, note });
  return desk.item(id, { ...values, reps: harder ? 15 : 10, note: cue });
}

function mainLifts(desk, count) {
  const { slot, library, wishes } = desk;
  const heavy = slot.strength === 'heavy' && !wishes.shorter;
  const scheme = (heavy && SCHEMES[slot.phase]) || SCHEMES.light;
  const sets = scheme.sets + Number(heavy && wishes.themes.includes('strength'));
  const suits = (id) => desk.can(id) && (heavy || !library.get(id).heavyLegs);
  const ids = desk
    .vary(
      [
        [SQUATS, HINGES],
        [HINGES, SQUATS],
      ],
      heavy ? 1 : Infinity,
    )
    .flatMap((list) => list.find(suits) ?? []);
  return ids.slice(0, count).map((id, index) => {
    const loadable = library.get(id).heavyLegs || !heavy;
    const second = {
      sets: scheme.sets - 1,
      reps: scheme.reps + 2,
      note: 'A step lighter than the first lift.',
    };
    const unloaded = { reps: 12, restSec: 60, note: 'Three seconds down, fast up.' };
    return lift(id, {
      desk,
      ...scheme,
      sets,
      ...(index > 0 && heavy && second),
      ...(!loadable && unloaded),
    });
  });
}

function accessories(desk, { seconds, taken }) {
  const free = (id) => desk.can(id) && !taken.some(({ exerciseId }) => exerciseId === id);
  const trunk = TRUNK.filter(free);
  const core = desk.wishes.themes.includes('core') ? trunk.slice(0, 2) : [desk.vary(trunk)];
  const round = [desk.vary(PUSHES).find(free), desk.vary(PULLS).find(free), ...core]
    .filter(Boolean)
    .map((id) => lift(id, { desk, reps: 10, note: 'Two or three reps left.' }));
  const rounds = Math.min(3, Math.round(seconds / (desk.secondsOf(round) + 60)));
  return rounds >= 2 ? inRounds(round, { rounds, restSec: 60 }) : [];
}

/** One light lift, for a week whose only strength work shares another session. */
export const sharedLift = (desk) => mainLifts(desk, 1);

const easyRunOf = (desk) => (desk.runM > 0 ? [desk.run('easy', { distanceM: desk.runM })] : []);

export function strength(desk) {
  const { slot } = desk;
  const run = easyRunOf(desk);
  const codes = stationsOf(desk);
  const seconds = secondsLeft(run, desk);
  const lifts = mainLifts(desk, seconds > (slot.strength === 'heavy' ? 2100 : 1200) ? 2 : 1);
  const afterLifts = seconds - desk.secondsOf(lifts);
  const each = (afterLifts > 900 ? afterLifts - 420 : afterLifts) / codes.length;
  const restSec = slot.strength === 'heavy' && each > 300 ? 90 : 60;
  const taken = [
    ...lifts,
    ...codes.map((code) => stationSets(code, { seconds: each, restSec, desk })),
  ];
  const extras = accessories(desk, { seconds: seconds - desk.secondsOf(taken), taken });
  const names = taken.map(({ exerciseName }) =>
    exerciseName.replace(/^(?!SkiErg|Romanian|Bulgarian)./, (first) => first.toLowerCase()),
  );
  const parts = run.length > 0 ? ['easy run', names[0]] : [names[0], names[lifts.length]];
  return {
    title:
      slot.strength === 'heavy'
        ? upperFirst(listOf(parts.filter(Boolean))) || 'Strength'
        : `${run.length > 0 ? 'Easy run and light' : 'Light'} strength`,
    notes:
      slot.strength === 'heavy'
        ? 'Stronger legs make every station cheaper. Work up to the first lift in two or three lighter sets, take the full rests, and log your loads.'
        : 'Keep the habit without the soreness. Every rep is quick and tidy, and you leave fresh.',
    items: framed([...run, ...taken, ...extras], desk, 'gym'),
  };
}

function circuit(codes, { desk, seconds }) {
  const rounds = clamp(Math.round(seconds / (codes.length * 80 + 60)), 2, 5);
  const each = { seconds: (seconds / rounds - 60) / codes.length, bouts: rounds, most: 0.5, desk };
  const round = codes.map((code) => stationItem(code, { share: shareFor(code, each), desk }));
  return inRounds(round, { rounds, restSec: 60 });
}

export function stations(desk) {
  const run = easyRunOf(desk);
  const codes = stationsOf(desk);
  const seconds = secondsLeft(run, desk);
  const inSets = desk.vary([false, true]) && seconds / codes.length > 240;
  const work = inSets
    ? codes.map((code) => stationSets(code, { seconds: seconds / codes.length, restSec: 45, desk }))
    : circuit(codes, { desk, seconds });
  const handovers = desk.doubles
    ? ' With your partner, take turns and practise the handovers.'
    : '';
  return {
    title: inSets ? 'Station technique' : 'Steady station circuit',
    notes: `RPE 5 to 6 throughout. Make every rep one that a judge would pass, and find a rhythm you can breathe in.${handovers}`,
    items: framed([...run, ...work], desk, 'gym'),
  };
}
