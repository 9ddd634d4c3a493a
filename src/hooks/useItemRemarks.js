// What each item card of a log says beneath its figures.
import { assembleWork } from '../domain/items/items.js';
import { itemsSoFar } from '../domain/workForm/workForm.js';
import { itemRemarks, lastItems } from '../domain/logs/bests.js';
import { buildRows } from '../domain/scoreboard/scoreboard.js';
import { useLogsOnOpening, useProfile, useRecords, useItemFormat } from './useRecords.js';

function historyBefore({ id, date }, { logs, division, targets }) {
  const stored = logs.find((log) => log.id === id);
  const others = logs.filter((log) => log !== stored);
  const earlier = stored?.date === date ? logs.slice(logs.indexOf(stored) + 1) : others;
  return {
    stored,
    rows: buildRows({ division, targets, logs: others }),
    last: lastItems(earlier, date),
  };
}

/** A Map by each entry's key. */
export function useItemRemarks({ log, work }) {
  const itemFormat = useItemFormat();
  // The form has no use for the history that its own save makes.
  const logs = useLogsOnOpening();
  const targets = useRecords('targets');
  const { division } = useProfile();
  const before = historyBefore({ id: log.id, date: log.date }, { logs, division, targets });
  const remarks = itemRemarks(
    { ...log, ...assembleWork(itemsSoFar(work)) },
    { ...before, division, itemFormat },
  );
  return new Map(work.entries.map(({ key }, index) => [key, remarks[index]]));
}
