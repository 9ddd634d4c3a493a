// A session from the last few days that was neither logged nor skipped.
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import AppButton from '../kit/AppButton.js';
import Banner from '../kit/Banner.js';
import Row from '../kit/Row.js';

export default function MissedCard({ session, onMove, onSkip }) {
  const { startLog } = useOpenLog();
  return (
    <Banner title={`Missed: ${session.title}`} detail={formatDayFrom(session.date, useToday())}>
      <Row>
        <AppButton grow kind="secondary" label="Log" onPress={() => startLog(session)} />
        <AppButton grow kind="secondary" label="Move" onPress={() => onMove(session)} />
        <AppButton grow kind="secondary" label="Skip" onPress={() => onSkip(session)} />
      </Row>
    </Banner>
  );
}
