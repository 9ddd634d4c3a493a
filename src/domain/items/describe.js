// Items in words. `itemFormat` is { library, units }, with units as { weightUnit, distanceUnit }.
import compact from 'lodash/compact.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import omit from 'lodash/omit.js';
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';
import { EFFORTS, GROUP_KINDS, LOAD_BASES } from '../../data/vocabulary.js';
import { formatDuration, formatMinutes, formatSpan } from '../../utils/durations.js';
import { formatNumber } from '../../utils/numbers.js';
import { formatDistance, formatLoad, formatPace, fromMetres, toMetres } from '../../utils/units.js';
import { countOf, inOneLine } from '../../utils/words.js';
import { isTimedWork, partsOf } from './items.js';
import { asOneSet } from './sets.js';

const LONGEST_TRACK_M = 1000;
const LONGEST_WARM_UP_M = 3000;

// Half a mile is stored as 804.67 m, which nobody typed.
const wasTypedIn = (unit, distanceM) =>
  distanceM % 1 > 0 && toMetres(fromMetres(distanceM, unit), unit) === distanceM;

/** Runs and rides follow the athlete's unit, except track distances. Stations and ergs are in metres. */
export function distanceUnitOf(exercise, { distanceM, units: { distanceUnit } }) {
  if (exercise?.category === 'station') return 'm';
  return distanceM > LONGEST_TRACK_M || wasTypedIn(distanceUnit, distanceM) ? distanceUnit : 'm';
}

export const paceUnitOf = (exercise, units) => (exercise?.erg ? '500 m' : units.distanceUnit);

/** The exercise's name today, or the one saved with the item when the exercise is gone. */
export const itemName = (item, library) => library.get(item.exerciseId)?.name ?? item.exerciseName;

// More differing values than this are given as their range, or as a countdown.
export const MOST_LISTED = 8;
const SHARED_UNIT = /^[\d.,:]+( [a-z]+|\/.+)?$/;

/** "60/80/100 kg" from "60 kg", "80 kg" and "100 kg". A gap stands for a set without the figure. */
function joinFigures(texts, separator) {
  const units = uniq(compact(texts).map((text) => SHARED_UNIT.exec(text)?.[1] ?? ''));
  const unit = units.length === 1 ? units[0] : '';
  const bare = texts.map((text) => text?.slice(0, text.length - unit.length) ?? '–');
  return bare.join(separator) + unit;
}

const countsDown = (sets, field) =>
  sets.slice(1).every((set, index) => set[field] && set[field] < sets[index][field]);

/** One figure across an item's sets: its one value or range, else each set's own. */
function describeFigure(field, { sets, show, separator = '/' }) {
  const texts = sets.map((set) => {
    const ends = uniq(compact([set[field], set.upTo?.[field]]));
    // "1–2 min", and not "60 s–2 min".
    const inMinutes = show === formatSpan && ends.length > 1 && ends.every((end) => end % 60 === 0);
    const shown = ends.map((end) => (inMinutes ? formatMinutes(end / 60) : show(end)));
    return set[field] ? joinFigures(shown, '–') : null;
  });
  if (uniq(texts).length === 1) return texts[0];
  if (sets.length <= MOST_LISTED) return joinFigures(texts, separator);
  const values = compact(sets.map((set) => set[field]));
  return countsDown(sets, field)
    ? joinFigures([values[0], values.at(-1)].map(show), ' down to ')
    : joinFigures(uniq([Math.min(...values), Math.max(...values)]).map(show), '–');
}

