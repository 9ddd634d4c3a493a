// A result's time, under whether it was a best and over its day.
import { describeStanding } from '../../domain/raceDay/reviewWording.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Column from '../kit/Column.js';

export default function ResultHeading({ review, title }) {
  const { label, isBest } = describeStanding(review);
  const day = formatDayFrom(review.result.date, useToday());
  return (
    <Column accessible align="center" gap="xs">
      <Badge label={label} {...(isBest && { tone: 'ahead', icon: 'trophy' })} />
      <AppText variant="hero" tone="accent">
        {formatDuration(review.result.totalSec)}
      </AppText>
      <AppText variant="small" tone="secondary" align="center">
        {title ? `${title} · ${day}` : day}
      </AppText>
    </Column>
  );
}
