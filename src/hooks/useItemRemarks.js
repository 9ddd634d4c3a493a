// What each item card of a log says beneath its figures.
import { useMemo } from 'react';
import { itemsSoFar } from '../domain/items/workForm.js';
import { itemRemarks, lastItems } from '../domain/logs/bests.js';
import { buildRows } from '../domain/scoreboard/scoreboard.js';
import { useLogsOnOpening, useProfile, useRecords, useView } from './useRecords.js';

/** A Map by each entry's key. */
export function useItemRemarks({ log, work }) {
  const view = useView();
  // The form has no use for the history that its own save makes.
  const logs = useLogsOnOpening();
  const targets = useRecords('targets');
  const { division } = useProfile();
  const before = useMemo(() => {
    const stored = logs.find(({ id }) => id === log.id);
    const others = logs.filter((each) => each !== stored);
    const earlier = stored?.date === log.date ? logs.slice(logs.indexOf(stored) + 1) : others;
    return {
      stored,
      rows: buildRows({ division, targets, logs: others }),
      last: lastItems(earlier, log.date),
    };
  }, [logs, log.id, log.date, division, targets]);
  return useMemo(() => {
    const remarks = itemRemarks({ ...log, items: itemsSoFar(work) }, { ...before, division, view });
    return new Map(work.entries.map(({ key }, index) => [key, remarks[index]]));
  }, [log, work, before, division, view]);
}
