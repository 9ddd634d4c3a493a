// One of an exercise's bests, day by day.
import { useState } from 'react';
import { describeItem } from '../../domain/items/describe.js';
import { buildTrend } from '../../domain/scoreboard/trend.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import { formatDay } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import TrendChart from '../scoreboard/TrendChart.js';
import TrendReadout from '../scoreboard/TrendReadout.js';

const MOST_DAYS = 60;

export default function ExerciseChart({ best: { label, days, format } }) {
  const itemFormat = useItemFormat();
  const [picked, setPicked] = useState(null);
  if (days.length < 2) {
    return (
      <AppText variant="caption" tone="secondary">
        Log it on another day to chart your progress.
      </AppText>
    );
  }

  const trend = buildTrend({
    efforts: days
      .slice(-MOST_DAYS)
      .map(({ date, logId, amount, set }) => ({ date, logId, sec: amount, set })),
  });
  const { points } = trend;
  const selected = points.find(({ date }) => date === picked?.date) ?? points.at(-1);
  const say = ({ sec, date }) => `${format(sec)} on ${formatDay(date, 'd MMMM yyyy')}`;

  return (
    <>
      <TrendChart
        label={`${label} chart: from ${say(points[0])} to ${say(points.at(-1))}`}
        {...{ trend, format, selected }}
        onSelect={setPicked}
      />
      <TrendReadout
        {...{ points, selected, format }}
        detail={(selected.set && describeItem(selected.set, itemFormat)) || label}
        onSelect={setPicked}
      />
    </>
  );
}
