// Asks which day a session should be moved or copied to.
import { useState } from 'react';
import { nearestDayIn } from '../../domain/calendar/weeks.js';
import { useRecord, useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay } from '../../utils/days.js';
import { listOf } from '../../utils/words.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Sheet from '../kit/Sheet.js';
import WeekDayPicker from './WeekDayPicker.js';

/**
 * `onChoose(day)` resolves to whether it was saved. Choosing `currentDay` would change nothing.
 * `drawOther` draws something for each session that the chosen day already has.
 */
export default function SessionDaySheet({
  verb,
  session,
  firstDay,
  currentDay,
  drawOther,
  onChoose,
  onClose,
}) {
  const block = useRecord('blocks', session.blockId);
  const sessions = useRecordList('plannedSessions');
  const today = useToday();
  const [chosen, setChosen] = useState(firstDay);
  if (!block) return null;

  const day = nearestDayIn(block, chosen);
  const others = sessions.filter((other) => other.date === day && !other.skipped);
  const titles = others.map(({ title, blockId }) =>
    blockId === block.id ? title : `${title} (another block)`,
  );
  const holds = titles.length
    ? `That day already has ${listOf(titles)}.`
    : 'No session that day yet.';

  async function confirm() {
    if (await onChoose(day)) onClose();
  }

  return (
    <Sheet
      visible
      title={`${verb} “${session.title}”`}
      onClose={onClose}
      footer={
        <AppButton
          label={`${verb} to ${formatDay(day)}`}
          disabled={day === currentDay}
          onPress={confirm}
        />
      }
    >
      <WeekDayPicker block={block} value={day} onChange={setChosen} />
      <AppText variant="small" tone="secondary" align="center">
        {day === currentDay ? 'It is on that day now. Choose another.' : holds}
        {day < today && day !== currentDay && ' It has passed, so this would show as missed.'}
      </AppText>
      {drawOther && others.map(drawOther)}
    </Sheet>
  );
}
