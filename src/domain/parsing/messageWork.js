// The chat's strict reader of work: lines of tokens in, valid items out.
import { LIMITS, TOO_MANY_ITEMS } from '../records/limits.js';
import { splitClauses } from './clauses.js';
import { readClause } from './messageItem.js';
import { quote, refuse } from './refusal.js';
import { checkGroupLimits, checkLimits, hasWork, mayBeRecovery, mayTimeBoth } from './work.js';

/** "4 x 800m run + 25 wall balls" repeats the run, or both. */
function checkReachOfSets(first, second) {
  if (first.group || [first, second].some(({ exercise }) => exercise.category === 'mobility'))
    return;
  const joined = ['plus', 'pause'].includes(second.joiner);
  const [last, beforeLast, third] = second.tokens.filter(({ type }) => type !== 'pause').reverse();
  const opens = joined && (first.tokens[0].type === 'sets' || first.tokens[1]?.kind === 'times');
  const closes =
    (joined || second.tokens.some(({ kind }) => kind === 'line')) &&
    (['sets', 'repeats'].includes(last.type) ||
      (beforeLast?.kind === 'times' && third?.type !== 'number'));
  // Nobody reads "3x5 squat + 1k row" as three rows.
  const mayReach = ({ item, exercise }, other) =>
    item.sets > 1 &&
    !item.restSec &&
    !other.item.sets &&
    (exercise.measure !== 'load' || other.item.reps);
  if ((opens && mayReach(first, second)) || (closes && mayReach(second, first))) {
    const sets = first.item.sets ?? second.item.sets;
    refuse(
      `Do both exercises repeat? Start with “${sets} rounds” if so, or put “then” between them`,
    );
  }
}

function checkReachOfTime(first, second) {
  const kinds = second.tokens.map(({ kind }) => kind);
  const apart = second.joiner === 'line' && !kinds.includes('line') && !kinds.includes('total');
  if (apart || kinds.includes('dot') || !hasWork(second.item) || !second.item.durationSec) return;
  const saysTotal = kinds.includes('total') && !second.item.loadKg;
  if (saysTotal || mayTimeBoth(first, second)) {
    refuse(`Is that time for ${second.exercise.name} alone?`);
  }
}

/** In "12 min: 10 burpees + 200m run" the time is the whole circuit's. */
function checkReachOfCap({ tokens, item, exercise }, second) {
  if (tokens[0].type === 'time' && hasWork(item) && !second.item.durationSec) {
    refuse(
      `Is ${quote(tokens[0])} for ${exercise.name} alone? If so, write “in ${tokens[0].text}” after it`,
    );
  }
}

/** The jog of "run 6 x 400m, 200m jog" is done after every repeat, or once. */
function checkIsNotRecovery(first, second) {
  if (['plus', 'pause'].includes(second.joiner) && mayBeRecovery(second.item, first.item)) {
    refuse(
      'Is that the recovery between repeats? Give it as a time, like rest 90s, or put “then” before it',
    );
  }
}

/** Rounds of one exercise are its sets, and rest after a round's last exercise is the round's. */
function withGroup(clause, clauses) {
  const { item, group } = clause;
  if (!group) return item;
  const members = clauses.filter((other) => other.group === group);
  if (members.length === 1 && !item.sets) return { ...item, sets: group.rounds };
  const last = members.at(-1);
  const resting =
    members.find(({ tokens }) => tokens.some(({ ofRound }) => ofRound)) ??
    (last.item.sets > 1 ? null : last);
  const restSec = resting?.item.restSec ?? null;
  return {
    ...item,
    restSec: clause === resting ? null : item.restSec,
    group: { id: `g${clauses.indexOf(members[0]) + 1}`, rounds: group.rounds, restSec },
  };
}

/** Items for lines whose tokens are all about work. It refuses whatever has two meanings. */
export function readWork(lines, itemFormat) {
  const split = splitClauses(lines);
  if (split.length > LIMITS.sessionItems) refuse(TOO_MANY_ITEMS);
  const clauses = split.map((clause) => {
    const item = readClause(clause, itemFormat);
    return { ...clause, item, exercise: itemFormat.library.get(item.exerciseId) };
  });
  clauses.slice(1).forEach((clause, index) => {
    checkReachOfSets(clauses[index], clause);
    checkReachOfTime(clauses[index], clause);
    checkReachOfCap(clauses[index], clause);
    checkIsNotRecovery(clauses[index], clause);
  });
  const items = clauses.map((clause) => withGroup(clause, clauses));
  items.forEach(checkLimits);
  items.forEach(({ group }) => group && checkGroupLimits(group));
  return items;
}
