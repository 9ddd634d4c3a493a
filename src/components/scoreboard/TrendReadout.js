// The chosen point of a trend in words, with steps to its neighbours.
import { describeKind } from '../../domain/scoreboard/wording.js';
import { useUnits } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';

export default function TrendReadout({
  points,
  selected,
  format = formatDuration,
  detail,
  onSelect,
}) {
  const today = useToday();
  const units = useUnits();
  const index = points.indexOf(selected);
  const stepTo = (point) => ({ plain: true, disabled: !point, onPress: () => onSelect(point) });
  return (
    <Row gap="none">
      <Column accessible aria-live="polite" grow>
        <AppText variant="small" tone="secondary">
          <AppText variant="heading" weight="bold" tabular>
            {format(selected.sec)}
          </AppText>
          {' · '}
          {selected.logId ? formatDayFrom(selected.date, today) : 'Your baseline'}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {detail ?? describeKind(selected, units)}
        </AppText>
      </Column>
      {points.length > 1 && (
        <>
          <RoundButton icon="chevron-back" label="Earlier time" {...stepTo(points[index - 1])} />
          <RoundButton icon="chevron-forward" label="Later time" {...stepTo(points[index + 1])} />
        </>
      )}
    </Row>
  );
}
