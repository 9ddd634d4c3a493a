// What each item card of a log says beside and beneath its figures.
import { logsBefore } from '../domain/logs/lastTime.js';
import { itemRemarks } from '../domain/logs/remarks.js';
import { buildRows } from '../domain/scoreboard/scoreboard.js';
import { workSoFar } from '../domain/workForm/workForm.js';
import { useItemFormat, useLogsOnOpening, useProfile, useRecords } from './useRecords.js';

// A hook of its own, so that the compiler keeps its result from one key to the next.
function useHistoryAround({ id, date }, division) {
  // The form has no use for the history that its own save makes.
  const logs = useLogsOnOpening();
  const targets = useRecords('targets');
  const stored = logs.find((log) => log.id === id);
  return {
    stored,
    rows: buildRows({ division, targets, logs: logs.filter((log) => log !== stored) }),
    earlier: logsBefore({ id, date }, logs),
  };
}

/** A Map by each entry's key. */
export function useItemRemarks(log, work) {
  const itemFormat = useItemFormat();
  const { division } = useProfile();
  const history = useHistoryAround(log, division);
  const remarks = itemRemarks({ ...log, ...workSoFar(work) }, { ...history, division, itemFormat });
  return new Map(work.entries.map(({ key }, index) => [key, remarks[index]]));
}
