// A review in words.
import { DIVISIONS } from '../../data/race.js';
import { PURPOSES } from '../../data/vocabulary.js';
import { formatDay } from '../../utils/days.js';
import { formatDuration, formatSpan } from '../../utils/durations.js';
import { inOneLine } from '../../utils/words.js';

export const MARK_NAMES = {
  best: 'Prior best',
  plan: 'Plan',
  goal: 'Goal',
  projection: 'Projected',
  goalNow: 'Goal now',
};

// A start this little too quick does not explain a fade.
const LEAST_TOO_FAST_SEC = 5;

const percent = (share) => `${Math.round(Math.abs(share) * 100)}%`;

/** { label, isBest }: "Personal best by 2:28", or else what kind of result it is. */
export function describeStanding({ result, marks, isFirst }) {
  if (isFirst) return { label: 'Your first finish', isBest: true };
  const gainSec = marks.find(({ name }) => name === 'best')?.sec - result.totalSec;
  const kind = result.purpose === 'race' ? 'Personal best' : 'Fastest yet';
  return gainSec > 0
    ? { label: `${kind} by ${formatDuration(gainSec)}`, isBest: true }
    : { label: `${PURPOSES[result.purpose]} · ${DIVISIONS[result.division].label}`, isBest: false };
}

/** { title, detail }. */
export function describeFade(fade) {
  if (!fade) return { title: 'Your runs', detail: 'Add runs 2 and 7 to see how you faded.' };
  const { share, usualShare, verdict, tooFastSec } = fade;
  const titles = {
    faded:
      tooFastSec >= LEAST_TOO_FAST_SEC
        ? `You went out ${formatSpan(tooFastSec)} too fast`
        : 'You faded late',
    usual: 'You paced it as most do',
    held: 'You held your pace better than most',
  };
  const change =
    percent(share) === '0%'
      ? 'as fast as'
      : `${percent(share)} ${share > 0 ? 'slower' : 'faster'} than`;
  return {
    title: titles[verdict],
    detail: `Run 7 was ${change} run 2; ${percent(usualShare)} slower is usual.`,
  };
}

/** "1:31:40 · Race · 3 Apr 2027". */
export const nameResult = ({ id, totalSec, purpose, date }) =>
  inOneLine([
    formatDuration(totalSec),
    id === 'baseline' ? 'Baseline' : PURPOSES[purpose],
    date && formatDay(date, 'd MMM yyyy'),
  ]);
