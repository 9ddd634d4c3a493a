// Strength and station sessions, with or without an easy run.
import upperFirst from 'lodash/upperFirst.js';
import { isErg, isSled } from '../../data/race.js';
import { easyFor } from '../../data/workLines.js';
import { listOf } from '../../utils/words.js';
import { secondsLeft } from './frame.js';
import { accessories, finisher, mainLifts } from './lifting.js';
import { steadyRun } from './running.js';
import { stationsOf } from './stationLines.js';
import { stationWork } from './stationWork.js';

// A longer run would take the edge off the lifts, so it follows them.
const WARM_UP_RUN_M = 2500;

/** "sleds", "ergs" or "wall balls": the real kit that a session is built round, else "stations". */
function headlineOf(context) {
  const codes = stationsOf(context);
  const real = codes.filter(context.can);
  if (real.some(isErg) && context.slot.features.includes('ergIntervals')) return 'erg intervals';
  if (real.some(isSled)) return 'sleds';
  if (real.some(isErg)) return 'ergs';
  if (real.includes('wallBall')) return 'wall balls';
  return codes.length > 0 && 'station work';
}

function notesOf({ slot, doubles }) {
  const partner = doubles ? ' With your partner, take turns and practise the handovers.' : '';
  if (slot.strength === 'heavy') {
    return slot.phase === 'taper'
      ? 'Your last heavy day: the loads stay and the sets drop. Leave feeling strong.'
      : 'Stronger legs make every station cheaper. Work up to each lift in two or three lighter sets, and take the full rests.';
  }
  if (slot.features.includes('ergIntervals')) {
    return `The erg pieces are a little faster than you will race. Keep the rest at RPE 6.${partner}`;
  }
  return `RPE 5 to 6. Make every rep one that a judge would pass, at a rhythm you can breathe in.${partner}`;
}

export function gymDay(context) {
  const { slot, runM, noun } = context;
  const run = steadyRun(context);
  const lifts = mainLifts(context);
  const work = [...lifts, ...stationWork(context)];
  const fresh = !slot.deload && slot.phase !== 'taper';
  // Spare time goes to an AMRAP or to a machine in turn, where there is a machine.
  const finishes =
    fresh &&
    (context.machine === 'walk' || context.vary([false, true]) === (slot.kind === 'stations'));
  const order = slot.kind === 'stations' ? [finisher, accessories] : [accessories, finisher];
  for (const extra of finishes ? order : [accessories]) {
    work.push(...extra(work, { seconds: secondsLeft([...run, ...work], context), context }));
  }
  const warmsUp = runM <= WARM_UP_RUN_M;
  const lifting = slot.lifts.length === 1 && slot.strength === 'light' ? 'upper body' : 'strength';
  const parts = [
    lifts.length > 0 && lifting,
    slot.kind === 'runAndStrength' && !warmsUp ? `easy ${noun}` : headlineOf(context),
  ];
  return {
    title: upperFirst(lifts.length > 0 ? listOf(parts.filter(Boolean)) : 'station practice'),
    notes: notesOf(context),
    main: warmsUp ? [...run, ...work] : [...work, ...run],
  };
}

export function easyErgs(context) {
  const run = steadyRun(context);
  const ergs = context.slot.stations.filter((code) => isErg(code) && context.can(code));
  const minutes = Math.max(2, Math.floor(secondsLeft(run, context) / 60 / ergs.length));
  const note = 'Long, smooth strokes. Touch race rhythm for the last 20 seconds.';
  return {
    title: `Easy ${context.noun}${ergs.length > 0 ? ' and ergs' : ''}`,
    notes:
      'This keeps you moving and costs nothing. Feeling restless now is normal, and no reason to add work.',
    main: [...run, ...ergs.map((id) => ({ ...easyFor(id, minutes, note), effort: 'easy' }))],
  };
}
