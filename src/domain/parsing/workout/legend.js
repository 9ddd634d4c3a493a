// Loads that are listed apart from the work, as in "Women: 14 lb ball" or "Sled push: 152/102 kg".
import intersection from 'lodash/intersection.js';
import uniq from 'lodash/uniq.js';
import { STATIONS } from '../../../data/race.js';
import { isRaced } from './loads.js';
import { allOf, FIGURE, firstOf, fits, fuse, is } from './shapes.js';
import { idsIn, isBookend, isWork, lacksAmount, tokensIn } from './works.js';

const LOADED = ['barbell', 'weights', 'sandbag', 'wallBall', 'sled'];
const KIT = [
  ['weights', /\b([dk]b|dumbbell|kettlebell)/],
  ['sandbag', /bag\b/],
  ['wallBall', /\bball/],
  ['barbell', /^bar(bell)?\b/],
  ['sled', /^sled$/],
];

const ENTRY = '[^ comma plus slash dot stop]*';

const isStationLoad = ({ loadKg }) => Object.keys(STATIONS).some((id) => isRaced({ id }, loadKg));
const kitIn = (tokens) => KIT.find(([, name]) => tokens.some(({ text }) => name.test(text)))?.[0];
const isLoad = (token) =>
  is(token, 'load') ||
  (is(token, 'number') && token.pair && /[:(] ?$/.test(token.line.typed.slice(0, token.start)));

function kitOf(work, library) {
  const named = kitIn(tokensIn(work));
  const usual = idsIn(work).flatMap((id) => library.get(id).equipment);
  if (named) return [named];
  return intersection(
    /thruster|(front|back)[ -]rack/.test(work.line.text) ? ['barbell', ...usual] : usual,
    LOADED,
  );
}

/** The work that one load's `words` name, by its exercise or its kit. */
function worksFor(words, { works, library }) {
  const named = works.filter((work) => words.some((each) => idsIn(work).includes(each.exerciseId)));
  if (fits(words, 'exercise')) return named;
  const loaded = works.filter((work) => kitOf(work, library).length > 0);
  const kit = kitIn(words) ?? intersection(...loaded.map((work) => kitOf(work, library)))[0];
  const { loadKg } = firstOf(words, 'load') ?? {};
  return (
    [
      loaded.filter((work) => kitOf(work, library).includes(kit)),
      works.filter((work) =>
        kit ? /lunge/.test(work.line.text) : loadKg && isRaced({ id: idsIn(work)[0] }, loadKg),
      ),
    ].find(({ length }) => length > 0) ?? []
  );
}

function listsLoads(line, statements) {
  const { tokens } = line;
  const next = statements.find((each) => each.line.number > line.number);
  return (
    allOf(tokens, FIGURE).every((token) => isLoad(token) || token.count <= 2) &&
    !fits(tokens, 'format|rest|verb|turn|slot | prose .* prose .* prose') &&
    allOf(tokens, 'advice').every(({ text }) => /^(equipment|kit)$/.test(text)) &&
    !statements.some((each) => each.line === line && each.printed) &&
    // "Deadlift 100kg" may have its sets on the next line.
    !(fits(tokens, '^ . ? exercise') && isWork(next) && !lacksAmount(next))
  );
}

/** "All runs at race pace". */
function withEffort(legend, works) {
  const tokens = isWork(legend) && !legend.printed ? tokensIn(legend) : [];
  const isForAll =
    fits(tokens, '^ tag? exercise at? (effort|raceLoad|pace|rpe) $') &&
    /^all$|s$/.test(tokens[0].text);
  if (!isForAll) return legend;
  const given = works.filter(
    (work) => !lacksAmount(work) && idsIn(work)[0] === firstOf(tokens, 'exercise')?.exerciseId,
  );
  if (given.length === 0) return legend;
  for (const work of given.filter(
    (each) => !fits(tokensIn(each), 'effort|easy|pace|raceLoad') && !tokensIn(each).some(isBookend),
  ))
    work.parts.push({ opener: 'comma', tokens: tokens.slice(-1), isLabel: true });
  return { type: 'remark', line: legend.line, tokens };
}

/** Gives each such load to the work that it is for, and keeps its line as a remark. */
export function withLegends(statements, { aside, library }) {
  const kit = [...aside].filter(({ number }) => number < statements.find(isWork)?.line.number);
  const legends = uniq([...kit, ...statements.map(({ line }) => line)]).filter((line) => {
    if (!line.tokens.some(isLoad) || !listsLoads(line, statements)) return false;
    const isAbove = kit.includes(line) || fits(line.tokens, '^ advice');
    const section = statements.findLastIndex(
      (each, index) =>
        each.type === 'heading' &&
        statements[index + 2]?.line.number < line.number &&
        fits(each.tokens, 'section'),
    );
    const works = statements
      .slice(section + 1)
      .filter(
        (work) =>
          isWork(work) &&
          (work.line.number < line.number || (isAbove && work.line !== line)) &&
          !fits(tokensIn(work), 'load'),
      );
    // "Men: 152kg / 103kg / 6kg" gives one for each station.
    const spread = (token) =>
      line.isVariant && is(token, 'load') && token.steps?.every(isStationLoad)
        ? token.steps.flatMap((step) => [step, { type: 'comma' }])
        : token;
    const entries = fuse(line.tokens.flatMap(spread), [
      `${ENTRY} (load|number (?! times|word|tag)) ${ENTRY}`,
      (words) => ({
        words,
        loads: words.filter(isLoad),
        given: worksFor(words, { works, library }),
      }),
    ]).filter(({ words }) => words);
    const isLabelled = line.isVariant || fits(line.tokens, 'exercise|detail') || kitIn(line.tokens);
    const fitting = entries.filter(({ loads, given }) => loads.length === 1 && given.length > 0);
    if (fitting.length < Math.max(entries.length, 1) || !(isLabelled || /^\W*rx/.test(line.text)))
      return false;
    for (const { loads, given } of entries)
      given.forEach(({ parts }) => parts.push({ opener: 'comma', tokens: loads, isLabel: true }));
    return true;
  });
  return statements
    .filter(({ line }) => !legends.includes(line))
    .map((each, index, all) => withEffort(each, all.filter(isWork)));
}
