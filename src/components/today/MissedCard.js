// A session from the last few days that was neither begun, logged nor skipped.
import { useState } from 'react';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useToggleSkip } from '../../hooks/usePlanning.js';
import { useToday } from '../../hooks/useToday.js';
import { useStartedSessionIds } from '../../hooks/useUnfinishedLogs.js';
import { formatDayFrom } from '../../utils/days.js';
import MoveSessionSheet from '../blocks/MoveSessionSheet.js';
import AppButton from '../kit/AppButton.js';
import Banner from '../kit/Banner.js';
import Row from '../kit/Row.js';

export default function MissedCard({ session }) {
  const today = useToday();
  const { startLog } = useOpenLog();
  const toggleSkip = useToggleSkip();
  const [moving, setMoving] = useState(null);
  if (useStartedSessionIds().has(session.id)) return null;

  return (
    <Banner title={`Missed: ${session.title}`} detail={formatDayFrom(session.date, today)}>
      <Row>
        <AppButton grow kind="secondary" label="Log" onPress={() => startLog(session)} />
        <AppButton grow kind="secondary" label="Move" onPress={() => setMoving(session)} />
        <AppButton grow kind="secondary" label="Skip" onPress={() => toggleSkip(session)} />
      </Row>
      <MoveSessionSheet session={moving} onClose={() => setMoving(null)} />
    </Banner>
  );
}
