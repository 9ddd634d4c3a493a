// Loads that are listed under a workout, as in "Women: 14 lb ball" or "Sled push: 152/102 kg".
import uniq from 'lodash/uniq.js';
import { isWomens } from './settle.js';
import { allOf, fits, WORK } from './shapes.js';
import { hasAmount, idsIn, isWork, tokensIn } from './works.js';

const WHO =
  /^\(?(?:rxd?:? )?(?:(open|pro) )?(?:(♀|women|female|ladies)|♂|men|male)s?(?: (open|pro|rx))?(?![a-z]) ?[:=-]?/;
const LOADED = ['barbell', 'weights', 'sandbag', 'wallBall', 'sled'];

function whoseLoads({ text, tokens }) {
  const listsLoads = fits(tokens, 'load') && !fits(tokens, `${WORK} exercise`);
  return listsLoads ? WHO.exec(text) : null;
}

/** A line's tokens without the "Women:" in front, and none if it is for another division. */
export function tokensFor(line, division) {
  const [who, before, women, after] = whoseLoads(line) ?? [];
  if (!who) return line.tokens;
  const level = before ?? after ?? 'rx';
  const isOwn =
    Boolean(women) === isWomens(division) &&
    (level === 'rx' || (level === 'pro') === division.startsWith('pro'));
  return isOwn ? line.tokens.filter(({ start }) => start >= line.spans[who.length - 1].end) : [];
}

function worksFor(legend, { above, library }) {
  const unloaded = above.filter(
    (work) => work.line !== legend.line && !fits(tokensIn(work), 'load'),
  );
  const [named] = idsIn(legend);
  if (named) return unloaded.filter((work) => idsIn(work).includes(named));
  const [label] = legend.line.tokens;
  const kit = [...tokensIn(legend), label].find(({ equipment }) => equipment)?.equipment;
  if (!kit && label.text !== 'barbell' && !whoseLoads(legend.line)) return [];
  const takesIt = (id) =>
    library.get(id).equipment.some((each) => (kit ? each === kit : LOADED.includes(each)));
  const works = unloaded.filter((work) => idsIn(work).some(takesIt));
  return uniq(works.flatMap(idsIn)).length === 1 ? works : [];
}

/** Gives each such load to the work above that it is for, and keeps its words as a remark. */
export function withLegends(statements, library) {
  return statements.map((legend, index) => {
    const next = statements[index + 1];
    const isLoadAlone =
      isWork(legend) && !legend.printed && !hasAmount(legend) && fits(tokensIn(legend), 'load');
    if (!isLoadAlone || (isWork(next) && hasAmount(next))) return legend;
    const above = statements.slice(0, index).filter(isWork);
    const works = worksFor(legend, { above, library });
    const tokens = allOf(tokensIn(legend), 'load');
    if (works.length === 0 || tokens.length > 1) return legend;
    for (const { parts } of works) parts.push({ opener: 'comma', tokens, isLabel: true });
    return { type: 'remark', line: legend.line, tokens: tokensIn(legend) };
  });
}
