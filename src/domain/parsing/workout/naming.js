// Which exercise a piece of work is: one in the library, a new one, or the run that goes unsaid.
import upperFirst from 'lodash/upperFirst.js';
import { weakMemo } from '../../../utils/weakMemo.js';
import { exerciseFromName, findExercise, matchExercise } from '../../library/library.js';
import { nameKey, singularOf, wordsOf } from '../../library/names.js';
import { LIMITS } from '../../records/limits.js';
import { quote, refuse } from '../refusal.js';
import { isSteady } from '../speeds.js';
import { impliedExercise, SHORTEST_RUN_M } from './implied.js';
import { isAction, kitOf, namesMovement } from './movements.js';
import { SENTENCE } from './prose.js';
import { allOf, firstOf, fits, is, spanOf, typedOf } from './shapes.js';
import { isBookend, tokensIn } from './works.js';

// With no sign of a load, the bare name is the bodyweight exercise.
const UNLOADED = new Map([
  ['squat', 'airSquat'],
  ['lunge', 'walkingLunge'],
]);
const MOST_LIFTED_REPS = 12;

const isHyphenated = ({ line, end }) => line.typed[end] === '-';

/** The neighbouring tokens that make up the name around `anchor`. */
function nameAround(anchor, tokens) {
  const belongs = (token) =>
    token && !isBookend(token) && (is(token, 'word|exercise') || token.equipment || kitOf(token));
  let [from, to] = [tokens.indexOf(anchor), tokens.indexOf(anchor)];
  while (
    belongs(tokens[from - 1]) ||
    (is(tokens[from - 1], 'manner') &&
      (is(tokens[from - 2], 'word') ||
        (is(tokens[from], 'word') && isHyphenated(tokens[from - 1]))))
  )
    from -= 1;
  while (belongs(tokens[to + 1])) to += 1;
  if (from === to && is(anchor, 'word') && is(tokens[from - 1], 'manner')) from -= 1;
  return tokens.slice(from, to + 1);
}

/** Unknown words are a name only where no sentence runs into them or on from them. */
function isProse(name) {
  const { line, start, end } = spanOf(name);
  const before = line.tokens.filter((token) => token.end <= start);
  const after = line.tokens.filter((token) => token.start >= end);
  return (
    !fits(name, 'exercise|tag') &&
    (fits(before, `(${SENTENCE}|detail) [^ colon stop then into plus comma dot slash]* $`) ||
      fits(
        after,
        '^ (verb|vague|scope? number word) | ^ [^ open comma dash stop plus]* (verb | scope .* vague)',
      ))
  );
}

const sortedWords = (name) => wordsOf(name).map(singularOf).sort().join(' ');

/** "Walking sandbag lunges" are "sandbag walking lunges", but a "squat clean" is no "clean squat". */
const inAnyOrder = weakMemo(
  (library) =>
    new Map(
      [...library.values()].flatMap((exercise) =>
        [exercise.name, ...exercise.aliases]
          .filter((name) => wordsOf(name).length > 2 && !/ (to|and) /.test(name))
          .map((name) => [sortedWords(name), exercise]),
      ),
    ),
);

function newExercise(name, { library, now }) {
  const span = spanOf(name);
  const written = upperFirst(typedOf(span));
  if (written.length > LIMITS.exerciseName || /^[A-Z]$/.test(written) || isProse(name))
    refuse(`Can’t read ${quote(span)} as an exercise`);
  const known = matchExercise(library, written) ?? inAnyOrder(library).get(sortedWords(written));
  return {
    exercise: known ?? { ...exerciseFromName(written, { now }), builtIn: false },
    name,
    offered: !known && span,
  };
}

/** "KB lunges" are not the station, and "20 squats" had no barbell. */
function variantOf(anchor, { tokens, remarks, library, implied }) {
  // "Push-ups (hand release)".
  const described = remarks
    .map(({ text }) => findExercise(library, `${text} ${anchor.text}`))
    .find(Boolean);
  if (described) return { exercise: described, name: [anchor] };

  const kitToken = tokens.find((token) => token !== anchor && kitOf(token));
  const kit = kitToken && kitOf(kitToken);
  const withKit = kit && findExercise(library, `${kit} ${anchor.text}`);
  if (withKit) return { exercise: withKit, name: [anchor, kitToken] };

  const unloadedId = UNLOADED.get(nameKey(anchor.text));
  const isLift =
    unloadedId === 'airSquat' &&
    ((fits(tokens, 'rpe') && !(firstOf(tokens, 'number|reps')?.count > MOST_LIFTED_REPS)) ||
      firstOf(tokens, '(?<= number times|sets .?) (number|reps)')?.count <= MOST_LIFTED_REPS ||
      (fits(tokens, '^ exercise') &&
        firstOf(tokens, 'number')?.steps?.every(({ count }) => count <= MOST_LIFTED_REPS)));
  const loaded =
    isLift ||
    (unloadedId === 'walkingLunge' && implied.carriesBag && !kit && fits(tokens, 'distance')) ||
    fits(tokens, 'load|percent|raceLoad') ||
    tokens.some(
      ({ text, pair }) =>
        /^(heavy|weighted|loaded)$/.test(text) ||
        (pair && pair[0].count !== pair[1].count && tokens[0].text !== text),
    );
  const isAnyWeight =
    kit ||
    fits(tokens, 'number times load') ||
    tokens.some(
      ({ text, inEachHand }) =>
        inEachHand ||
        text.startsWith('front') ||
        (text === 'weighted' && (implied.usesBells || !fits(tokens, 'distance'))),
    );
  const otherKit = isAnyWeight && unloadedId === 'walkingLunge';
  if (unloadedId && (!loaded || otherKit))
    return { exercise: library.get(unloadedId), name: [anchor] };

  const travels =
    anchor.exerciseId === 'burpee' && firstOf(tokens, '(?<! in) distance')?.distanceM >= 10;
  const isAmidLifts =
    implied.lifts && firstOf(tokens, '(?<= number times) number')?.count <= MOST_LIFTED_REPS;
  const lifted =
    (anchor.text === 'rows' || (anchor.text === 'row' && (kit || isAmidLifts))) &&
    !fits(tokens, 'distance|time|calories');
  const raced = anchor.exerciseId === 'walkingLunge' && fits(tokens, 'raceLoad');
  const isLong = anchor.exerciseId === 'strides' && firstOf(tokens, 'time')?.sec > 60;
  if (isLong) return { exercise: library.get('run'), name: [] };
  const id =
    (unloadedId === 'airSquat' &&
      /\bball\b/.test(anchor.line.text) &&
      fits(tokens, 'tag') &&
      'gobletSquat') ||
    (raced && 'sandbagLunge') ||
    (travels && 'burpeeBroadJump') ||
    (lifted && 'bentOverRow') ||
    anchor.exerciseId;
  return { exercise: library.get(id), name: [anchor] };
}

