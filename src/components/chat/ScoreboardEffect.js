// What confirming a card would do to the scoreboard as it stands now.
import { actionStanding, logIdOf } from '../../domain/chat/actions.js';
import { logsAtStake } from '../../domain/chat/bestLogs.js';
import { effectLines } from '../../domain/chat/cards.js';
import { describeProjectionMove } from '../../domain/scoreboard/effect.js';
import { useRecords, useUnits } from '../../hooks/useRecords.js';
import { useScoreboard, useScoreboardInputs } from '../../hooks/useScoreboard.js';
import AppText from '../kit/AppText.js';

const NO_LONGER_READY = {
  missing: 'This log is not on this phone.',
  stale: 'This card no longer matches the log.',
  written: 'This is already in your log.',
};

export default function ScoreboardEffect({ action }) {
  const athlete = useScoreboardInputs();
  const units = useUnits();
  const logs = useRecords('loggedSessions');
  const { rows } = useScoreboard();
  const log = logs.get(logIdOf(action));
  const standing = action.before && !log ? 'missing' : actionStanding(action, log);
  const words =
    NO_LONGER_READY[standing] ??
    [
      ...effectLines(action, { ...athlete, units, logs: logsAtStake(action, { rows, logs }) }),
      describeProjectionMove(athlete, action),
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <AppText variant="caption" tone="secondary">
      {words}
    </AppText>
  );
}
