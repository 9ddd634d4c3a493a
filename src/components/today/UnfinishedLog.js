// A log that was begun and not saved.
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { inOneLine } from '../../utils/words.js';
import Card from '../kit/Card.js';
import Row from '../kit/Row.js';
import TextButton from '../kit/TextButton.js';
import Titled from '../kit/Titled.js';

export default function UnfinishedLog({ unfinished }) {
  const { continueLog } = useOpenLog();
  const { title, date, plannedSessionId } = unfinished.log;
  const day = formatDayFrom(date, useToday());
  // By another phone, or by a watch's file.
  const isLogged = useSessionLogs().has(plannedSessionId) && plannedSessionId !== null;
  const detail = inOneLine([
    title.trim(),
    isLogged ? 'Already logged, so saving this adds a second' : day,
  ]);
  return (
    <Card tone="accent">
      <Row>
        <Titled title="Unfinished log" detail={detail} detailVariant="caption" />
        <TextButton label="Continue" onPress={() => continueLog(unfinished)} />
      </Row>
    </Card>
  );
}
