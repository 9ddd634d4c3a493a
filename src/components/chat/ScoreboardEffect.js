// What confirming a card would do to the scoreboard as it stands now.
import { actionStanding, logIdOf } from '../../domain/chat/actions.js';
import { logsAtStake } from '../../domain/chat/bestLogs.js';
import { effectLines } from '../../domain/chat/cards.js';
import { useProfile, useRecords, useUnits } from '../../hooks/useRecords.js';
import { useScoreboard } from '../../hooks/useScoreboard.js';
import AppText from '../kit/AppText.js';

const NO_LONGER_READY = {
  stale: 'This card no longer matches the log.',
  written: 'This is already in your log.',
};

export default function ScoreboardEffect({ action }) {
  const { division } = useProfile();
  const units = useUnits();
  const targets = useRecords('targets');
  const logs = useRecords('loggedSessions');
  const { rows } = useScoreboard();
  const standing = actionStanding(action, logs.get(logIdOf(action)));
  const words =
    NO_LONGER_READY[standing] ??
    effectLines(action, {
      division,
      units,
      targets,
      logs: logsAtStake(action, { rows, logs }),
    }).join('\n');

  return (
    <AppText variant="caption" tone="secondary">
      {words}
    </AppText>
  );
}
