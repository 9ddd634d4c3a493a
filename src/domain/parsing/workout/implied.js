// What the rest of a text says about work that names no exercise.
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { fieldsOf } from '../../library/library.js';
import { choice, quote, refuse } from '../refusal.js';
import { isSteady } from '../speeds.js';
import { loadUnitOf } from './loads.js';
import { kitOf } from './movements.js';
import { allOf, firstOf, fits, spanOf, typedOf } from './shapes.js';
import { isBookend, tokensIn } from './works.js';

export const SHORTEST_RUN_M = 100;
const LONGEST_STATION_M = 200;
const MOST_STATIONS = 6;

export function impliedExercise(work, { library, implied, inList, inGroup }) {
  const tokens = tokensIn(work);
  const bookend = tokens.find(isBookend);
  const subject = library.get(work.subjectId);
  const { distanceM, unit, letter } = firstOf(tokens, 'distance') ?? {};
  const far = distanceM >= SHORTEST_RUN_M;
  const isLong = distanceM > LONGEST_STATION_M;
  const suits = !fits(tokens, 'distance') || (subject && fieldsOf(subject).includes('distanceM'));
  const isOuting = bookend || fits(tokens, 'pace') || isLong;
  if (subject && suits && (!isOuting || isSteady(subject))) return subject;
  if (
    implied.machine &&
    (far || fits(tokens, 'time')) &&
    !fits(tokens, 'load') &&
    !/[\d/] ?(km?|mi|miles?)\b/.test(work.line.text)
  )
    return implied.machine;
  if (bookend && !far && !(implied.onlyRuns && fits(tokens, 'time')))
    return library.get(bookend.exerciseId);
  const previous = library.get(work.previousId);
  const goesOn = !bookend && !far && fits(tokens, 'time') && fits(tokens, 'easy|effort|manner|rpe');
  if (goesOn && previous?.calories) return previous;
  if (fits(tokens, 'calories|inCalories')) return library.get('anyMachine');
  // With no machine above it, a stretch of ground or a time at an effort is a run.
  const pace = firstOf(tokens, 'pace')?.text ?? '';
  const isPaced = fits(tokens, 'effort|easy|pace|at time') || (far && /pace/.test(work.line.text));
  const runs = far
    ? isPaced ||
      bookend ||
      implied.runs ||
      fits(tokens, 'manner|rpe|times|percent|sets | ^ number distance') ||
      (implied.onlyRuns && inList)
    : fits(tokens, 'time') &&
      (bookend ||
        isPaced ||
        /[km]ph|km\/h|incline|uphill/.test(work.line.text) ||
        (implied.onlyRuns && implied.runs && inGroup) ||
        (implied.runs && !implied.ergs && fits(tokens, 'times time .* (manner|detail|rpe)')) ||
        (implied.onlyRuns &&
          (fits(tokens, 'times|repeats|manner|rpe|detail|percent') ||
            (fits(tokens, 'max') && !/met|cal/.test(work.line.text)))));
  // The distance of "1km + sled push" is one too.
  const isLeg =
    implied.stations && isLong && (fits(work.line.tokens, 'plus|into') || !implied.ergs);
  const isRoad = unit === 'mi' || (unit === 'km' && !letter && (implied.runs || isPaced));
  const mayBeErg =
    implied.ergs &&
    (previous ? previous.calories : !implied.namesErgs) &&
    !/km|mi/.test(pace) &&
    !isRoad;
  if ((isLeg || (runs && !mayBeErg)) && !fits(tokens, 'load|raceLoad') && !pace.includes('500'))
    return library.get('run');

  if (bookend && !far) return library.get(bookend.exerciseId);

  const amount = firstOf(tokens, 'distance|time');
  const typed = amount && typedOf(amount);
  const options = ['run', 'row', 'skiErg'].map((id) => library.get(id).name);
  const formats = fits(tokens, '^ (for|in)? time of? $') ? ['AMRAP', 'Time cap'] : [];
  return refuse(
    `What is ${quote({ text: typedOf(spanOf(sortBy(work.parts[0].tokens, 'start'))) })} for?`,
    amount ? [...formats, ...options].map((name) => choice(name, amount, `${typed} ${name}`)) : [],
  );
}

/** What the whole text shows, such as whether it mentions `runs`, `ergs`, or one `machine` alone. */
export function impliedBy(lines, works, library) {
  const exercisesIn = (tokens) =>
    allOf(tokens, 'exercise')
      .map(({ exerciseId }) => library.get(exerciseId))
      .filter(({ category }) => category !== 'mobility');
  const mentioned = exercisesIn(lines.flatMap(({ tokens }) => tokens));
  const isRun = ({ category, id }) => category === 'run' || id === 'walk';
  const main = works.map(tokensIn).filter((tokens) => !tokens.some(isBookend));
  const [machine, other] = uniq(
    exercisesIn(
      lines.flatMap(({ tokens, written }) =>
        (mentioned.length > 0 ? tokens : written).filter(({ loose }) => !loose),
      ),
    ),
  );
  const isNamedOtherwise = main.some((tokens) =>
    fits(tokens, '^ [^ exercise]* word [^ exercise]* $'),
  );
  return {
    machine: machine?.calories && !other && !isNamedOtherwise ? machine : null,
    runs:
      mentioned.some(isRun) ||
      lines.some(({ text }) => /jog|marathon|(5k|10k|mile) pace/.test(text)),
    loadUnit: loadUnitOf(lines.flatMap(({ tokens }) => tokens)),
    stations: mentioned.some(({ category, calories }) => category === 'station' && !calories),
    alternates: lines.some(({ text }) => /^\W*alternate between/.test(text)),
    // Lunges are the station beside most of the others, or where one set of them has a bag.
    carriesBag:
      uniq(mentioned.filter(({ category }) => category === 'station')).length >= MOST_STATIONS ||
      main.some(
        (tokens) =>
          tokens.some(({ exerciseId }) => exerciseId === 'sandbagLunge') &&
          fits(tokens, 'load|raceLoad') &&
          !tokens.some(kitOf),
      ),
    usesBells: lines.some(({ text }) => /^[^(]*with (a pair of |2 )?(dumb|kettle)bells/.test(text)),
    restsOut: lines.some(({ text }) => /^\W*rest\b.*remain/.test(text)),
    lifts: mentioned.some(({ measure }) => measure === 'load'),
    ergs:
      mentioned.some(({ calories }) => calories) ||
      (!mentioned.some(isRun) &&
        lines.some(({ text }) => /(?<![x\d] ?)2k (pace|split)|damper/.test(text))),
    namesErgs: exercisesIn(main.flat()).some(({ calories }) => calories),
    onlyRuns:
      main.length > 0 &&
      main.every(
        (tokens) =>
          exercisesIn(tokens).every(isRun) && (fits(tokens, 'exercise') || !fits(tokens, 'word')),
      ),
  };
}
