// Hard days and rest days, counted over every block.
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { countOf, listOf } from '../../../utils/words.js';
import { hardDayLimit } from '../thresholds.js';

const COUNT_WORDS = { 2: 'Two', 3: 'Three', 4: 'Four', 5: 'Five', 6: 'Six', 7: 'Seven' };
const MOST_NAMED = 4;

const hardOnes = (sessions) =>
  uniqBy(
    sessions.filter(({ hard }) => hard),
    'day',
  );

function streakAdvice(streak) {
  if (streak.length > MOST_NAMED) return 'Follow each hard day with an easy one.';
  const titles = listOf(
    streak.map(({ title, own }) => `“${title}”${own ? '' : ' (another block)'}`),
  );
  return `Put ${streak.length === 2 ? 'an easy day' : 'easy days'} between ${titles}.`;
}

export function* hardStreaks({ around }) {
  const hard = hardOnes(around);
  const streaks = groupBy(hard, (session) => `from ${session.day - hard.indexOf(session)}`);
  for (const streak of Object.values(streaks)) {
    // Easing the second day breaks a streak of three as well as one of two.
    const session = [...streak.slice(1), streak[0]].find(({ own }) => own);
    if (streak.length < 2 || !session) continue;
    const message = `${COUNT_WORDS[streak.length] ?? streak.length} hard days in a row`;
    yield { rule: 'hardDays', session, message, advice: streakAdvice(streak), fix: 'ease' };
  }
}

export function* hardWeeks({ weeks }) {
  for (const { sessions, full } of weeks) {
    const hard = hardOnes(sessions);
    // Part of a week says nothing of how many sessions the whole has.
    const limit = hardDayLimit(full ? sessions.length : 7);
    if (hard.length > limit) {
      const advice = `That is ${hard.length}. A week of ${sessions.length} sessions has room for ${countOf(limit, 'hard day')}.`;
      const session = hard.findLast(({ purpose }) => purpose === 'training') ?? hard.at(-1);
      yield { rule: 'hardDays', session, message: 'Too many hard days', advice, fix: 'ease' };
    }
    const working = sessions.filter((session) => session.type !== 'recovery');
    if (uniqBy(working, 'day').length === 7) {
      const advice = 'Take one day off, or make it a recovery session.';
      yield {
        rule: 'hardDays',
        session: working.at(-1),
        message: 'No rest day',
        advice,
        fix: 'recover',
      };
    }
  }
}
