// A log that was begun and not saved.
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { inOneLine } from '../../utils/words.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import TextButton from '../kit/TextButton.js';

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
      <CardHeading icon="document-text-outline" title="Unfinished log" detail={detail}>
        <TextButton label="Continue" onPress={() => continueLog(unfinished)} />
      </CardHeading>
    </Card>
  );
}