/** "4 × 800 m", "21-15-9 reps" or "3 × max reps per side", as its parts. */
function describeAmount(item, { sets, timeIsTheWork, exercise, units }) {
  const measures = ['reps', 'distanceM', 'calories', 'max', timeIsTheWork && 'durationSec'];
  const alike = measures.every((field) => uniq(sets.map((set) => set[field] || 0)).length === 1);
  const count = uniq(compact([item.sets ?? 1, item.upTo?.sets])).join('–');
  const repeated =
    count !== '1' && (alike || (sets.length > MOST_LISTED && !countsDown(sets, 'reps')));
  const lengthsM = compact(sets.map((set) => set.distanceM));
  // A ladder of track distances stays in metres. A watch's uneven laps follow the longest.
  const isMeasured = lengthsM.some((metres) => metres % 1 > 0);
  const unit = distanceUnitOf(exercise, { distanceM: (isMeasured ? max : min)(lengthsM), units });
  const figure = (field, show) => describeFigure(field, { sets, show, separator: '-' });

  const reps = figure('reps', String);
  const parts = compact([
    reps && (repeated ? reps : `${reps} ${reps === '1' ? 'rep' : 'reps'}`),
    figure('distanceM', (metres) => formatDistance(metres, unit)),
    figure('calories', (calories) => `${calories} cal`),
    timeIsTheWork && figure('durationSec', formatSpan),
  ]);
  if (sets.every((set) => set.max)) {
    // On a machine or at a station, a max may be of metres, calories or reps.
    const isOpen = reps || ['distance', 'time'].includes(exercise?.measure);
    parts.push(exercise?.hold && !reps ? 'max time' : `max ${isOpen ? 'effort' : 'reps'}`);
  } else if (sets.some((set) => set.max)) parts.push(`max on ${describePlaces(sets, 'max')}`);
  if (repeated) parts[0] = parts[0] ? `${count} × ${parts[0]}` : `${count} sets`;
  if (sets.some((set) => set.perSide)) parts[0] = compact([parts[0], 'per side']).join(' ');
  return parts;
}

function describePlaces(sets, mark) {
  const places = sets.flatMap((set, index) => (set[mark] ? index + 1 : []));
  return `${places.length > 1 ? 'sets' : 'set'} ${places.join(', ')}`;
}

function describeShare(sets) {
  const { of } = sets.find((set) => set.loadShare)?.loadShare ?? {};
  const percent = describeFigure('percent', {
    sets: sets.map(({ loadShare }) => ({ percent: loadShare?.share * 100 })),
    show: (value) => formatNumber(value, 1),
  });
  return of && (percent === '100' ? LOAD_BASES[of] : `${percent}% of ${LOAD_BASES[of]}`);
}

function describeParts(item, { library, units }) {
  if (item.unbroken && item.sets > 1) {
    return [...describeParts(asOneSet(item), { library, units }), `${item.sets} laps`];
  }
  const exercise = library.get(item.exerciseId);
  const sets = item.each?.length ? item.each.map((row) => ({ ...item, ...row })) : [item];
  const timeIsTheWork = sets.every(isTimedWork);
  const figure = (field, show, separator) => describeFigure(field, { sets, show, separator });
  const showLoad = (kg) => formatLoad(kg, units.weightUnit);
  const rested = sets.length > 1 && !sets.at(-1).restSec ? sets.slice(0, -1) : sets;
  const [assist, rpe, rest] = [
    figure('assistKg', showLoad),
    figure('rpe', String),
    describeFigure('restSec', { sets: rested, show: formatSpan }),
  ];
  const efforts = uniq(compact(sets.map((set) => set.effort)));
  return compact([
    ...describeAmount(item, { sets, timeIsTheWork, exercise, units }),
    figure('loadKg', showLoad),
    describeShare(sets),
    assist && `${assist} assist`,
    figure('paceSecPerKm', (pace) => formatPace(pace, paceUnitOf(exercise, units)), ', '),
    !timeIsTheWork && figure('durationSec', formatDuration, ', '),
    without(efforts, item.easy && 'easy')
      .map((effort) => EFFORTS[effort])
      .join(', '),
    rpe && `RPE ${rpe}`,
    figure('heartRate', (rate) => `${rate} bpm`),
    rest && `${rest} rest`,
    sets.every((set) => set.warmUp) ? 'warm-up' : item.easy && 'easy',
  ]);
}

/** "4 × 800 m · 5:15/km · 90 s rest", or "3 × 5 · 60/80/100 kg" where sets differ. */
export const describeItem = (item, itemFormat) => describeParts(item, itemFormat).join(' · ');

/** What to do, for a line with little room: no rest, nor what a load or a pace was worked out from. */
export function describeBriefly(item, itemFormat) {
  const isPaced = item.paceSecPerKm || (item.durationSec && !isTimedWork(item));
  const spare = [
    'restSec',
    ...(item.loadKg ? ['loadShare', 'rpe'] : []),
    ...(isPaced ? ['effort'] : []),
  ];
  const each = item.each?.map((row) => omit(row, spare));
  return describeItem({ ...omit(item, spare), each }, itemFormat);
}

