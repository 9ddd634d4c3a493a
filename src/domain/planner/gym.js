// Strength and station sessions, with or without an easy run.
import clamp from 'lodash/clamp.js';
import upperFirst from 'lodash/upperFirst.js';
import { inRounds, roundBy } from './desk.js';
import { framed, secondsLeft } from './frame.js';
import { steadyRun } from './running.js';
import { sharesFor, stationItem, stationSets, stationsOf } from './stationItems.js';

// Each list runs from the best choice to the one that needs least.
const HEAVY_DAYS = [
  {
    title: 'leg strength',
    lifts: [
      ['backSquat', 'gobletSquat', 'splitSquat', 'wallSit'],
      ['romanianDeadlift', 'hipThrust', 'gluteBridge'],
    ],
  },
  {
    title: 'hip strength',
    lifts: [
      ['deadlift', 'romanianDeadlift', 'gluteBridge'],
      ['splitSquat', 'frontSquat', 'gobletSquat', 'wallSit', 'calfRaise'],
    ],
  },
];
const LIGHT_DAY = {
  title: 'light strength',
  lifts: [['gobletSquat', 'wallSit', 'calfRaise'], ['gluteBridge']],
};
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
  assisting: { sets: 3, reps: 8, restSec: 75, note: 'Three seconds down, fast up, two reps left.' },
  light: { sets: 2, reps: 10, restSec: 60, note: 'Light and crisp, with five reps left.' },
};

const needsBarbell = (id, { library }) => library.get(id).equipment.includes('barbell');
const suits = (id, desk) =>
  desk.can(id) && !(desk.novice && (needsBarbell(id, desk) || id === 'pullUp'));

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

function mainLifts(desk) {
  const { slot, wishes } = desk;
  const heavy = slot.strength === 'heavy' && !wishes.shorter;
  const scheme = (heavy && SCHEMES[slot.phase]) || SCHEMES.light;
  const extraSets = Number(
    heavy &&
      (wishes.themes.includes('strength') || (slot.kind === 'strength' && slot.minutes >= 65)),
  );
  const { lifts } = heavy ? desk.vary(HEAVY_DAYS) : LIGHT_DAY;
  const ids = lifts.flatMap((choices) => choices.find((id) => suits(id, desk)) ?? []);
  return ids.map((id, index) => {
    const leads = index === 0 && needsBarbell(id, desk);
    const { sets, ...values } = leads || !heavy ? scheme : SCHEMES.assisting;
    return lift(id, { desk, ...values, sets: sets + extraSets });
  });
}

function accessories(desk, { seconds, taken }) {
  const free = (id) => suits(id, desk) && !taken.some(({ exerciseId }) => exerciseId === id);
  const pulled = taken.some(({ exerciseId }) => PULLS.flat().includes(exerciseId));
  const trunk = TRUNK.filter(free);
  const core = desk.wishes.themes.includes('core') ? trunk.slice(0, 2) : [desk.vary(trunk)];
  const round = [
    desk.vary(desk.slot.strength === 'heavy' ? PUSHES : [['pushUp']]).find(free),
    !pulled && desk.vary(PULLS).find(free),
    ...core,
  ]
    .filter(Boolean)
    .map((id) => lift(id, { desk, reps: 10, note: 'Two or three reps left.' }));
  const rounds = Math.min(3, Math.round(seconds / (desk.secondsOf(round) + 60)));
  return rounds >= 2 ? inRounds(round, { rounds, restSec: 60 }) : [];
}

/** One light lift, for a week whose only strength work shares another session. */
export const sharedLift = (desk) => mainLifts(desk).slice(0, 1);

export function strength(desk) {
  const { slot } = desk;
  const run = steadyRun(desk);
  const codes = stationsOf(desk);
  const seconds = secondsLeft(run, desk);
  const both = mainLifts(desk);
  const lifts = desk.secondsOf(both) <= seconds * 0.45 ? both : both.slice(0, 1);
  const afterLifts = seconds - desk.secondsOf(lifts);
  const each = (afterLifts > 900 ? afterLifts - 420 : afterLifts) / codes.length;
  const restSec = slot.strength === 'heavy' && each > 300 ? 90 : 60;
  const taken = [
    ...lifts,
    ...codes.map((code) => stationSets(code, { seconds: each, restSec, desk })),
  ];
  const extras = accessories(desk, { seconds: seconds - desk.secondsOf(taken), taken });
  const { title } = slot.strength === 'heavy' ? desk.vary(HEAVY_DAYS) : LIGHT_DAY;
  return {
    title: upperFirst(run.length > 0 ? `run and ${title}` : title),
    notes:
      slot.strength === 'heavy'
        ? 'Stronger legs make every station cheaper. Work up to the first lift in two or three lighter sets, take the full rests, and log your loads.'
        : 'Keep the habit without the soreness. Every rep is quick and tidy, and you leave fresh.',
    items: framed([...run, ...taken, ...extras], desk, 'gym'),
  };
}

function circuit(codes, { desk, seconds }) {
  const rounds = clamp(Math.round(seconds / (codes.length * 110 + 60)), 2, 4);
  const shareOf = sharesFor(codes, {
    seconds: seconds / rounds - 60,
    bouts: rounds,
    most: 0.5,
    desk,
  });
  const round = codes.map((code) => stationItem(code, { share: shareOf(code), desk }));
  return inRounds(round, { rounds, restSec: 60 });
}

export function stations(desk) {
  const run = steadyRun(desk);
  const codes = stationsOf(desk);
  const seconds = secondsLeft(run, desk);
  const inSets = desk.vary([false, true]) && seconds / codes.length > 240;
  const work = inSets
    ? codes.map((code) => stationSets(code, { seconds: seconds / codes.length, restSec: 45, desk }))
    : circuit(codes, { desk, seconds });
  const withErgsEasy = (item) => ({ ...item, easy: desk.library.get(item.exerciseId).erg });
  const handovers = desk.doubles
    ? ' With your partner, take turns and practise the handovers.'
    : '';
  return {
    title: inSets ? 'Station technique' : 'Steady station circuit',
    notes: `Easy on any erg, RPE 5 to 6 on the rest. Make every rep one that a judge would pass, and find a rhythm you can breathe in.${handovers}`,
    items: framed([...run, ...work.map(withErgsEasy)], desk, 'gym'),
  };
}

export function easyErgs(desk) {
  const run = steadyRun(desk);
  const ergs = desk.slot.stations.filter(desk.can);
  const durationSec = roundBy(Math.max(120, secondsLeft(run, desk) / ergs.length), 60);
  const note = 'Long, smooth strokes. Touch race rhythm for the last 20 seconds.';
  return {
    title: ergs.length > 0 ? 'Easy run and ergs' : 'Easy run',
    notes:
      'This keeps you moving and costs nothing. Feeling restless before a big day is normal, and no reason to add work.',
    items: framed(
      [...run, ...ergs.map((id) => desk.item(id, { durationSec, easy: true, note }))],
      desk,
    ),
  };
}
