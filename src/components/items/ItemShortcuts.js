// One-tap fills for an item's sets: the planned time, and the race's load.
import uniq from 'lodash/uniq.js';
import { DIVISIONS } from '../../data/race.js';
import { readEntry, rowsOf } from '../../domain/workForm/entries.js';
import { fillSet } from '../../domain/workForm/setEdits.js';
import { formatDuration } from '../../utils/durations.js';
import { formatLoad } from '../../utils/units.js';
import TextButton from '../kit/TextButton.js';

export default function ItemShortcuts({ entry, division, counts, onArrange }) {
  const { sets } = readEntry(entry);
  const offered = rowsOf(entry).map(({ target }, index) => {
    const { durationSec, paceSecPerKm } = sets[index];
    return durationSec || paceSecPerKm ? null : target?.durationSec;
  });
  const times = uniq(offered.filter(Boolean));
  const loadKg = DIVISIONS[division].loadsKg[entry.exerciseId];
  const isPlannedLoad = entry.plan && sets.every((set) => set.loadKg);

  const takePlanned = () =>
    offered.forEach((durationSec, index) => {
      if (durationSec) onArrange(fillSet, { index, values: { durationSec } });
    });

  return (
    <>
      {times.length > 0 && (
        <TextButton
          icon="timer-outline"
          label={`Use planned ${times.length > 1 ? 'times' : formatDuration(times[0])}`}
          onPress={takePlanned}
        />
      )}
      {loadKg && !counts && !isPlannedLoad && sets.every((set) => set.loadKg !== loadKg) ? (
        <TextButton
          icon="flag-outline"
          label={`Race load ${formatLoad(loadKg, entry.scales.load)}`}
          onPress={() =>
            sets.forEach((_, index) => onArrange(fillSet, { index, values: { loadKg } }))
          }
        />
      ) : null}
    </>
  );
}
