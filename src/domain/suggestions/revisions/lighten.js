// The ways of asking less of a session, or of several together.
import clamp from 'lodash/clamp.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import omit from 'lodash/omit.js';
import range from 'lodash/range.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import without from 'lodash/without.js';
import { downToStep, roundTo, toStep } from '../../../utils/numbers.js';
import { scaleSession } from '../../blocks/scaleSession.js';
import { USUAL_SESSIONS_PER_WEEK } from '../../generation/askForm.js';
import { optionsOf } from '../../generation/outlining.js';
import { tooLong } from '../../plan/checks/tolerances.js';
import { changeSets } from '../../plan/itemRules.js';
import { awayOn } from '../../plan/life.js';
import { isHeavyLegs } from '../../plan/measure.js';
import { slotOf } from '../../plan/outline.js';
import { runThatFits } from '../../plan/outline/shareOut.js';
import { stockedLoadKg } from '../../plan/resolve.js';
import { QUIET_DAYS } from '../../plan/thresholds.js';
import {
  exerciseOf,
  isHard,
  isMobility,
  runMetres,
  sessionMinutes,
  setSeconds,
  totalsOf,
} from '../../plan/volume.js';
import { writeSlots } from '../../planner/buildBlock.js';
import { LIMITS } from '../../records/limits.js';
import { daysToRace } from '../training.js';

export const EASED_SHARE = 0.65;
const EASED_LOAD_SHARE = 0.85;
const EASY_MINUTES = { least: 20, most: 45 };
const WARM_UP_SEC = 600;
const HOLD_BACK = 'Hold back to RPE 6 today.';
const NO_GYM_WORK = { strength: 'none', stations: [], doses: {}, lifts: [], features: [] };

/** `scaleSession`, but easy work that is more than a warm-up gives up its share too. */
export function shortened(session, factor, { library, units, paces }) {
  const scale = (work) =>
    scaleSession(work, { factor, rounding: 0.35, itemFormat: { library, units } });
  const main = scale(session);
  const isSpare = (item, at) =>
    item === session.items[at] &&
    item.easy &&
    !item.groupId &&
    !isMobility(item, library) &&
    setSeconds(item, { library, paces }) > WARM_UP_SEC;
  if (!main.items.some(isSpare)) return main;
  const spare = { ...session, items: main.items.filter(isSpare), groups: [], minutes: null };
  const cut = scale(spare);
  const saved = sessionMinutes(spare, library) - sessionMinutes(cut, library);
  return {
    ...main,
    items: main.items.map((item) => cut.items.find(({ id }) => id === item.id) ?? item),
    minutes: main.minutes && Math.max(1, main.minutes - saved),
  };
}

function withLessLoad(item, { library, units: { weightUnit } }) {
  const exercise = exerciseOf(item, library);
  if (exercise.category !== 'strength' || item.easy) return item;
  return changeSets(item, (set) => {
    if (!set.loadKg) return set;
    const stocked = stockedLoadKg(set.loadKg * EASED_LOAD_SHARE, { exercise, weightUnit });
    const loadKg = Math.min(set.loadKg, stocked);
    const share = set.loadShare && roundTo((set.loadShare.share * loadKg) / set.loadKg, 2);
    return { ...set, loadKg, ...(share && { loadShare: { ...set.loadShare, share } }) };
  });
}

export const withLightLegs = (session, training) => ({
  ...session,
  items: session.items.map((item) =>
    isHeavyLegs(item, training.library) ? { ...withLessLoad(item, training), easy: true } : item,
  ),
});

/** Two thirds of the work, with lighter lifts. */
function lighter(session, training) {
  const less = shortened(session, EASED_SHARE, training);
  return { ...less, items: less.items.map((item) => withLessLoad(item, training)) };
}

/** One of the planner's gentle sessions in this one's place, with no more running than it had. */
function plannedInstead(kind, session, training) {
  const { library, facts, profile, blocks } = training;
  const prefs = { sessionsPerWeek: USUAL_SESSIONS_PER_WEEK, ...profile.planPrefs, emphasis: [] };
  const options = optionsOf(blocks.get(session.blockId), { facts, prefs });
  const wanted = toStep(sessionMinutes(session, library) * EASED_SHARE, 5);
  const minutes = clamp(kind === 'shakeout' ? 0 : wanted, EASY_MINUTES.least, EASY_MINUTES.most);
  const runM = Math.min(runThatFits({ kind, minutes }, options), runMetres(session, training));
  const draft = {
    ...NO_GYM_WORK,
    kind,
    minutes,
    date: session.date,
    phase: session.phase,
    // The week whose easy run has no strides.
    week: 2,
    runM: kind === 'recovery' ? 0 : downToStep(runM, 100),
    awayKit: awayOn(session.date, options)?.kit,
  };
  const [written] = writeSlots([slotOf(draft, options)], { ...options, library });
  return { ...session, ...omit(written, 'order') };
}

export const recoveryInstead = (session, training) =>
  session.fixed ? { ...session, skipped: true } : plannedInstead('recovery', session, training);

/** A hard session made easy: running becomes an easy run, and gym work or a class is held back. */
export function easyInstead(session, training) {
  const { fixed, purpose, type, notes } = session;
  const runs = runMetres(session, training) > 0;
  const daysOut = daysToRace(session, training);
  if (daysOut > 0 && daysOut <= QUIET_DAYS) {
    return runs && !fixed
      ? plannedInstead('shakeout', session, training)
      : recoveryInstead(session, training);
  }
  if (purpose !== 'training' && !runs) return recoveryInstead(session, training);
  const isGymWork = purpose === 'training' && (type === 'strength' || type === 'stations');
  if (runs && !fixed && !isGymWork) return plannedInstead('easyRun', session, training);
  const reminded = `${HOLD_BACK} ${notes}`.trim();
  return {
    ...lighter(session, training),
    intensity: 'moderate',
    notes: reminded.length > LIMITS.sessionNotes ? notes : reminded,
  };
}

export function eased(session, training) {
  if (session.type === 'recovery') return session;
  return isHard(session) ? easyInstead(session, training) : lighter(session, training);
}

/** From the whole of a session down to the `least` share of it, in twentieths. */
export const sharesDownTo = (least) => range(20, least * 20 - 1, -1).map((part) => part / 20);

const TRIMMED_SHARES = sharesDownTo(0.4);

/**
 * The sessions, cut alike until they hold no more than the limit's `minutes` or `runM`. Where
 * that would leave only scraps, the shortest easy one is skipped.
 */
export function trimmed(sessions, limit, training) {
  const { minutes = Infinity, runM = Infinity } = limit;
  const open = sessions.filter(
    (session) => training.mayChange(session) && (limit.minutes || runMetres(session, training) > 0),
  );
  const cutTo = memoize((share) =>
    sessions.map((each) => (open.includes(each) ? shortened(each, share, training) : each)),
  );
  const fits = (totals) => totals.minutes <= minutes && totals.runM <= runM;
  if (fits(totalsOf(sessions, training))) return sessions;
  const isEnough = (share) => share === null || fits(totalsOf(cutTo(share), training));
  const first = sortedIndexBy(TRIMMED_SHARES, null, isEnough);
  const cut = cutTo(TRIMMED_SHARES[first] ?? TRIMMED_SHARES.at(-1));

  const spare = minBy(
    open.filter((session) => !isHard(session)),
    (session) => sessionMinutes(session, training.library),
  );
  return spare && open.length > 2 && tooLong(totalsOf(cut, training).minutes, minutes)
    ? [...trimmed(without(sessions, spare), limit, training), { ...spare, skipped: true }]
    : cut;
}