/** A "treadmill push" is no run, a "wall ball slam" no wall ball, and a "cable row" is on no rower. */
function changesMovement(name, { id, category }) {
  const last = name.at(-1);
  if (id === 'row') return last.text === 'rows' || namesMovement(allOf(name, 'word'));
  return (
    isAction(last) &&
    category !== 'mobility' &&
    !(
      category === 'station'
        ? /^(push|pull|drag|throw|march|drill|step|lunge|carr)/
        : /^(drill|step|climb|pull|lift)/
    ).test(last.text)
  );
}

/**
 * { exercise, name, offered }: `name` holds the tokens that were taken for it, and `offered` is
 * where a name that the library lacks was typed.
 */
export function chooseExercise(work, context) {
  const { library } = context;
  const tokens = tokensIn(work);
  if (work.printed) {
    const exact = firstOf(tokens, 'exercise');
    return { exercise: library.get(exact.exerciseId), name: [exact] };
  }
  const named = allOf(tokens, 'exercise').filter((token) => !isBookend(token));
  // A sprint for calories, or under a machine's name, is on a machine.
  const onMachine =
    fits(tokens, 'calories') ||
    library.get(work.subjectId)?.calories ||
    (context.implied.machine && !(firstOf(tokens, 'distance')?.distanceM < SHORTEST_RUN_M));
  const loose = named.find(({ exerciseId }) => exerciseId !== 'run' || !onMachine);
  // Words after a pace or an effort describe it.
  const word = firstOf(tokens, '(?<! (pace|effort|rpe|at) .* | easy on) word');
  const anchor = named.find((token) => !token.loose) ?? loose ?? word;
  if (!anchor) {
    const exercise = impliedExercise(work, context);
    const above = work.subjectTokens?.find(({ exerciseId }) => exerciseId === exercise.id);
    if (above && UNLOADED.has(nameKey(above.text)))
      return variantOf(above, {
        ...context,
        tokens: [...work.subjectTokens, ...tokens],
        remarks: [],
      });
    return { exercise, name: tokens.filter(({ exerciseId }) => exerciseId === exercise.id) };
  }

  const name = nameAround(anchor, work.parts.find((part) => part.tokens.includes(anchor)).tokens);
  const exercise = library.get(anchor.exerciseId);
  const isOther = (token) =>
    token.exerciseId &&
    ![anchor.exerciseId, 'race'].includes(token.exerciseId) &&
    !(token.loose && token.exerciseId !== 'farmersCarry');
  const second = named.find(
    (token) =>
      isOther(token) &&
      !name.includes(token) &&
      !fits(tokens.slice(0, tokens.indexOf(token)), '(on|with|at|in) tag? $') &&
      tokens[tokens.indexOf(token) - 1]?.kind !== 'each',
  );
  if (second)
    refuse(`Put a + between ${quote(anchor)} and ${quote(second)}, each with its amounts`);
  // Any word may describe a run or a station, where "Zercher" makes another squat.
  const takesAnyWord =
    exercise &&
    !(anchor.loose && exercise.category === 'station') &&
    !changesMovement(name, exercise) &&
    (['stretching', 'strides'].includes(exercise.id) ||
      (isSteady(exercise)
        ? exercise.id !== 'walk' &&
          (fits(tokens, 'distance|time|calories') || tokens[0].count >= SHORTEST_RUN_M)
        : exercise.category === 'station' &&
          !(UNLOADED.has(nameKey(anchor.text)) && is(name[0], 'word'))));
  const isOtherCarry =
    anchor.loose && name.some((token) => ['barbell', 'plate'].includes(kitOf(token)));
  const isNew =
    !exercise || isOtherCarry || name.some(isOther) || (fits(name, 'word') && !takesAnyWord);
  return isNew
    ? newExercise(name, context)
    : variantOf(anchor, { ...context, tokens, remarks: work.remarks });
}
