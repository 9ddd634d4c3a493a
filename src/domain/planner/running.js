// Sessions of running alone, and recovery days.
import { roundBy } from './desk.js';
import { framed } from './frame.js';

const STRIDES = { sets: 4, distanceM: 100 };

export function steadyRun(desk, distanceM = desk.runM) {
  const note = desk.novice
    ? 'Slow enough to talk. Run 4 minutes and walk 1 for as long as you need to.'
    : undefined;
  return distanceM > 0 ? [desk.run('easy', { distanceM, note })] : [];
}

function withStrides(desk, wanted) {
  if (!wanted || !desk.runs || !desk.can('strides') || desk.runM < 1500) {
    return steadyRun(desk);
  }
  const { sets, distanceM } = STRIDES;
  const note = 'Fast and relaxed, never a sprint. Walk back.';
  return [
    ...steadyRun(desk, desk.runM - sets * distanceM),
    desk.item('strides', { ...STRIDES, legM: distanceM, restSec: 30, easy: true, note }),
  ];
}

export function easyRun(desk) {
  const wanted = desk.wishes.themes.includes('speed') || desk.vary([false, true]);
  const main = withStrides(desk, wanted);
  return {
    title:
      main.length > 1 ? 'Easy run and strides' : desk.vary(['Easy run', 'Conversation run'], 2),
    notes: desk.vary([
      'This one builds your engine without costing tomorrow. If you cannot talk, slow down or walk a minute.',
      'Keep it truly easy, on soft ground if you can. You should finish feeling you could do it again.',
    ]),
    items: framed(main, desk),
  };
}

export function longRun(desk) {
  const fuel = desk.slot.minutes > 70 ? ' Take water, and try the fuel you will race with.' : '';
  const notes = desk.vary([
    'The race is an hour or more of steady work, and this is where you earn it. Start slower than feels right; walk breaks are fine.',
    'Time on your feet matters more than pace. Check your form every ten minutes: tall, quick steps, loose shoulders.',
    'Hold back in the first half, so that the second is no slower. Ease off on hills to keep the effort level.',
  ]);
  return {
    title: desk.slot.deload
      ? 'Shorter long run'
      : desk.vary(['Long easy run', 'Relaxed long run', 'Long run, even halves']),
    notes: notes + fuel,
    items: framed(withStrides(desk, false), desk),
  };
}

export const shakeout = (desk) => ({
  title: 'Shakeout',
  notes:
    'Only loosen up: the work is done. Pack your kit, eat what you know, and plan to start the first run slower than you want to.',
  items: framed(withStrides(desk, true), desk),
});

// The wanted repeat, or the longest shorter one of which three fit.
function repeatsOf(workM, wantedM) {
  const distanceM =
    [wantedM, 1000, 800, 600, 400].find((each) => each <= wantedM && workM >= each * 3) ?? 200;
  return { sets: Math.min(10, Math.floor(workM / distanceM)), distanceM };
}

const THRESHOLD_REPEATS_M = {
  base: [800, 1000, 1200],
  build: [1600, 2000],
  specific: [2000, 1000],
};

export function threshold(desk) {
  const { phase, deload } = desk.slot;
  const choices = (!deload && THRESHOLD_REPEATS_M[phase]) || [800];
  const wantedM = desk.vary(choices, phase === 'base' ? 1 : 2);
  const repeats = repeatsOf(Math.min(desk.runM * 0.7, phase === 'base' ? 6000 : 8000), wantedM);
  const restSec = repeats.distanceM > 1200 ? 120 : 60;
  const titles = {
    1000: 'Threshold kilometres',
    1600: 'Threshold miles',
    2000: 'Long threshold repeats',
  };
  return {
    title: (desk.runs && titles[repeats.distanceM]) || 'Cruise intervals',
    notes:
      'Comfortably hard, and the same pace on every repeat. This lifts the speed you can hold between stations. Stop with one more in you.',
    items: framed([desk.run('threshold', { ...repeats, restSec })], desk),
  };
}

function hillRepeats(desk, workM) {
  const note = 'A steady slope at RPE 8. Drive your knees, and walk down.';
  const repeats = { sets: Math.min(10, Math.floor(workM / 200)), distanceM: 200, legM: 200 };
  return {
    title: 'Hill repeats',
    notes:
      'Hills, as you asked: they build the same drive as the sled push. Keep the last as strong as the first.',
    items: framed([desk.item('hillRepeat', { ...repeats, restSec: 75, note })], desk),
  };
}

const INTERVAL_REPEATS_M = { build: [600, 800], specific: [1000] };

export function intervals(desk) {
  const { phase, deload } = desk.slot;
  const workM = Math.min(desk.runM * 0.6, phase === 'taper' ? 2400 : 6000);
  if (
    desk.wishes.themes.includes('hills') &&
    phase === 'build' &&
    desk.runs &&
    desk.can('hillRepeat')
  ) {
    return hillRepeats(desk, workM);
  }
  const repeats = repeatsOf(workM, desk.vary((!deload && INTERVAL_REPEATS_M[phase]) || [400], 2));
  const restSec = repeats.distanceM >= 800 ? 120 : 90;
  const title = repeats.distanceM === 1000 ? 'Kilometre repeats' : `${repeats.distanceM} m repeats`;
  return {
    title: desk.runs ? title : 'Hard intervals',
    notes:
      'About your 5 km effort, so that race pace feels calm. Keep moving in the rests. If two in a row are clearly slower, stop there.',
    items: framed([desk.run('interval', { ...repeats, restSec })], desk),
  };
}

export function recovery(desk) {
  const afterRace = desk.slot.phase === 'recovery';
  const gentle = Number(desk.slot.date.slice(-2)) % 2 === 0 && desk.can('bike') ? 'bike' : 'walk';
  const loosener = desk.vary(['foamRoll', 'stretching']);
  const part = (id, share, note) =>
    desk.item(id, { durationSec: roundBy(desk.totalSec * share, 60), easy: true, note });
  return {
    title: `${gentle === 'bike' ? 'Easy spin' : 'Walk'} and mobility`,
    notes: afterRace
      ? 'The race takes about a week to leave your legs. Move gently, eat and sleep well, and note what you would change next time.'
      : 'You should feel better after this than before it. If you are worn out, take the day off instead.',
    items: [
      part(gentle, 0.6, 'RPE 2 to 3, breathing through your nose.'),
      part('mobilityFlow', 0.25, 'Hips, ankles and upper back, slowly.'),
      part(desk.can(loosener) ? loosener : 'coolDown', 0.15, 'Calves, quads and glutes.'),
    ],
  };
}
