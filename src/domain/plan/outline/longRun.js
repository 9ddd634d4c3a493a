// Rules 4 and 22: how long a session's running may be, and how the long run grows.
import { isLongRun } from '../kinds.js';
import { ENDURANCE, LONGEST_RUN_DAYS, longestRunLimitM, starterWeek } from '../thresholds.js';
import { shareRunning } from './shareOut.js';

// More than this does little for a race with 8 km of running, unless the athlete is used to it.
const LONGEST_M = { first: 12_000, raced: 16_000, competitive: 20_000 };
// Of the week's running, in a week with two runs and in one with more.
const MOST_OF_WEEK = { ofTwo: 0.7, ofMore: 0.5 };
const LAST_GROWTH_DAYS_OUT = 8;
const LIGHTER_SHARE = 0.78;
const SAME_WITHIN_M = 200;
const STEP_ON_M = 500;
const STEP_BACK = 0.87;

/** The longest run of the 30 days before this one, the athlete's own at first. */
function recentLongestM({ day }, { sized, start, plan }) {
  const recent = sized.filter((draft) => draft.day >= day - LONGEST_RUN_DAYS && draft.runM > 0);
  const remembered = recent.length === 0 || day < plan.firstDay + LONGEST_RUN_DAYS;
  return Math.max(
    ...recent.filter((draft) => draft.day >= plan.firstDay).map(({ runM }) => runM),
    remembered ? start.longestRunM : starterWeek(0).longestRunM,
  );
}

/** The most running that a session which builds may hold. The first week stays at what is known. */
export function longestAllowedM(draft, state) {
  const longestM = recentLongestM(draft, state);
  return draft.day < state.plan.firstDay + 7 ? longestM : longestRunLimitM(longestM);
}

/** The drafts with `runM`. The long run is served first until it has reached the race's distance. */
export function shareWithLongRun(drafts, { runM, state, builds }) {
  if (drafts.length === 0) return [];
  const { sized, start, plan } = state;
  const { options } = plan;
  const longRun = drafts.find(({ kind }) => isLongRun(kind));
  const earlier = sized.filter(({ kind }) => isLongRun(kind));
  // The taper's first long run is the last chance to get there.
  const catchesUp =
    longRun?.phase === 'taper' &&
    longRun.daysOut >= LAST_GROWTH_DAYS_OUT &&
    !longRun.comeback &&
    longestAllowedM(longRun, state) >= ENDURANCE.longRunM &&
    earlier.every((run) => run.runM < ENDURANCE.longRunM);
  const grows = builds || catchesUp;
  const limitOf = grows ? longestAllowedM : recentLongestM;
  // With no run in the last 30 days, these are one another's measure, so they are alike.
  const lastRunDay = sized.findLast((draft) => draft.runM > 0)?.day ?? plan.firstDay;
  const alikeM =
    drafts.at(-1).day - lastRunDay > LONGEST_RUN_DAYS
      ? Math.max(runM / drafts.length, starterWeek(0).longestRunM)
      : Infinity;
  const longestM = Math.min(limitOf(drafts[0], state), limitOf(drafts.at(-1), state));
  const ofWeek = drafts.length <= 2 || catchesUp ? MOST_OF_WEEK.ofTwo : MOST_OF_WEEK.ofMore;
  const least = grows ? Math.min(ENDURANCE.longRunM, runM * ofWeek) : 0;
  const share = (most, leastM = least) =>
    shareRunning(drafts, {
      runM,
      longestM: Math.min(longestM, alikeM),
      long: { least: leastM, most },
      options,
    });

  const topM = Math.max(LONGEST_M[options.level], start.longestRunM);
  const shared = share(grows ? topM : longestM * LIGHTER_SHARE);
  const lastM = earlier.at(-1)?.runM;
  const longOf = (some) => some[drafts.indexOf(longRun)]?.runM;
  const isSame = (some) => Math.abs(longOf(some) - lastM) < SAME_WITHIN_M;
  const arrives = longOf(shared) >= ENDURANCE.longRunM && lastM < ENDURANCE.longRunM;
  if (!isSame(shared) || arrives) return shared;

  // No two in a row are alike: one that can grow no further steps back every other week.
  const longer = grows && share(topM, Math.min(lastM + STEP_ON_M, runM * ofWeek));
  return longer && !isSame(longer) ? longer : share(longOf(shared) * STEP_BACK);
}
