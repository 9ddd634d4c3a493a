// One piece of work as an item. What cannot be read is reported, and the rest still counts.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import { NO_TRAITS } from '../../../data/exercises.js';
import { newItem } from '../../items/items.js';
import { LIMITS } from '../../records/limits.js';
import { orRefusal, refuse } from '../refusal.js';
import { checkLimits } from '../work.js';
import { readFigures } from './figures.js';
import { chooseExercise } from './naming.js';
import { noteOf } from './notes.js';
import { sizeOf } from './series.js';
import { allOf, fits, spanOf, WORK } from './shapes.js';
import { tokensIn } from './works.js';

const joined = (parts, { printed }) =>
  parts.flatMap(({ tokens, opener }, index) => {
    const isRunOn = index === 0 || (!printed && fits(tokens, '^ (times|at|in|for|with)'));
    const kind = printed ? 'dot' : opener === 'line' ? 'line' : 'pause';
    // "Bench press: 4x6" reads as it would with no colon.
    const followsName = !printed && index === 1 && !fits(parts[0].tokens, WORK);
    return isRunOn || followsName ? tokens : [{ type: 'pause', kind, text: '' }, ...tokens];
  });

/** "60kg x 8, 80kg x 5": each part with work of its own is a set, or several alike. */
function readSets(parts, context) {
  const labelled = parts.some(({ isSet }) => isSet);
  const startsSet = (part) => (labelled ? part.isSet : !part.aside && fits(part.tokens, WORK));
  const first = parts.findIndex(startsSet);
  const rows = [];
  for (const part of parts.slice(first)) {
    if (startsSet(part) || rows.length === 0) rows.push([]);
    rows.at(-1).push(part);
  }
  const readings = rows.map((row) =>
    readFigures(joined([...parts.slice(0, first), ...row], context), context),
  );
  const fieldsIn = ({ values }) =>
    Object.keys(omit(values, ['sets', 'rpe', 'warmUp', 'easy', 'upTo']))
      .sort()
      .join();
  const alike =
    labelled ||
    (rows.length > 1 &&
      uniq(readings.map(fieldsIn)).length === 1 &&
      rows.slice(1).every(([{ opener }]) => !['colon', 'dash'].includes(opener)));
  if (
    !alike ||
    readings.some(
      ({ steps, values }) =>
        steps ||
        values.upTo?.sets ||
        values.sets > LIMITS.sets ||
        values.sets % 1 ||
        values.sets < 1,
    )
  )
    refuse('Write each set in the same way');
  const steps = readings.flatMap(({ values: { sets = 1, ...values } }) => Array(sets).fill(values));
  return {
    values: steps[0],
    steps,
    kept: readings.flatMap(({ kept }) => kept),
    acrossRounds: labelled,
  };
}

/** Whether "(4 x 12.5m)", "(10 each leg)" or "(0.25 mile)" only says the amount again. */
function restates({ tokens }, values) {
  const sizes = allOf(tokens, 'number|reps|sets|distance|time').flatMap((token) =>
    (token.steps ?? token.pair ?? [token]).map(sizeOf),
  );
  const product = sizes.reduce((all, size) => all * size, 1);
  const totals = [product, sum(sizes), ...(fits(tokens, 'tag') ? [product * 2] : [])];
  return [values.reps, values.distanceM, values.durationSec]
    .flatMap((whole) => [whole, whole * values.sets])
    .some((whole) => totals.some((total) => Math.abs(total / whole - 1) < 0.1));
}

/** Whether a part that does not fit is the amount again, a share of it, or another level's figure. */
function onlyExplains(part, values) {
  const { tokens, aside, opener } = part;
  if (aside && fits(tokens, '^ manner+ (unclear|number) $')) return true;
  if (aside && fits(tokens, '^ pace $') && tokens[0].upTo && values.paceSecPerKm) return true;
  if (aside && tokens.some(({ pair }) => pair))
    return Boolean(values.loadKg) || restates(part, values);
  const shape = `^ (${WORK} manner${/colon|open/.test(opener) ? '*' : '+'}${values.distanceM ? ' | number (times number|tag manner?)?' : ''}) $`;
  return !fits(tokens, 'load|pace') && (restates(part, values) || (aside && fits(tokens, shape)));
}

