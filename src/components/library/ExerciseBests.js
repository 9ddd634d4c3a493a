// The athlete's best at an exercise, with the lesser bests beside it.
import { bestsOf } from '../../domain/bests/exerciseBests.js';
import { useProfile, useUnits } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Figure from '../kit/Figure.js';
import Row from '../kit/Row.js';

export default function ExerciseBests({ exercise, logs }) {
  const { division } = useProfile();
  const units = useUnits();
  const today = useToday();
  const [best, ...others] = bestsOf(exercise, { logs, division, units });
  if (!best) return null;

  return (
    <Card label="Your best">
      <Row spread wrap gap="md">
        <Column accessible>
          <AppText variant="overline" tone="secondary">
            Your best
          </AppText>
          <AppText variant="hero" tone="accent">
            {best.value}
          </AppText>
          <AppText variant="small">{best.label}</AppText>
          <AppText variant="caption" tone="secondary">
            {formatDayFrom(best.date, today)}
          </AppText>
        </Column>
        <Column gap="md">
          {others.map(({ label, value }) => (
            <Figure key={label} label={label} value={value} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}
