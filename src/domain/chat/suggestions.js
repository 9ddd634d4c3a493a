// Questions worth asking, chosen from where the athlete stands today.
import { addDays } from '../../utils/days.js';
import { metricInSentence } from '../race/standards.js';
import { isAdvice } from './messages.js';

const MOST_SUGGESTIONS = 4;
const RECENT_MESSAGES = 4;
const RACE_IS_NEAR_DAYS = 14;

/** The most useful first, leaving out what has only just been asked. */
export function suggestPrompts({ conversation, sessions, logs, scoreboard, raceDate, today }) {
  const lately = conversation.slice(-RECENT_MESSAGES);
  // Nobody who has just been told to stop should be offered a session.
  if (lately.some(isAdvice)) return [];

  const weekAgo = addDays(today, -7);
  const recent = logs.filter((log) => log.date > weekAgo);
  const done = new Set(recent.map((log) => log.plannedSessionId));
  const isDue = (day) =>
    sessions.some(({ id, date, skipped }) => date === day && !skipped && !done.has(id));
  const raceIsNear = raceDate >= today && raceDate <= addDays(today, RACE_IS_NEAR_DAYS);
  const asked = new Set(lately.map(({ text }) => text));
  const [gap] = scoreboard.gaps;

  return [
    isDue(today)
      ? 'How should I pace today?'
      : isDue(addDays(today, 1)) && 'What’s planned for tomorrow?',
    raceIsNear && 'How should I pace the race?',
    recent.length > 0 && 'Review my week',
    gap && `How do I improve my ${metricInSentence(gap.metric)}?`,
    scoreboard.projection && 'Am I on track for my goal?',
    scoreboard.nextTest && 'What should I test next?',
    'What are my race weights?',
    !raceIsNear && 'What splits do I need for my goal?',
  ]
    .filter((prompt) => prompt && !asked.has(prompt))
    .slice(0, MOST_SUGGESTIONS);
}