const describeRounds = ({ rounds, upTo }) =>
  upTo?.rounds ? `${rounds}–${upTo.rounds} rounds` : countOf(rounds, 'round');
const describeSpan = (group, field) => describeFigure(field, { sets: [group], show: formatSpan });

const GROUP_NAMES = {
  rounds: (group) => (group.rounds ? describeRounds(group) : GROUP_KINDS.rounds),
  amrap: (group) => compact([GROUP_KINDS.amrap, describeSpan(group, 'capSec')]).join(' '),
  forTime: (group) =>
    group.rounds > 1 || group.upTo?.rounds
      ? `${describeRounds(group)} for time`
      : GROUP_KINDS.forTime,
  emom({ intervalSec = 60, intervalsPerRound = 1, ...group }) {
    const length = (show) =>
      describeFigure('rounds', {
        sets: [group],
        show: (rounds) => show(rounds * intervalsPerRound),
      });
    return intervalSec === 60
      ? compact([GROUP_KINDS.emom, length(formatMinutes)]).join(' ')
      : compact([`Every ${formatSpan(intervalSec)}`, length(String)]).join(' × ');
  },
};

/** "5 rounds + 12 reps" or "14:32": how a logged group went. Empty without a result. */
export function describeResult({ result: { rounds, reps, durationSec } = {} }) {
  const done = compact([rounds >= 0 && countOf(rounds, 'round'), reps && countOf(reps, 'rep')]);
  return compact([done.join(' + '), durationSec && formatDuration(durationSec)]).join(' in ');
}

/** "4 rounds · 2 min rest", "EMOM 12 min" or "AMRAP 20 min · 5 rounds + 12 reps". */
export const describeGroup = (group) =>
  inOneLine([
    GROUP_NAMES[group.kind](group),
    group.kind !== 'amrap' && group.capSec && `${describeSpan(group, 'capSec')} cap`,
    group.restSec && `${describeSpan(group, 'restSec')} rest`,
    group.restAfterSec && `${describeSpan(group, 'restAfterSec')} rest after`,
    describeResult(group),
  ]);

/** Each part of some work in full, given the words for an item: "3 rounds (Row 500 m, Burpees 10 reps)". */
export const describeEachPart = (work, inWords) =>
  partsOf(work).map(({ group, items }) =>
    group ? `${describeGroup(group)} (${items.map(inWords).join(', ')})` : inWords(items[0]),
  );

/** A session's items without its warm-up, cool-down and easy work, unless they are all it has. */
export function mainWork(items, library) {
  const training = items.filter((item) => library.get(item.exerciseId)?.category !== 'mobility');
  return (
    [training.filter((item) => !item.easy && !item.warmUp), training].find((some) => some.length) ??
    items
  );
}

/** The items for a card of `most` lines. It runs over to end a round, half of which would read as the whole. */
export function leadingWork(items, { library, most }) {
  if (items.length <= most) return items;
  const main = mainWork(items, library);
  const groupId = main[most - 1]?.groupId;
  const end = groupId ? main.findLastIndex((item) => item.groupId === groupId) + 1 : most;
  return main.slice(0, end <= 2 * most ? end : most);
}

/** A session's main work in one line. */
export function summariseWork({ items, groups }, itemFormat) {
  const work = mainWork(items, itemFormat.library);
  const [finish, lead] = [work[0], items[items.indexOf(work[0]) - 1]];
  // Most of a long run with a strong finish is the easy part before it.
  const isFinish = lead?.distanceM > LONGEST_WARM_UP_M && !finish.sets && !finish.groupId;
  const main = partsOf({ items: isFinish ? [lead, ...work] : work, groups });
  return main
    .map(({ group, items: members }) => {
      const names = [...new Set(members.map((item) => itemName(item, itemFormat.library)))].join(
        ', ',
      );
      if (group) return `${GROUP_NAMES[group.kind](group)} · ${names}`;
      const parts = describeParts(members[0], itemFormat).slice(0, main.length > 1 ? 1 : 2);
      return `${names} ${parts.join(' · ')}`.trim();
    })
    .join(' · ');
}