/** Reads as many parts as agree with the first, and reports the others. */
function readMost(parts, context) {
  const taken = [parts[0]];
  const kept = [];
  let reading = readFigures(parts[0].tokens, context);
  for (const part of parts.slice(1)) {
    const more = orRefusal(() => readFigures(joined([...taken, part], context), context));
    if (!more.error) {
      taken.push(part);
      reading = more;
    } else if (onlyExplains(part, reading.values)) kept.push(spanOf(part.tokens));
    else context.report.doubt(part.tokens[0].line, more.error, more.choices);
  }
  return { ...reading, kept: [...reading.kept, ...kept] };
}

/** In a group, the app prints the sets of one round beside the name, and lists those of all. */
function readPrintedSets([name, ...parts], context) {
  const count = parts[0].isSet ? null : parts.shift().tokens[0].count;
  return { ...readSets([name, ...parts], context), setsEachRound: count ?? 1 };
}

function readParts(parts, context) {
  if (parts.some(({ isSet }) => isSet)) {
    const isCounted = parts[1].isSet || fits(parts[1].tokens, '^ sets $');
    return (context.printed && context.inGroup && isCounted ? readPrintedSets : readSets)(
      parts,
      context,
    );
  }
  const whole = orRefusal(() => readFigures(joined(parts, context), context));
  if (!whole.error) return whole;
  const sets = orRefusal(() => readSets(parts, context));
  return sets.error ? readMost(parts, context) : sets;
}

/** A list of figures is one for each round where it fits them, and else one for each set. */
function withRows({ values, steps, acrossRounds, setsEachRound }, rounds) {
  if (!steps) return values;
  if (steps.some(({ sets }) => sets !== values.sets)) refuse('Give one number of sets');
  const perRound = acrossRounds
    ? setsEachRound || steps.length % rounds === 0
    : steps.length === rounds * (values.sets ?? 1);
  const sets = setsEachRound ?? (perRound ? steps.length / rounds : steps.length);
  if (values.sets && values.sets !== sets)
    refuse(`That is ${values.sets} sets and ${steps.length} figures. Give one for each set`);
  const cleared = Object.fromEntries(Object.keys(values).map((field) => [field, null]));
  const rows = steps.map((step) =>
    Object.fromEntries(
      Object.entries({ ...cleared, ...step }).filter(
        ([field, value]) => field !== 'easy' && !isEqual(value, values[field]),
      ),
    ),
  );
  const each = perRound ? rows : Array(rounds).fill(rows).flat();
  return {
    ...values,
    sets: sets > 1 ? sets : null,
    ...(rows.some((row) => Object.keys(row).length > 0) && { each }),
  };
}

function itemOf(work, { exercise, name, ...context }) {
  const parts = work.parts.map((part) => ({
    ...part,
    tokens: part.tokens.map((token) => (name.includes(token) ? { ...token, type: 'name' } : token)),
  }));
  const reading = readParts(parts, { ...context, exercise, printed: work.printed });
  const labels = parts.filter(({ isLabel }) => isLabel).flatMap(({ tokens }) => tokens);
  const note = noteOf([
    ...reading.kept.filter((token) => !labels.includes(token)),
    ...work.remarks,
  ]);
  if (note.length > LIMITS.itemNote) context.report.noteLine(work.line);
  const item = newItem(exercise, {
    ...withRows(reading, context.roundCount),
    note: note.length > LIMITS.itemNote ? '' : note,
  });
  checkLimits(item);
  return item;
}

/**
 * { work, exercise, item }, or null when it names no exercise. An item whose figures could not be
 * read has none, and is `doubted`.
 */
export function readItem(work, context) {
  const { report } = context;
  const doubt = ({ error, choices }) =>
    uniq(
      tokensIn({ parts: work.parts.filter(({ isLabel }) => !isLabel) }).map(({ line }) => line),
    ).forEach((line) => report.doubt(line, error, choices));

  const named = orRefusal(() => chooseExercise(work, context));
  if (named.exercise?.archived)
    named.error = `${named.exercise.name} is archived. Restore it in Library to use it`;
  if (named.error) {
    doubt(named);
    return null;
  }
  const exercise = { ...NO_TRAITS, ...named.exercise };
  if (named.offered) report.offer(named.exercise, named.offered);
  const item = orRefusal(() => itemOf(work, { ...context, exercise, name: named.name }));
  if (item.error) doubt(item);
  return {
    work,
    exercise,
    item: item.error ? newItem(exercise) : item,
    doubted: Boolean(item.error),
  };
}
