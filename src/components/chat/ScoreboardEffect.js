// What confirming a card would do to the scoreboard as it stands now.
import { useMemo } from 'react';
import { actionStanding, logIdOf } from '../../domain/chat/actions.js';
import { effectLines } from '../../domain/chat/cards.js';
import {
  useProfile,
  useRecord,
  useRecordList,
  useRecords,
  useUnits,
} from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';

const NO_LONGER_READY = {
  stale: 'This card no longer matches the log.',
  written: 'This is already in your log.',
};

export default function ScoreboardEffect({ action }) {
  const { division } = useProfile();
  const units = useUnits();
  const targets = useRecords('targets');
  const logs = useRecordList('loggedSessions');
  const log = useRecord('loggedSessions', logIdOf(action));
  const words = useMemo(
    () =>
      NO_LONGER_READY[actionStanding(action, log)] ??
      effectLines(action, { division, units, targets, logs }).join('\n'),
    [action, log, division, units, targets, logs],
  );
  return (
    <AppText variant="caption" tone="secondary">
      {words}
    </AppText>
  );
}
