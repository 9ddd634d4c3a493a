// What confirming a card would do to the scoreboard as it stands now.
import { useMemo } from 'react';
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
  const words = useMemo(() => {
    const standing = actionStanding(action, logs.get(logIdOf(action)));
    if (standing !== 'ready') return NO_LONGER_READY[standing];
    const atStake = logsAtStake(action, { rows, logs });
    return effectLines(action, { division, units, targets, logs: atStake }).join('\n');
  }, [action, division, units, targets, logs, rows]);

  return (
    <AppText variant="caption" tone="secondary">
      {words}
    </AppText>
  );
}
