// A metric's recent logged efforts: those that counted, and why the others did not.
import { describeItem } from '../../domain/items/describe.js';
import { effortsAt, uncountedEfforts } from '../../domain/scoreboard/history.js';
import { describeKind } from '../../domain/scoreboard/wording.js';
import { useLogs, useProfile, useItemFormat } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import TimeList from './TimeList.js';

const SHOWN = 5;

export default function MetricEfforts({ metric, onOpenLog }) {
  const today = useToday();
  const itemFormat = useItemFormat();
  const logs = useLogs();
  const { division } = useProfile();
  const [counted, uncounted] = [
    effortsAt(metric, { division, logs }).slice(0, SHOWN),
    uncountedEfforts(metric, { division, logs, units: itemFormat.units, limit: SHOWN }),
  ];

  const countedRows = counted.map((effort) => ({
    id: effort.logId,
    title: formatDayFrom(effort.date, today),
    detail: describeKind(effort),
    sec: effort.sec,
    onPress: () => onOpenLog(effort.logId),
  }));
  const uncountedRows = uncounted.map(({ log, item, reason }) => {
    const { exerciseId, sets, reps, distanceM, loadKg } = item;
    const work = describeItem({ exerciseId, sets, reps, distanceM, loadKg }, itemFormat);
    return {
      id: `${log.id}/${item.id}`,
      title: formatDayFrom(log.date, today),
      detail: work ? `${work}. ${reason}` : reason,
      sec: item.durationSec,
      onPress: () => onOpenLog(log.id),
    };
  });
  return (
    <>
      <TimeList title="Recent efforts that counted" rows={countedRows} />
      <TimeList title="Did not count" rows={uncountedRows} tone="secondary" />
    </>
  );
}
