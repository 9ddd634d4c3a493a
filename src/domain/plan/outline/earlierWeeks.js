// Rules 3, 5, 12 and 16: the earlier weeks that a week is measured against, and a lighter one's share.
import groupBy from 'lodash/groupBy.js';
import { toStep, upToStep } from '../../../utils/numbers.js';
import { isLoadingPhase } from '../phases.js';
import { DELOAD_SHARE, GROWTH_WEEKS, RETURN, starterWeek } from '../thresholds.js';
import { sumTotals } from '../volume.js';
import { taperWeekOf } from './periods.js';
import { STEP_MINUTES } from './shareOut.js';

// A taper takes more from the gym than from running.
const TAPER_RUN_EXTRA = 0.08;
const RECOVERY_SHARE = { least: 0, aim: 0.45, most: 0.45 };
const RETURN_SHARE = { aim: RETURN.share - 0.05, most: RETURN.share };

export const nearestStep = (minutes) => toStep(minutes, STEP_MINUTES);
const scaled = ({ minutes, runM }, { aim, most }) => ({
  minutes: nearestStep(minutes * aim),
  mostMinutes: minutes * most,
  runM: runM * aim,
});

function highestOf(totals) {
  const highest = (field) => Math.max(0, ...totals.map((total) => total[field]));
  return { minutes: highest('minutes'), runM: highest('runM') };
}

const totalsBy = (drafts, key) => Object.values(groupBy(drafts, key)).map(sumTotals);

/** The highest of the last three weeks, where the first 7 days back from a break are one too. */
export function recentHighs(week, { sized }) {
  const recent = (draft) => draft.week >= week - GROWTH_WEEKS;
  const weeks = totalsBy(
    sized.filter((draft) => recent(draft) && draft.week < week),
    'week',
  );
  const comebacks = totalsBy(
    sized.filter((draft) => recent(draft) && draft.comeback?.followsWeek),
    'comeback.day',
  );
  return highestOf([...weeks, ...comebacks]);
}

// Until the block has a full week of its own, its peak is the athlete's usual week.
function peakWeek({ sized, start, plan }) {
  const loading = sized.filter(({ phase, daysOut }) => isLoadingPhase(phase) && daysOut > 0);
  const weeks = Object.values(groupBy(loading, 'week'));
  const hasFullWeek = weeks.some((week) => week.length === plan.pattern.length);
  return highestOf([...weeks.map(sumTotals), ...(hasFullWeek ? [] : [start])]);
}

/** The last 7 days of training before a break, or null when nothing is known of them. */
function weekBefore({ comeback }, { sized, start, plan }) {
  const before = sized.filter(({ day }) => day < comeback.day && day >= plan.firstDay);
  const week = before.filter(({ day }) => day > before.at(-1).day - 7);
  const isWhole = before.length >= plan.pattern.length || before.at(-1)?.day >= plan.firstDay + 6;
  if (week.length > 1 && isWhole) return sumTotals(week);
  return start.logged || comeback.day >= RETURN.missedDays ? start : null;
}

// A peak from before a break is long gone, so a taper also stays within the weeks since, as far as it may.
function shareOfPeak(draft, state) {
  const share = draft.phase === 'taper' ? taperWeekOf(draft).share : RECOVERY_SHARE;
  const peak = peakWeek(state);
  const hadBreak = state.sized.some(({ comeback }) => comeback?.planned);
  const recent = hadBreak && !draft.comeback ? recentHighs(draft.week, state) : peak;
  const usual = scaled(peak, share);
  return {
    ...usual,
    minutes: Math.min(
      usual.minutes,
      Math.max(recent.minutes, upToStep(peak.minutes * share.least, STEP_MINUTES)),
    ),
    runM: Math.min(
      peak.runM * (share.aim + TAPER_RUN_EXTRA),
      Math.max(recent.runM, starterWeek(0).runM),
    ),
  };
}

/** The volume of a week that is a share of another, or null for one that builds. */
export function lighterTarget(period, state) {
  const [first] = period;
  const back = period.find(({ comeback }) => comeback);
  const before = back && weekBefore(back, state);
  const eased = before && scaled(before, RETURN_SHARE);
  if (!isLoadingPhase(first.phase)) {
    const target = shareOfPeak(first, state);
    return eased?.minutes < target.minutes ? eased : target;
  }
  if (eased || !first.deload) return eased;
  const last = state.sized.filter(({ week }) => week === first.week - 1);
  return scaled(sumTotals(last), DELOAD_SHARE);
}

/** The first 7 days back may fall in two periods, which then share what those days may hold. */
export function comebackMinutes(period, state) {
  const back = period.find(({ comeback }) => comeback);
  const before = back && weekBefore(back, state);
  if (!before) return Infinity;
  const all = Object.values(state.weeks)
    .flat()
    .filter(({ comeback }) => comeback?.day === back.comeback.day);
  return (before.minutes * RETURN.share * period.length) / all.length;
}
